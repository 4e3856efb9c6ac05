import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/modal/Confirm';
import { useToast } from '@/hooks/useToast';
import { forgetCopies } from '@/services/api/useSavedCopy';
import { useMemberDispatch } from '@/services/store';

import { safetyApi } from '../services/safetyApi';

type Named = { id: string; displayName: string };

type Blocking = {
  /** Asks first, and resolves to whether the member is now blocked. */
  block: (member: Named) => Promise<boolean>;
  unblock: (member: Named) => Promise<void>;
};

// The groups of saved copies that could still show a blocked member while offline.
const COPIES_OF_OTHERS = ['feed', 'post', 'comments', 'member', 'discover'];

export function useBlocking(): Blocking {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const dispatch = useMemberDispatch();
  const [setBlocked] = safetyApi.useSetBlockedMutation();

  return {
    async block({ id, displayName: name }) {
      const agreed = await confirm({
        title: t('safety.block.title', { name }),
        body: t('safety.block.body'),
        confirmLabel: t('safety.block.action'),
        destructive: true,
      });
      if (!agreed) return false;
      await setBlocked({ memberId: id, blocked: true }).unwrap();
      for (const group of COPIES_OF_OTHERS) void dispatch(forgetCopies(group));
      toast(t('safety.block.done', { name }));
      return true;
    },
    async unblock({ id, displayName: name }) {
      await setBlocked({ memberId: id, blocked: false }).unwrap();
      toast(t('safety.block.undone', { name }));
    },
  };
}
