import { letterMarks } from '@sunpatch/rules/trends/lines';
import { indexNotes, markMatches } from '@sunpatch/rules/trends/noteSearch';
import { compareWeeks } from '@sunpatch/rules/trends/weeks';
import { assert, property, string } from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildAssessments } from '../support/scoredDays';

describe('compareWeeks', () => {
  // The zero scores at both ends are outside the two weeks.
  const weeks = compareWeeks(buildAssessments('2025-12-24', '08.8.7..6..5..40'), '2026-01-07');

  test('counts the logged days of each week', () => {
    expect(weeks).toMatchObject({
      earlier: { range: { from: '2025-12-25', to: '2025-12-31' }, daysLogged: 3 },
      later: { range: { from: '2026-01-01', to: '2026-01-07' }, daysLogged: 3 },
    });
  });

  test('averages an item over logged days only', () => {
    expect(weeks.items[0]).toEqual({ item: 'pain', earlier: 7.7, later: 5 });
  });

  test.each([
    ['earlier', '88.....6666666'],
    ['later', '888888866.....'],
  ])('returns no items when the %s week has 2 logged days', (_, pattern) => {
    expect(compareWeeks(buildAssessments('2026-01-01', pattern), '2026-01-14').items).toEqual([]);
  });
});

test('letterMarks gives one letter to marks whose labels would overlap', () => {
  const marks = [{ day: '2026-01-02' }, { day: '2026-01-03' }, { day: '2026-01-20' }];
  expect(letterMarks(marks, { from: '2026-01-01', to: '2026-01-30' })).toMatchObject([
    { letter: 'A', leads: true },
    { letter: 'A', leads: false },
    { letter: 'B', leads: true },
  ]);
});

describe('note search', () => {
  const refusal = { day: '2026-01-01', note: 'Zoë wouldn’t eat breakfast' };
  const blank = { day: '2026-01-02', note: null };
  const japanese = { day: '2026-01-03', note: '食欲なし 🐾' };
  const cafe = { day: '2026-01-04', note: 'Breakfast (half) at the CAFÉ' };
  const searchNotes = indexNotes([refusal, blank, japanese, cafe]);

  test.each([
    ['returns every note, newest first, for an empty query', '', [cafe, japanese, refusal]],
    ['ignores letter case and surrounding whitespace', '  BREAKFAST ', [cafe, refusal]],
    ['requires every term, in any order', 'breakfast zoe', [refusal]],
    ['matches a straight apostrophe to a curly one', "wouldn't", [refusal]],
    ['matches a decomposed accent', 'cafe\u0301', [cafe]],
    ['matches inside Japanese text', '食欲', [japanese]],
    ['matches an emoji', '🐾', [japanese]],
    ['matches an unbalanced parenthesis', '(half', [cafe]],
    ['does not interpret a regular expression', '.*', []],
  ])('%s', (_, query, expected) => {
    expect(searchNotes(query)).toEqual(expected);
  });
});

describe('markMatches', () => {
  test('keeps a combining accent inside the match', () => {
    expect(markMatches('At the CAFE\u0301.', 'café')).toEqual([
      { text: 'At the ', isMatch: false },
      { text: 'CAFE\u0301', isMatch: true },
      { text: '.', isMatch: false },
    ]);
  });

  test('returns segments that concatenate to the note', () => {
    assert(
      property(string({ unit: 'grapheme' }), (note) => {
        const segments = markMatches(note, note.slice(2, 5));
        expect(segments.map(({ text }) => text).join('')).toBe(note);
      }),
      { seed: 9 },
    );
  });
});
