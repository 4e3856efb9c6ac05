import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { useConfirm } from '@/components/modal/Confirm';
import { useOthersInCircle } from '@/features/circle';
import { useToast } from '@/hooks/useToast';
import { KEPT_PREFIX } from '@/services/storage/keptSlice';
import { DRAFT_PREFIX } from '@/services/storage/useDraft';
import { keepValue } from '@/services/storage/useKept';
import { useMemberStore } from '@/services/store';
import type { MemberStore } from '@/services/store';
import { useSync } from '@/sync';

import type { HeldPet } from '../selectors';

/** Removes every stored draft whose key contains `petId`. No screen can open them any more. */
async function removePetDrafts(store: MemberStore, petId: string): Promise<void> {
  const draftKeys = Object.keys(store.getState().kept.values)
    .map((storageKey) => storageKey.slice(KEPT_PREFIX.length))
    .filter((key) => key.startsWith(DRAFT_PREFIX) && key.includes(petId));
  await Promise.all(draftKeys.map((key) => store.dispatch(keepValue(key, undefined))));
}

export function DeletePetButton({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const store = useMemberStore();
  const sync = useSync();
  const hasCarers = useOthersInCircle(pet.id).length > 0;
  const { id: petId, name } = pet;

  async function confirmDeletion(): Promise<void> {
    const paragraphs: string[] = [t('pets.deleteBody', { name })];
    if (hasCarers) paragraphs.push(t('pets.deleteCarersWarning', { name }));
    if (pet.status === 'living') paragraphs.push(t('pets.deleteAlternative', { name }));
    const isConfirmed = await confirm({
      title: t('pets.deleteTitle', { name }),
      body: paragraphs.join('\n\n'),
      confirmLabel: t('pets.deleteConfirm'),
      cancelLabel: t('pets.deleteCancel'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await sync.giveUpPet(petId, `/pets/${petId}`);
    if (navigation.canGoBack()) navigation.dispatch(StackActions.popToTop());
    await removePetDrafts(store, petId);
    showToast(t('pets.deleted', { name }));
  }

  return (
    <ActionButton
      variant="dangerLink"
      label={t('pets.delete', { name })}
      onPress={confirmDeletion}
    />
  );
}
