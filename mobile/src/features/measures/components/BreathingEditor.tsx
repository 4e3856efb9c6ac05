import { homeMoment } from '@sunpatch/rules/care/homeClock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/form/NumberField';

import { useMeasureForm } from '../hooks/useMeasureForm';
import type { EditorProps } from '../hooks/useMeasureForm';
import { AboveLimitCallout } from './AboveLimitCallout';
import { BreathCounter } from './BreathCounter';
import { EntryPage } from './EntryPage';

export function BreathingEditor({ pet, entry }: EditorProps<'breathing'>): ReactNode {
  const { t } = useTranslation();
  const editor = useMeasureForm('breathing', { pet, entry }, { rate: entry?.rate ?? null });
  const { control, setValue } = editor.form;
  const rate = useWatch({ control, name: 'rate' });

  // `day` and `time` may be stale: they date from when the form or its restored draft was opened.
  function applyCountedRate(countedRate: number): void {
    const { day, time } = homeMoment(pet.timeZone, Date.now());
    setValue('day', day);
    setValue('time', time);
    setValue('rate', countedRate, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <EntryPage {...editor} pet={pet} title={t('measures.breathing.of', { name: pet.name })}>
      {!entry && <BreathCounter petName={pet.name} onRate={applyCountedRate} />}
      <NumberField
        control={control}
        name="rate"
        label={t('measures.breathing.rate')}
        hint={entry ? undefined : t('measures.breathing.rateHint')}
      />
      <AboveLimitCallout petId={pet.id} rate={rate} />
    </EntryPage>
  );
}
