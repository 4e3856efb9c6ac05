import { findRangeProblem } from '@sunpatch/rules/reports/range';
import { buildVetReport, findLowestItems, isReportEmpty } from '@sunpatch/rules/reports/vetReport';
import { describe, expect, test } from 'vitest';

import { scoresOf } from '../support/callers';
import { buildAssessment, buildAssessments } from '../support/scoredDays';

const RANGE = { from: '2026-03-08', to: '2026-03-14' };
const EMPTY_SOURCES = {
  pet: { timeZone: 'UTC', passedOn: null },
  assessments: [],
  medicines: [],
  doses: [],
  weights: [],
  breathing: [],
  symptoms: [],
  questions: [],
};

function buildReport(sources) {
  return buildVetReport({ ...EMPTY_SOURCES, ...sources }, RANGE, Date.parse('2026-03-14T12:00Z'));
}

function buildQuestion(text, asked) {
  return { id: text, text, asked, createdAt: '2026-03-01T00:00:00.000Z' };
}

describe('buildVetReport', () => {
  test('lists difficult days and days with a flagged item as low, newest first', () => {
    const difficult = buildAssessment('2026-03-09', 4);
    const monitor = buildAssessment('2026-03-10', 6);
    const goodWithPain = buildAssessment('2026-03-11', 8, { pain: 3 });
    const report = buildReport({ assessments: [difficult, monitor, goodWithPain] });
    expect(report.lowDays).toEqual([goodWithPain, difficult]);
  });

  test('compares a 7-day range with the week before the range', () => {
    const report = buildReport({ assessments: buildAssessments('2026-03-01', '88888886666666') });
    expect(report.weeks.items[0]).toMatchObject({ earlier: 8, later: 6 });
  });

  test('omits questions marked as asked', () => {
    const questions = [buildQuestion('Open?', false), buildQuestion('Asked?', true)];
    expect(buildReport({ questions }).questions).toEqual(['Open?']);
  });
});

describe('isReportEmpty', () => {
  test('is true when every record is outside the range', () => {
    expect(isReportEmpty(buildReport({ assessments: [buildAssessment('2026-03-07', 8)] }))).toBe(
      true,
    );
  });

  test('is false with only a question', () => {
    expect(isReportEmpty(buildReport({ questions: [buildQuestion('Open?', false)] }))).toBe(false);
  });
});

describe('findLowestItems', () => {
  test('returns every flagged item', () => {
    expect(findLowestItems(scoresOf(8, { pain: 3, mobility: 1 }))).toEqual(['pain', 'mobility']);
  });

  test('returns the items with the minimum score when none is flagged', () => {
    expect(findLowestItems(scoresOf(5, { appetite: 3, hygiene: 4 }))).toEqual(['appetite']);
  });
});

test.each([
  ['2026-01-02', '2026-06-30', null],
  ['2026-01-01', '2026-06-30', 'tooLong'],
  ['2026-06-02', '2026-06-01', 'reversed'],
  ['2026-06-01', '2026-07-01', 'future'],
])('on 2026-06-30, findRangeProblem from %s to %s is %s', (from, to, expected) => {
  expect(findRangeProblem({ from, to }, '2026-06-30')).toBe(expected);
});
