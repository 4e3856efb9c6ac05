import {
  breathingSeries,
  downsamplePoints,
  ticksAround,
  weightSeries,
} from '@sunpatch/rules/care/measures';
import { shiftDay } from '@sunpatch/rules/days';
import { parseNumberCandidates } from '@sunpatch/rules/input/typedNumber';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const buildEntry = (at, content) => ({ id: at, day: at.slice(0, 10), at, ...content });

describe('parseNumberCandidates', () => {
  test.each(['4.2', '4,2', ' 4,20 ', '04.2', '４．２', '４，２'])('parses %j as 4.2', (input) => {
    expect(parseNumberCandidates(input)).toEqual([4.2]);
  });

  test.each(['', '.', '4 2', '4,2,1', '1,200.5', '-4', '4e2', '0x10', '9 lb', 'Infinity'])(
    'returns no candidate for %j',
    (input) => expect(parseNumberCandidates(input)).toEqual([]),
  );

  test.each(['1,200', '1.200'])('returns the decimal and the grouped value of %j', (input) => {
    expect(parseNumberCandidates(input)).toEqual([1.2, 1200]);
  });

  test('omits a grouped value above max', () => {
    expect(parseNumberCandidates('4,250', 3000)).toEqual([4.25]);
  });

  test('treats a separator after a leading zero as a decimal mark', () => {
    expect(parseNumberCandidates('0,085')).toEqual([0.085]);
  });
});

test('weightSeries converts every point to the unit of the newest entry in the range', () => {
  const weights = [
    buildEntry('2027-03-09T08:00Z', { value: 9.1, unit: 'lb' }),
    buildEntry('2027-03-02T08:00Z', { value: 4.2, unit: 'kg' }),
    buildEntry('2027-04-01T08:00Z', { value: 4, unit: 'kg' }),
  ];
  expect(weightSeries(weights, MARCH)).toEqual({
    unit: 'lb',
    points: [
      { day: '2027-03-02', value: 9.26 },
      { day: '2027-03-09', value: 9.1 },
    ],
  });
});

test('breathingSeries lists every count of one day in chronological order', () => {
  const counts = [
    buildEntry('2027-03-02T22:00Z', { rate: 22 }),
    buildEntry('2027-03-02T03:00Z', { rate: 44 }),
  ];
  expect(breathingSeries(counts, MARCH).map(({ value }) => value)).toEqual([44, 22]);
});

describe('downsamplePoints', () => {
  const buildPoints = (count) =>
    Array.from({ length: count }, (_, index) => ({
      day: shiftDay('2022-01-01', index),
      value: 20 + (index % 5),
    }));

  test('keeps every point when there are at most two per bucket', () => {
    expect(downsamplePoints(buildPoints(60), 30)).toEqual(buildPoints(60));
  });

  test('keeps at most two points per bucket, plus the first and last', () => {
    expect(downsamplePoints(buildPoints(1_825), 30).length).toBeLessThanOrEqual(62);
  });

  test.each([8, 44])('keeps a single outlier of %i', (value) => {
    const points = buildPoints(1_825);
    points[900].value = value;
    expect(downsamplePoints(points, 30)).toContain(points[900]);
  });
});

describe('ticksAround, for values from 0.001 to 3000', () => {
  const valueArbitrary = fc
    .oneof(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 1, max: 3_000_000 }))
    .map((grams) => grams / 1_000);
  const assertForAllValues = (assertion) =>
    fc.assert(fc.property(fc.array(valueArbitrary, { minLength: 1 }), assertion), { seed: 8 });

  test('encloses every value', () => {
    assertForAllValues((values) => {
      const ticks = ticksAround(values);
      expect(ticks[0]).toBeLessThan(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThan(Math.max(...values));
    });
  });

  test('is strictly increasing', () => {
    assertForAllValues((values) => {
      const ticks = ticksAround(values);
      expect(ticks).toEqual([...new Set(ticks)].toSorted((a, b) => a - b));
    });
  });

  test('returns at most 6 ticks', () => {
    assertForAllValues((values) => {
      expect(ticksAround(values).length).toBeLessThanOrEqual(6);
    });
  });
});
