import { assertDayHasCome } from '@sunpatch/rules/assessments/kind';
import { latestDayOnEarth } from '@sunpatch/rules/days';
import type { decisionKinds } from '@sunpatch/rules/decisions/kinds';

import type { StoredKinds } from '../sync/storedKind';
import { favouriteMarks, favourites, signNotices, signs, vetQuestions } from './tables';

export const storedDecisionKinds: StoredKinds<keyof typeof decisionKinds> = {
  favourite: { table: favourites },
  favouriteMark: {
    table: favouriteMarks,
    check: ({ key }) => assertDayHasCome(key.day, latestDayOnEarth()),
  },
  sign: { table: signs },
  signNotice: { table: signNotices },
  vetQuestion: { table: vetQuestions },
};
