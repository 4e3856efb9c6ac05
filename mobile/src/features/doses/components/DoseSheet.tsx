import { doseInstant } from '@sunpatch/rules/care/doses';
import { homeMoment } from '@sunpatch/rules/care/homeClock';
import { careKinds, DOSE_OUTCOMES } from '@sunpatch/rules/care/kinds';
import type { DoseOutcome } from '@sunpatch/rules/care/kinds';
import { clockTime } from '@sunpatch/rules/input/fields';
import { Refusal } from '@sunpatch/rules/refusals';
import type { ContentOf, KeyOf } from '@sunpatch/rules/sync/kinds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipField } from '@/components/form/ChipField';
import { MomentField } from '@/components/form/MomentField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Sheet } from '@/components/modal/Sheet';
import type { HeldPet } from '@/features/pets';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useSync } from '@/sync';

export type DoseDraft = KeyOf<'dose'> & ContentOf<'dose'>;

type Props = { pet: HeldPet; dose: DoseDraft; onClose: () => void };

const correctionSchema = careKinds.dose.content.pick(['outcome']).shape({ time: clockTime() });

/** Sets what happened with a dose, and at what time. */
export function DoseSheet({ pet, dose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const sync = useSync();
  const shownTime = homeMoment(pet.timeZone, dose.at).time;
  const form = useCheckedForm(correctionSchema, { outcome: dose.outcome, time: shownTime });

  async function save({ outcome, time }: { outcome: DoseOutcome; time: string }): Promise<void> {
    const at = time === shownTime ? Date.parse(dose.at) : doseInstant(pet, dose, time);
    if (at > Date.now()) throw Refusal.ofField('time', t('care.notYet'));
    await sync.save('dose', { ...dose, outcome, at: new Date(at).toISOString() });
    onClose();
  }

  return (
    <Sheet title={dose.name} onClose={onClose}>
      <ChipField
        control={form.control}
        name="outcome"
        label={t('doses.whatHappened')}
        options={DOSE_OUTCOMES.map((value) => ({ value, label: t(`doses.outcomes.${value}`) }))}
      />
      <MomentField control={form.control} name="time" mode="time" label={t('doses.time')} />
      <SubmitButton besideFields form={form} onSave={save} />
    </Sheet>
  );
}
