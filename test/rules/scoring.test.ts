import { itemsToRaise, SCORE_ITEMS, scoreDay } from '@sunpatch/rules/assessments/scoring';
import { assert, constantFrom, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';

import { scoresOf } from '../support/callers';

test.each([
  [scoresOf(8), 56, 'good'],
  [scoresOf(7, { pain: 8 }), 50, 'good'],
  [scoresOf(7), 49, 'monitor'],
  [scoresOf(5), 35, 'monitor'],
  [scoresOf(5, { pain: 4 }), 34, 'difficult'],
  [scoresOf(0), 0, 'difficult'],
  [scoresOf(9, { pain: 2 }), 56, 'monitor'],
  [scoresOf(9, { pain: 3 }), 57, 'good'],
  [scoresOf(6, { mobility: 2 }), 38, 'difficult'],
  [scoresOf(10, { pain: 0, appetite: 0 }), 50, 'monitor'],
])('%j totals %i, which is %s', (scores, total, dayStatus) => {
  expect(scoreDay(scores)).toEqual({ total, dayStatus });
});

test('pain comfort of 3 is raised even on a good day, and other items from 2', () => {
  const scores = scoresOf(8, { pain: 3 });
  expect(scoreDay(scores).dayStatus).toBe('good');
  expect(itemsToRaise(scores)).toEqual(['pain']);
  expect(itemsToRaise(scoresOf(8, { appetite: 3, hygiene: 2 }))).toEqual(['hygiene']);
});

test('raising a score never makes the day worse', () => {
  const score = integer({ min: 0, max: 9 });
  const rank = (scores) => ['difficult', 'monitor', 'good'].indexOf(scoreDay(scores).dayStatus);
  assert(
    property(record(scoresOf(score)), constantFrom(...SCORE_ITEMS), (scores, item) => {
      expect(rank({ ...scores, [item]: scores[item] + 1 })).toBeGreaterThanOrEqual(rank(scores));
    }),
    { seed: 1, numRuns: 500 },
  );
});
