import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/modal/Confirm';
import { useMemberTools, useSessionControls } from '@/services/session/hooks';
import { selectHasDrafts } from '@/services/storage/useDraft';
import { useMemberStore } from '@/services/store';
import { selectOutbox } from '@/sync';

/** A wider sign-out: its own question, and a call that must succeed before this device is wiped. */
type Wider = { title: string; endOnServer: () => Promise<unknown> };

/** Asks first, saying what would be lost, then wipes the device. It works offline. */
export function useSignOut(): (wider?: Wider) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const store = useMemberStore();
  const { client } = useMemberTools();
  const session = useSessionControls();

  return async (wider) => {
    const count = selectOutbox(store.getState()).length;
    const outcome = count > 0 ? t('signIn.signOutPending', { count }) : t('signIn.signOutBody');
    const agreed = await confirm({
      title: wider?.title ?? t('signIn.signOutTitle'),
      body: selectHasDrafts(store.getState()) ? `${outcome} ${t('signIn.signOutDrafts')}` : outcome,
      confirmLabel: t(count > 0 ? 'signIn.signOutAnyway' : 'signIn.signOut'),
      destructive: count > 0,
    });
    if (!agreed) return;
    // Offline, the token can't be ended. Its only copy is erased, and it expires unused.
    if (wider) await wider.endOnServer();
    else void Promise.allSettled([client.post('/auth/sign-out')]);
    await session.end();
  };
}
