import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/modal/Confirm';
import { useMemberTools, useProfile, useSessionControls } from '@/services/session/hooks';

/** Asks once more. The phone is wiped only after the server has deleted the account. */
export function useDeleteAccount(): (choice: { eraseWords: boolean }) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { email } = useProfile();
  const { client } = useMemberTools();
  const session = useSessionControls();

  return async ({ eraseWords }) => {
    const words = t(eraseWords ? 'ownData.confirmErases' : 'ownData.confirmKeeps');
    const agreed = await confirm({
      title: t('ownData.confirmTitle'),
      body: `${t('ownData.confirmBody', { email })} ${words}`,
      confirmLabel: t('ownData.confirmDelete'),
      cancelLabel: t('ownData.keepAccount'),
      destructive: true,
    });
    if (!agreed) return;
    await client.delete('/me', { params: { eraseWords } });
    await session.end(t('ownData.deleted'));
  };
}
