import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/modal/Confirm';
import { selectUnsentFor } from '@/features/circle';
import type { NamedPerson } from '@/features/circle';
import type { HeldPet } from '@/features/pets';
import { useToast } from '@/hooks/useToast';
import { useMemberTools } from '@/services/session/hooks';
import { useMemberStore } from '@/services/store';
import { useSync } from '@/sync';

type CircleChanges = Record<'remove' | 'handOver', (carer: NamedPerson) => Promise<void>> & {
  leave: () => Promise<void>;
};

/** Each asks first, and needs a connection. */
export function useCircleChanges({ id: petId, name }: HeldPet): CircleChanges {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, memberId } = useMemberTools();
  const store = useMemberStore();
  const sync = useSync();
  const confirm = useConfirm();
  const toast = useToast();

  /** Sends what is waiting, while the member still has the standing to. */
  async function catchUp(): Promise<void> {
    const trouble = await sync.exchange();
    if (trouble) throw trouble;
  }

  return {
    async remove(carer) {
      const isSure = await confirm({
        title: t('circle.removeTitle', { person: carer.name }),
        body: t('circle.removeBody', { name }),
        confirmLabel: t('circle.remove'),
        destructive: true,
      });
      if (!isSure) return;
      await client.delete(`/pets/${petId}/carers/${carer.memberId}`);
      await sync.exchange();
    },

    async handOver(carer) {
      const words = { name, person: carer.name };
      const isSure = await confirm({
        title: t('circle.handOverAsk', words),
        body: t('circle.handOverWarning', words),
        confirmLabel: t('circle.handOverTitle'),
      });
      if (!isSure) return;
      await catchUp();
      await client.put(`/pets/${petId}/owner`, { memberId: carer.memberId });
      navigation.goBack();
      toast(t('circle.handedOver', words));
      sync.syncSoon();
    },

    async leave() {
      await catchUp();
      const hasUnsent = selectUnsentFor(store.getState(), petId).length > 0;
      const body = t('circle.leaveBody', { name });
      const isSure = await confirm({
        title: t('circle.leaveTitle', { name }),
        body: hasUnsent ? `${body} ${t('circle.leaveUnsent')}` : body,
        confirmLabel: t('circle.leaveConfirm'),
        destructive: true,
      });
      if (!isSure) return;
      await sync.giveUpPet(petId, `/pets/${petId}/carers/${memberId}`);
      navigation.dispatch(StackActions.popToTop());
    },
  };
}
