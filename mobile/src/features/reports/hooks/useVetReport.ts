import type { DayRange } from '@sunpatch/rules/days';
import type { Pet } from '@sunpatch/rules/pets/pet';
import { buildVetReport } from '@sunpatch/rules/reports/vetReport';
import type { VetReport } from '@sunpatch/rules/reports/vetReport';
import { withBothWeeks } from '@sunpatch/rules/trends/weeks';

import { useMinute } from '@/hooks/useClock';
import { useRecords } from '@/sync';

/** Returns undefined while the records in `range` load from device storage. */
export function useVetReport(pet: Pet, range: DayRange): VetReport | undefined {
  const petId = pet.id;
  const now = useMinute();
  const assessments = useRecords('assessment', { petId, ...withBothWeeks(range) });
  const doses = useRecords('dose', { petId, ...range });
  const weights = useRecords('weight', { petId, ...range });
  const breathing = useRecords('breathing', { petId, ...range });
  const symptoms = useRecords('symptom', { petId, ...range });
  const medicines = useRecords('medicine', { petId });
  const questions = useRecords('vetQuestion', { petId });
  const queries = [assessments, doses, weights, breathing, symptoms, medicines, questions];
  if (queries.some(({ ready }) => !ready)) return undefined;

  const sources = {
    pet,
    assessments: assessments.records,
    doses: doses.records,
    weights: weights.records,
    breathing: breathing.records,
    symptoms: symptoms.records,
    medicines: medicines.records,
    questions: questions.records,
  };
  return buildVetReport(sources, range, now);
}
