import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { useMemberSelector } from '@/services/store';

import { useOthersInCircle } from '../hooks/useCircle';
import { selectCutOffReason } from '../selectors';

/** Shows, for a shared pet, whenever what the member records would not reach the others. */
export function CutOffWarning({ pet }: { pet: { id: string; isOwn: boolean } }): ReactNode {
  const { t } = useTranslation();
  const others = useOthersInCircle(pet.id);
  const reason = useMemberSelector((state) => selectCutOffReason(state, pet.id));
  if (!reason || (pet.isOwn && others.length === 0)) return null;

  return (
    <Callout
      tone="monitor"
      glyph="warning-outline"
      message={t('circle.cutOff', {
        count: others.length,
        name: others[0]?.name ?? '',
        reason: t(`circle.reasons.${reason}`),
      })}
    />
  );
}
