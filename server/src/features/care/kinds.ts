import { assertDayHasCome } from '@sunpatch/rules/assessments/kind';
import type { careKinds } from '@sunpatch/rules/care/kinds';
import { latestDayOnEarth } from '@sunpatch/rules/days';

import { assertMayChangeEntry } from '../../access/careEntries';
import { circleMembers } from '../circle/tables';
import type { StoredKinds, WriteAttempt } from '../sync/storedKind';
import { breathingLimits, breathingRates, doses, medicines, symptoms, weights } from './tables';

const OWNERS = { ownerOnly: true, closesAtPassing: true };

const ANYONES = {
  closesAtPassing: true,
  check(attempt: WriteAttempt<'dose' | 'weight' | 'breathing' | 'symptom'>): void {
    assertDayHasCome(attempt.key.day, latestDayOnEarth());
    assertMayChangeEntry(attempt);
  },
};

export const storedCareKinds: StoredKinds<keyof typeof careKinds> = {
  medicine: { table: medicines, ...OWNERS },
  breathingLimit: { table: breathingLimits, ...OWNERS },
  dose: { table: doses, ...ANYONES },
  weight: { table: weights, ...ANYONES },
  breathing: { table: breathingRates, ...ANYONES },
  symptom: { table: symptoms, ...ANYONES },
  circleMember: { table: circleMembers },
};
