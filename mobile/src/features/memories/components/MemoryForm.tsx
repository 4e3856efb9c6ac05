import { useNavigation } from '@react-navigation/native';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/common/ActionButton';
import { DraftCallout } from '@/components/form/DraftCallout';
import { MomentField } from '@/components/form/MomentField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import type { HeldPet } from '@/features/pets';
import { PhotoField, UploadLock, UploadProgress } from '@/features/photos';
import { useToday } from '@/hooks/useClock';
import { useIsOnline } from '@/services/session/hooks';

import { useDeleteMemory } from '../hooks/useDeleteMemory';
import { MAX_PHOTOS_PER_SAVE, useMemoryForm } from '../hooks/useMemoryForm';
import type { Memory } from '../services/timelineRows';

type Props = { pet: HeldPet; initialMemory?: Memory };

/** Edits `initialMemory`, or creates memories when it is undefined. */
export function MemoryForm({ pet, initialMemory }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isOnline = useIsOnline();
  const deleteMemory = useDeleteMemory();
  // Captured on mount, so the edit can still be saved if another device deletes the record.
  const [memory] = useState(initialMemory);
  const { form, draft, upload, recordPhotoDates, saveMemories } = useMemoryForm(
    pet.id,
    memory,
    closeScreen,
  );

  function closeScreen(): void {
    // The user may have navigated back during the upload.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function handleDelete(target: Memory): Promise<void> {
    const wasDeleted = await deleteMemory(target);
    if (!wasDeleted) return;
    draft.forget();
    closeScreen();
  }

  return (
    <Page
      title={t(memory ? 'memories.edit' : 'memories.add')}
      footer={
        <>
          <UploadProgress upload={upload} />
          <SubmitButton form={form} onSave={saveMemories} />
        </>
      }
    >
      <UploadLock upload={upload}>
        <DraftCallout draft={draft} />
        <PhotoField
          control={form.control}
          name="photoKeys"
          label={t(memory ? 'memories.photo' : 'memories.photos')}
          hint={isOnline ? undefined : t('memories.offlineHint')}
          maxCount={memory ? 1 : MAX_PHOTOS_PER_SAVE}
          onPicked={recordPhotoDates}
        />
        <TextField
          control={form.control}
          name="caption"
          label={t('memories.caption')}
          placeholder={t('memories.captionPlaceholder', { name: pet.name })}
          most={MOST_CHARACTERS.memory}
          lines={6}
        />
        <MomentField
          control={form.control}
          name="takenOn"
          mode="day"
          latest={today}
          clearable={!memory}
          label={t(memory ? 'memories.date' : 'memories.optionalDate')}
          hint={memory ? undefined : t('memories.dateHint')}
        />
        {memory && (
          <ActionButton
            variant="dangerLink"
            label={t('memories.delete')}
            onPress={() => handleDelete(memory)}
          />
        )}
      </UploadLock>
    </Page>
  );
}
