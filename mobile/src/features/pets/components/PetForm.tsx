import { CONDITIONS } from '@sunpatch/rules/conditions';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/common/ToggleRow';
import { ChipField } from '@/components/form/ChipField';
import { DraftCallout } from '@/components/form/DraftCallout';
import { MomentField } from '@/components/form/MomentField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { UploadLock, UploadProgress } from '@/features/photos';
import { useToday } from '@/hooks/useClock';

import { usePetForm } from '../hooks/usePetForm';
import type { HeldPet } from '../selectors';
import { OwnerActions } from './OwnerActions';
import { PetPhotoField } from './PetPhotoField';

type Props = { pet?: HeldPet; isInitiallyRemembered?: boolean };

/** Edits `pet`, or creates a pet when it is undefined. */
export function PetForm({ pet, isInitiallyRemembered = false }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { form, draft, upload, savePet } = usePetForm(pet, isInitiallyRemembered);
  const { control } = form;
  const { value: isRemembered, onChange: setIsRemembered } = useController({
    control,
    name: 'isRemembered',
  }).field;
  const newPetTitle = t(isInitiallyRemembered ? 'passing.addTitle' : 'pets.add');
  const passedOnField = (
    <MomentField
      control={control}
      name="passedOn"
      mode="day"
      latest={today}
      label={t('passing.dateLabel')}
    />
  );

  return (
    <Page
      title={pet ? t('pets.edit', { name: pet.name }) : newPetTitle}
      footer={
        <>
          <UploadProgress upload={upload} />
          <SubmitButton form={form} onSave={savePet} />
        </>
      }
    >
      <UploadLock upload={upload}>
        <DraftCallout draft={draft} />
        <PetPhotoField control={control} status={isRemembered ? 'remembered' : pet?.status} />
        <TextField control={control} name="name" label={t('pets.name')} autoCapitalize="words" />
        <TextField
          control={control}
          name="species"
          label={t('pets.species')}
          placeholder={t('pets.speciesExample')}
        />
        {/* A required field precedes the optional ones, so that it is visible without scrolling. */}
        {isInitiallyRemembered && passedOnField}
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
        {pet && <OwnerActions pet={pet} />}
        {!pet && !isInitiallyRemembered && (
          <>
            <ToggleRow
              title={t('passing.toggleTitle')}
              detail={t('passing.toggleDetail')}
              value={isRemembered}
              onChange={setIsRemembered}
            />
            {isRemembered && passedOnField}
          </>
        )}
      </UploadLock>
    </Page>
  );
}
