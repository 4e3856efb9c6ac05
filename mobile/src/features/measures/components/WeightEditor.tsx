import { compareEntries } from '@sunpatch/rules/care/doses';
import { MAX_WEIGHT, WEIGHT_UNITS } from '@sunpatch/rules/care/kinds';
import type { WeightUnit } from '@sunpatch/rules/care/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { NumberField } from '@/components/form/NumberField';
import { useFormats } from '@/hooks/useFormats';
import { useMemberSelector } from '@/services/store';
import { selectRecords } from '@/sync';

import { useMeasureForm } from '../hooks/useMeasureForm';
import type { EditorProps } from '../hooks/useMeasureForm';
import { EntryPage } from './EntryPage';

function useUsualUnit(petId: string): WeightUnit {
  const { region } = useFormats();
  const weights = useMemberSelector((state) => selectRecords(state, 'weight', { petId }));
  return [...weights].sort(compareEntries).at(-1)?.unit ?? (region === 'US' ? 'lb' : 'kg');
}

export function WeightEditor({ pet, entry }: EditorProps<'weight'>): ReactNode {
  const { t } = useTranslation();
  const usualUnit = useUsualUnit(pet.id);
  const initialValues = { value: entry?.value ?? null, unit: entry?.unit ?? usualUnit };
  const editor = useMeasureForm('weight', { pet, entry }, initialValues);
  const { control } = editor.form;

  return (
    <EntryPage {...editor} pet={pet} title={t('measures.weight.of', { name: pet.name })}>
      <NumberField
        decimal
        control={control}
        name="value"
        max={MAX_WEIGHT}
        label={t('measures.weight.name')}
      />
      <ChipField
        control={control}
        name="unit"
        label={t('measures.weight.unit')}
        options={WEIGHT_UNITS.map((value) => ({ value, label: value }))}
      />
    </EntryPage>
  );
}
