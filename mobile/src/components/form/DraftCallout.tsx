import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';

type Props = { draft: { wasRestored: boolean; discard: () => void } };

/** Tells the member that a form opened with what they left in it, and lets them start again. */
export function DraftCallout({ draft }: Props): ReactNode {
  const { t } = useTranslation();
  if (!draft.wasRestored) return null;
  return (
    <Callout
      glyph="create-outline"
      message={t('common.draftKept')}
      action={{ label: t('common.discard'), onPress: draft.discard }}
    />
  );
}
