import { useNavigation } from '@react-navigation/native';
import { localDay } from '@sunpatch/rules/days';
import { day, flag } from '@sunpatch/rules/input/fields';
import { petKind } from '@sunpatch/rules/pets/kinds';
import { assertBirthDate, assertPassingDate } from '@sunpatch/rules/pets/lifespan';
import { localTimeZone } from '@sunpatch/rules/pets/timeZone';
import { useState } from 'react';
import type { InferType } from 'yup';

import { usePhotoUpload } from '@/features/photos';
import type { PhotoUpload } from '@/features/photos';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { CheckedForm } from '@/hooks/useCheckedForm';
import { useDevice } from '@/services/device/DeviceServices';
import { useDraft } from '@/services/storage/useDraft';
import type { Draft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';

import type { HeldPet } from '../selectors';
import { useChosenPet } from './usePets';

const petFieldsSchema = petKind.content
  .pick(['name', 'species', 'breed', 'birthDate', 'conditions', 'photoKey'])
  .shape({
    // `isRemembered` and `passedOn` apply only when creating a pet.
    isRemembered: flag(),
    passedOn: day()
      .nullable()
      .when('isRemembered', { is: true, then: () => day() }),
  });

export type PetFields = InferType<typeof petFieldsSchema>;

type PetFormController = {
  form: CheckedForm<PetFields>;
  draft: Draft;
  upload: PhotoUpload;
  savePet: (fields: PetFields) => Promise<void>;
};

export function usePetForm(
  pet: HeldPet | undefined,
  isInitiallyRemembered: boolean,
): PetFormController {
  const navigation = useNavigation();
  const { newId } = useDevice();
  const sync = useSync();
  const upload = usePhotoUpload();
  const [, choosePet] = useChosenPet();
  const [petId] = useState(() => pet?.id ?? newId());
  const form = useCheckedForm(petFieldsSchema, {
    name: pet?.name ?? '',
    species: pet?.species ?? '',
    breed: pet?.breed ?? '',
    birthDate: pet?.birthDate ?? null,
    conditions: pet?.conditions ?? [],
    photoKey: pet?.photoKey ?? null,
    isRemembered: isInitiallyRemembered,
    passedOn: null,
  });
  const newPetDraftId = isInitiallyRemembered ? 'remembered' : 'new';
  const draft = useDraft(form, `pet/${pet?.id ?? newPetDraftId}`);

  async function savePet(fields: PetFields): Promise<void> {
    const { birthDate, photoKey } = fields;
    const passedOn = fields.isRemembered ? fields.passedOn : null;
    assertBirthDate({ birthDate, passedOn: pet?.passedOn }, localDay());
    assertPassingDate({ birthDate, passedOn }, localDay());
    await upload.uploadPhotos(photoKey && photoKey !== pet?.photoKey ? [photoKey] : []);

    const baseRecord = pet ?? { petId, timeZone: localTimeZone() };
    await sync.save('pet', { ...baseRecord, ...fields });
    if (passedOn) await sync.save('passing', { petId, passedOn });
    draft.forget();
    if (!pet) choosePet(petId);
    // The user may have navigated back during the upload.
    if (navigation.isFocused()) navigation.goBack();
  }

  return { form, draft, upload, savePet };
}
