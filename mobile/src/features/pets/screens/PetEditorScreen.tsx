import { CONDITIONS } from '@sunpatch/rules/conditions';
import { petKind } from '@sunpatch/rules/pets/kinds';
import { assertBirthDate } from '@sunpatch/rules/pets/lifespan';
import { localTimeZone } from '@sunpatch/rules/pets/timeZone';
import { contentOf } from '@sunpatch/rules/sync/kinds';
import type { ContentOf } from '@sunpatch/rules/sync/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { DraftCallout } from '@/components/form/DraftCallout';
import { MomentField } from '@/components/form/MomentField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useToday } from '@/hooks/useClock';
import { useDevice } from '@/services/device/DeviceServices';
import { useDraft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';
import type { StackProps } from '@/types/routes';

import { useChosenPet, usePet } from '../hooks/usePets';

const BLANK_PET = {
  name: '',
  species: '',
  breed: '',
  birthDate: null,
  conditions: [],
  photoKey: null,
};

export function PetEditorScreen({ route, navigation }: StackProps<'PetEditor'>): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const sync = useSync();
  const today = useToday();
  const pet = usePet(route.params?.petId);
  const [, choosePet] = useChosenPet();
  const form = useCheckedForm(petKind.content, pet ? contentOf('pet', pet) : BLANK_PET);
  const draft = useDraft(form, `pet/${pet?.id ?? 'new'}`);
  const { control } = form;

  async function save(content: ContentOf<'pet'>): Promise<void> {
    assertBirthDate({ ...pet, ...content }, today);
    const petId = pet?.id ?? newId();
    await sync.save('pet', { timeZone: localTimeZone(), ...content, petId });
    draft.forget();
    choosePet(petId);
    navigation.goBack();
  }

  return (
    <Page
      title={pet ? t('pets.edit', { name: pet.name }) : t('pets.add')}
      footer={<SubmitButton form={form} onSave={save} />}
    >
      <DraftCallout draft={draft} />
      <TextField control={control} name="name" label={t('pets.name')} autoCapitalize="words" />
      <TextField
        control={control}
        name="species"
        label={t('pets.species')}
        placeholder={t('pets.speciesExample')}
      />
      <TextField control={control} name="breed" label={t('pets.breed')} />
      <MomentField
        control={control}
        name="birthDate"
        mode="day"
        latest={today}
        clearable
        label={t('pets.birthDate')}
        hint={t('pets.birthDateHint')}
      />
      <ChipField
        control={control}
        name="conditions"
        label={t('pets.conditions')}
        options={CONDITIONS.map((value) => ({ value, label: t(`conditions.${value}`) }))}
      />
    </Page>
  );
}
