import { useNavigation } from '@react-navigation/native';
import { vetNumbersSchema } from '@sunpatch/rules/pets/vetNumbers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';

import { Callout } from '@/components/common/Callout';
import { DraftCallout } from '@/components/form/DraftCallout';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { Page } from '@/components/layout/Page';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useDraft } from '@/services/storage/useDraft';
import { useSync } from '@/sync';
import type { StackProps } from '@/types/routes';

import { PetGone } from '../components/PetGone';
import { usePet } from '../hooks/usePets';
import type { HeldPet } from '../selectors';

function VetNumbersForm({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sync = useSync();
  const { name, vetName, vetPhone, outOfHoursPhone } = pet;
  const form = useCheckedForm(vetNumbersSchema, { vetName, vetPhone, outOfHoursPhone });
  const draft = useDraft(form, `vetNumbers/${pet.id}`);
  const field = { control: form.control, readOnly: !pet.isOwn, autoComplete: 'off' } as const;

  async function save(numbers: InferType<typeof vetNumbersSchema>): Promise<void> {
    await sync.save('pet', { ...pet, ...numbers });
    draft.forget();
    navigation.goBack();
  }

  return (
    <Page
      title={t('vetNumbers.title', { name })}
      footer={pet.isOwn && <SubmitButton form={form} onSave={save} />}
    >
      <Callout
        glyph="call-outline"
        message={t(pet.isOwn ? 'vetNumbers.why' : 'vetNumbers.ownerOnly', { name })}
      />
      <DraftCallout draft={draft} />
      <TextField {...field} name="vetName" label={t('vetNumbers.name')} autoCapitalize="words" />
      <TextField {...field} name="vetPhone" label={t('vetNumbers.phone')} inputMode="tel" />
      <TextField
        {...field}
        name="outOfHoursPhone"
        label={t('vetNumbers.outOfHours')}
        hint={t('vetNumbers.outOfHoursHint')}
        inputMode="tel"
      />
    </Page>
  );
}

export function VetNumbersScreen({ route }: StackProps<'VetNumbers'>): ReactNode {
  const pet = usePet(route.params.petId);
  return pet ? <VetNumbersForm pet={pet} /> : <PetGone />;
}
