import { STAGES } from '@sunpatch/rules/accounts/profile';
import type { Profile } from '@sunpatch/rules/accounts/profile';
import { CONDITIONS } from '@sunpatch/rules/conditions';
import type { Condition } from '@sunpatch/rules/conditions';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { ChipField } from '@/components/form/ChipField';
import { usePets } from '@/features/pets';

type Situation = Pick<Profile, 'stage' | 'conditions'>;

type Props<Values extends Situation> = {
  control: Control<Values>;
  stageLabel: string;
  conditionsLabel: string;
  conditionsHint?: string;
};

/** The `stage` and `conditions` fields. The pets' conditions are suggested, and never preselected. */
export function SituationFields<Values extends Situation>({
  control,
  stageLabel,
  conditionsLabel,
  conditionsHint,
}: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'conditions' as Path<Values> });
  const selected = field.value as Condition[];
  const petConditions = usePets().flatMap((pet) => pet.conditions);
  const combined = CONDITIONS.filter(
    (name) => selected.includes(name) || petConditions.includes(name),
  );
  const suggested = combined.filter((name) => !selected.includes(name));

  return (
    <>
      <ChipField
        control={control}
        name={'stage' as Path<Values>}
        label={stageLabel}
        options={STAGES.map((value) => ({ value, label: t(`stages.${value}`) }))}
      />
      <ChipField
        control={control}
        name={field.name}
        label={conditionsLabel}
        hint={conditionsHint}
        options={CONDITIONS.map((value) => ({ value, label: t(`conditions.${value}`) }))}
      />
      {suggested.length > 0 && (
        <Callout
          glyph="paw-outline"
          message={t('discover.suggestion', {
            conditions: suggested.map((name) => t(`conditions.${name}`)).join(', '),
          })}
          action={{ label: t('discover.addSuggested'), onPress: () => field.onChange(combined) }}
        />
      )}
    </>
  );
}
