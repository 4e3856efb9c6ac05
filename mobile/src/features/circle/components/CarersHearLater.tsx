import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';

import { useOthersInCircle } from '../hooks/useCircle';

/** Tells an owner who is recording a death what that means for the carers' phones. */
export function CarersHearLater({ petId }: { petId: string }): ReactNode {
  const { t } = useTranslation();
  const carers = useOthersInCircle(petId);
  if (carers.length === 0) return null;
  return (
    <Callout
      glyph="people-outline"
      message={t('circle.hearLater', { count: carers.length, name: carers[0]!.name })}
    />
  );
}
