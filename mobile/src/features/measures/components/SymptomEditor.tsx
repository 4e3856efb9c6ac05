import { SYMPTOMS } from '@sunpatch/rules/care/kinds';
import { MOST_CHARACTERS } from '@sunpatch/rules/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { TextField } from '@/components/form/TextField';

import { useMeasureForm } from '../hooks/useMeasureForm';
import type { EditorProps } from '../hooks/useMeasureForm';
import { EntryPage } from './EntryPage';

export function SymptomEditor({ pet, entry }: EditorProps<'symptom'>): ReactNode {
  const { t } = useTranslation();
  const initialValues = { symptom: entry?.symptom ?? null, note: entry?.note ?? '' };
  const editor = useMeasureForm('symptom', { pet, entry }, initialValues);
  const { control, getValues, setValue } = editor.form;

  // Lets a note be saved without selecting a symptom chip.
  function selectDefaultSymptom(): void {
    if (!getValues('symptom')) setValue('symptom', 'other', { shouldValidate: true });
  }

  return (
    <EntryPage {...editor} pet={pet} title={t('measures.symptom.one')}>
      <ChipField
        control={control}
        name="symptom"
        label={t('measures.symptom.which')}
        options={SYMPTOMS.map((value) => ({ value, label: t(`symptoms.${value}`) }))}
      />
      <TextField
        control={control}
        name="note"
        label={t('measures.symptom.note')}
        placeholder={t('measures.symptom.noteExample')}
        most={MOST_CHARACTERS.assessmentNote}
        lines={3}
        onChange={selectDefaultSymptom}
      />
    </EntryPage>
  );
}
