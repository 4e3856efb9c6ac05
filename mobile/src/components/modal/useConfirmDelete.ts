import { useTranslation } from 'react-i18next';

import { useConfirm } from './Confirm';

type DeletePrompt = { title: string; body: string; cancelLabel?: string };

/** `useConfirm` with a destructive "Delete" button. */
export function useConfirmDelete(): (prompt: DeletePrompt) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (prompt) => confirm({ ...prompt, confirmLabel: t('common.delete'), destructive: true });
}
