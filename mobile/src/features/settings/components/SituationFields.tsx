import { STAGES } from '@sunpatch/rules/accounts/profile';
import { CONDITIONS } from '@sunpatch/rules/conditions';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { ChipField } from '@/components/form/ChipField';
import { usePets } from '@/features/pets';

import type { OwnProfileForm } from '../hooks/useOwnProfileForm';

export function SituationFields({ form: { control } }: { form: OwnProfileForm }): ReactNode {
  const { t } = useTranslation();
  const { value: chosen, onChange } = useController({ control, name: 'conditions' }).field;
  const ofPets = usePets().flatMap((pet) => pet.conditions);
  const withPets = CONDITIONS.filter((each) => chosen.includes(each) || ofPets.includes(each));
  const suggested = withPets.filter((each) => !chosen.includes(each));

  return (
    <>
      <ChipField
        control={control}
        name="stage"
        label={t('settings.stage')}
        options={STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
      />
      <ChipField
        control={control}
        name="conditions"
        label={t('settings.conditions')}
        hint={t('settings.onlyIfDiscoverable')}
        options={CONDITIONS.map((value) => ({ value, label: t(`conditions.${value}`) }))}
      />
      {suggested.length > 0 && (
        <Callout
          glyph="paw-outline"
          message={t('settings.suggested', {
            conditions: suggested.map((each) => t(`conditions.${each}`)).join(', '),
          })}
          action={{ label: t('settings.addSuggested'), onPress: () => onChange(withPets) }}
        />
      )}
    </>
  );
}
