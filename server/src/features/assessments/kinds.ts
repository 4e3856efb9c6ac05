import { assertDayHasCome } from '@sunpatch/rules/assessments/kind';
import { latestDayOnEarth } from '@sunpatch/rules/days';

import type { StoredKinds } from '../sync/storedKind';
import { assessments } from './tables';

export const storedAssessmentKinds: StoredKinds<'assessment'> = {
  assessment: {
    table: assessments,
    closesAtPassing: true,
    check: ({ key }) => assertDayHasCome(key.day, latestDayOnEarth()),
  },
};
