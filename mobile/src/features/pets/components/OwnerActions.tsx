import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Disc } from '@/components/common/Disc';
import { ListRow } from '@/components/common/ListRow';
import { useConfirm } from '@/components/modal/Confirm';
import { useFormats } from '@/hooks/useFormats';
import { useToast } from '@/hooks/useToast';
import { useSync } from '@/sync';

import { useChosenPet } from '../hooks/usePets';
import type { HeldPet } from '../selectors';
import { DeletePetButton } from './DeletePetButton';
import { PassingSheet } from './PassingSheet';

/** Owner-only actions that save separately from the form: vet numbers, passing and deletion. */
export function OwnerActions({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const confirm = useConfirm();
  const showToast = useToast();
  const sync = useSync();
  const [, choosePet] = useChosenPet();
  const [isPassingSheetOpen, setIsPassingSheetOpen] = useState(false);
  const { id: petId, name, passedOn } = pet;
  const isLiving = pet.status === 'living';

  function undoPassing(): Promise<void> {
    return sync.save('passing', { petId, passedOn: null });
  }

  function closePassingSheet(): void {
    setIsPassingSheetOpen(false);
  }

  function handlePassingRecorded(): void {
    closePassingSheet();
    choosePet(petId);
    showToast(t('passing.recorded', { name }), { label: t('common.undo'), onPress: undoPassing });
    navigation.goBack();
  }

  async function confirmUndoPassing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('passing.undoTitle', { name }),
      body: t('passing.undoBody'),
      confirmLabel: t('passing.undoConfirm'),
    });
    if (!isConfirmed) return;
    await undoPassing();
    navigation.goBack();
  }

  return (
    <>
      <Card>
        {isLiving && (
          <ListRow
            glyph="call-outline"
            title={t('vetNumbers.rowTitle')}
            detail={pet.vetName ?? pet.vetPhone ?? t('vetNumbers.rowDetail')}
            onPress={() => navigation.navigate('VetNumbers', { petId })}
          />
        )}
        <ListRow
          leading={<Disc glyph="leaf-outline" tone="remembered" />}
          title={t(isLiving ? 'passing.mark' : 'passing.dateLabel')}
          detail={passedOn && formats.day(passedOn, 'full')}
          onPress={() => setIsPassingSheetOpen(true)}
        />
        {!isLiving && (
          <ListRow
            glyph="arrow-undo-outline"
            title={t('passing.undo')}
            onPress={confirmUndoPassing}
          />
        )}
      </Card>
      <DeletePetButton pet={pet} />
      {isPassingSheetOpen && (
        <PassingSheet
          pet={pet}
          onSaved={isLiving ? handlePassingRecorded : closePassingSheet}
          onClose={closePassingSheet}
        />
      )}
    </>
  );
}
