import { shiftMonth, weeksOf } from '@sunpatch/rules/assessments/calendar';
import { eachDay, isDay, lastDays, latestDayOnEarth, localDay } from '@sunpatch/rules/days';
import { ageOf } from '@sunpatch/rules/pets/lifespan';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test.each([
  '2027-02-30',
  '2027-02-29',
  '2027-13-01',
  '2027-00-10',
  '2027-01-00',
  '2027-01-32',
  '2100-02-29',
  '2027-1-5',
  '0000-01-01',
  '2027-01-05T00:00',
  '',
])('“%s” is not a day', (text) => {
  expect(isDay(text)).toBe(false);
});

test('an evening in Los Angeles is still that day', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(localDay(new Date('2027-01-15T20:30:00-08:00'))).toBe('2027-01-15');
});

test.each(['America/New_York', 'America/Santiago', 'Pacific/Auckland'])(
  'a clock change in %s neither adds nor drops a day',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(eachDay(lastDays(3, '2027-03-15'))).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
    expect(new Set(eachDay({ from: '2027-01-01', to: '2027-12-31' })).size).toBe(365);
  },
);

test('the latest day on Earth turns at 10:00 UTC', () => {
  expect(latestDayOnEarth(Date.parse('2027-01-15T09:59:59Z'))).toBe('2027-01-15');
  expect(latestDayOnEarth(Date.parse('2027-01-15T10:00:00Z'))).toBe('2027-01-16');
});

test.each([
  [0, 0],
  [1, 6],
])(
  'in weeks that start on weekday %i, August 2027 starts in column %i and ends whole',
  (weekStart, column) => {
    const weeks = weeksOf('2027-08', weekStart);
    expect(weeks[0].indexOf('2027-08-01')).toBe(column);
    expect(weeks.at(-1)).toContain('2027-08-31');
  },
);

test('months run across the new year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('age is in months for the first year, and stops on the day of death', () => {
  expect(ageOf({ birthDate: '2026-08-10' }, '2027-01-09')).toEqual({ unit: 'months', count: 4 });
  expect(ageOf({ birthDate: '2010-06-01', passedOn: '2024-05-31' }, '2027-01-09')).toEqual({
    unit: 'years',
    count: 13,
  });
  expect(ageOf({ birthDate: null }, '2027-01-09')).toBeNull();
});
