import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { useConfirm } from '@/components/modal/Confirm';

type Props = { draft: { wasRestored: boolean; discard: () => void } };

/** Says that a form was restored from `draft`, and offers to discard it. */
export function DraftCallout({ draft }: Props): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  if (!draft.wasRestored) return null;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.discardDraftTitle'),
      body: t('common.discardDraftBody'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isConfirmed) draft.discard();
  }

  return (
    <Callout
      glyph="create-outline"
      message={t('common.draftKept')}
      action={{ label: t('common.discard'), onPress: confirmDiscard }}
    />
  );
}
