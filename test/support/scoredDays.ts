import { scoreDay } from '@sunpatch/rules/assessments/scoring';
import { shiftDay } from '@sunpatch/rules/days';

import { scoresOf } from './callers';

/** Sets every item to `score`, except those in `scoreOverrides`. */
export function buildAssessment(day, score, scoreOverrides = {}) {
  const scores = scoresOf(score, scoreOverrides);
  return { day, scores, note: null, ...scoreDay(scores) };
}

/** Each character of `pattern` is one day: a digit is the score of every item, and a dot is a gap. */
export function buildAssessments(firstDay, pattern) {
  return [...pattern].flatMap((character, index) =>
    character === '.' ? [] : buildAssessment(shiftDay(firstDay, index), Number(character)),
  );
}
