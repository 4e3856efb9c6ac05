import { shiftDay } from '@sunpatch/rules/days';
import { spellsOf } from '@sunpatch/rules/decisions/favourites';
import { countWatched, isWorthSaying, noticeOf } from '@sunpatch/rules/decisions/signs';
import { describe, expect, test } from 'vitest';

import { buildAssessment, buildAssessments } from '../support/scoredDays';

const FIRST_DAY = '2026-03-01';
const THRESHOLD = { watches: 'difficult', days: 3, within: 7 };

/** Replays `pattern` day by day, dismissing each notice. Returns the day indexes with a notice. */
function findNoticeIndexes(pattern) {
  const noticeIndexes = [];
  let dismissedNotice;
  for (let index = 0; index < pattern.length; index += 1) {
    const today = shiftDay(FIRST_DAY, index);
    const assessments = buildAssessments(FIRST_DAY, pattern.slice(0, index + 1));
    if (isWorthSaying(THRESHOLD, dismissedNotice, assessments, today)) {
      noticeIndexes.push(index);
      dismissedNotice = noticeOf(THRESHOLD, today);
    }
  }
  return noticeIndexes;
}

describe('a threshold of 3 difficult days in 7', () => {
  test.each([
    ['triggers on the third difficult day', '4884884', [6]],
    ['does not trigger for 3 days spread over 8', '48848884', []],
    ['does not count days without an assessment', '4.....4', []],
    ['triggers once while it stays reached', '4'.repeat(150), [2]],
    ['triggers once while the count oscillates around it', '44488884848', [2]],
    ['triggers again after a recovery', '444888888888444', [2, 14]],
  ])('%s', (_, pattern, expectedIndexes) => {
    expect(findNoticeIndexes(pattern)).toEqual(expectedIndexes);
  });
});

test('a dismissed notice does not suppress an edited threshold', () => {
  const dismissedNotice = noticeOf(THRESHOLD, '2026-03-03');
  const editedThreshold = { ...THRESHOLD, days: 5 };
  const assessments = buildAssessments(FIRST_DAY, '44444');
  expect(isWorthSaying(editedThreshold, dismissedNotice, assessments, '2026-03-05')).toBe(true);
});

test.each([
  ['difficult', 1],
  ['not_good', 2],
  ['pain', 1],
  ['appetite', 0],
])('countWatched counts the days that match "%s"', (watches, expectedCount) => {
  const assessments = [
    ...buildAssessments(FIRST_DAY, '468'),
    buildAssessment('2026-03-04', 8, { pain: 3 }),
  ];
  expect(countWatched({ ...THRESHOLD, watches }, assessments, '2026-03-07')).toBe(expectedCount);
});

test('spellsOf merges one favourite’s consecutive equal marks, newest first', () => {
  const marks = [
    { favouriteId: 'ball', day: '2026-02-01', enjoyment: 'still_enjoys' },
    { favouriteId: 'ball', day: '2026-03-01', enjoyment: 'no_longer' },
    { favouriteId: 'walk', day: '2026-01-15', enjoyment: 'sometimes' },
    { favouriteId: 'ball', day: '2026-01-01', enjoyment: 'still_enjoys' },
  ];
  expect(spellsOf('ball', marks)).toEqual([
    { enjoyment: 'no_longer', from: '2026-03-01', to: '2026-03-01' },
    { enjoyment: 'still_enjoys', from: '2026-01-01', to: '2026-02-01' },
  ]);
});
