import { comingDoseReminders } from '@sunpatch/rules/care/doseReminders';
import { doseSlots } from '@sunpatch/rules/care/doses';
import { homeMoment, instantAtHome, isSupportedTimeZone } from '@sunpatch/rules/care/homeClock';
import { LISTED_ZONES, zoneMatches } from '@sunpatch/rules/care/zones';
import { eachDay, shiftDay } from '@sunpatch/rules/days';
import { HOUR_MS } from '@sunpatch/rules/durations';
import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { buildMedicine } from '../support/care';

afterEach(() => vi.unstubAllEnvs());

// These cover transitions at midnight, of 30 minutes and of 2 hours, in both hemispheres.
const DST_ZONES = [
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'America/Nuuk',
  'America/St_Johns',
  'Europe/London',
  'Africa/Cairo',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Antarctica/Troll',
];

const referenceFormatters = Object.fromEntries(
  DST_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

/** Returns `YYYY-MM-DD HH:mm`. */
const formatWallClock = (timeZone, epochMs) => referenceFormatters[timeZone].format(epochMs);
const formatMoment = ({ day, time }) => `${day} ${time}`;
const getRangeAround = (day, radius) => ({
  from: shiftDay(day, -radius),
  to: shiftDay(day, radius),
});

function isTransitionDay(timeZone, day) {
  const getTimeAtUtcNoon = (date) =>
    formatWallClock(timeZone, Date.parse(`${date}T12:00Z`)).slice(-5);
  return getTimeAtUtcNoon(day) !== getTimeAtUtcNoon(shiftDay(day, -1));
}

const TRANSITIONS = DST_ZONES.flatMap((timeZone) =>
  eachDay({ from: '2025-01-01', to: '2027-12-31' })
    .filter((day) => isTransitionDay(timeZone, day))
    .map((day) => ({ timeZone, day })),
);

// Half of the generated times fall in the hours in which clocks change.
const timeArbitrary = fc
  .tuple(fc.oneof(fc.constantFrom(23, 0, 1, 2, 3), fc.nat(23)), fc.nat(59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
const timesArbitrary = fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 6 });

/** Runs `assertion(transition, value)` for generated transitions and device time zones. */
function assertAcrossTransitions(valueArbitrary, assertion) {
  const property = fc.property(
    fc.constantFrom(...TRANSITIONS),
    fc.constantFrom('UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', ...DST_ZONES),
    valueArbitrary,
    (transition, deviceTimeZone, value) => {
      vi.stubEnv('TZ', deviceTimeZone);
      assertion(transition, value);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 200 });
}

const buildPet = (timeZone) => ({ id: 'pet', timeZone, passedOn: null, isOwn: true });
const getSlots = (timeZone, schedule, range) =>
  doseSlots({ pet: buildPet(timeZone), medicines: [buildMedicine(schedule)], doses: [] }, range);

describe('across a DST transition', () => {
  test('each time of a daily schedule has exactly one slot per day', () => {
    assertAcrossTransitions(timesArbitrary, ({ timeZone, day }, times) => {
      const range = getRangeAround(day, 3);
      expect(getSlots(timeZone, { times }, range).map(formatMoment)).toEqual(
        eachDay(range).flatMap((date) => times.toSorted().map((time) => `${date} ${time}`)),
      );
    });
  });

  test('a slot is due at its time’s first occurrence, or 24 hours after the last if skipped', () => {
    assertAcrossTransitions(timesArbitrary, ({ timeZone, day }, times) => {
      for (const slot of getSlots(timeZone, { times }, getRangeAround(day, 1))) {
        const dueAt = instantAtHome(timeZone, slot);
        const firstOccurrence = [-2, -1, -0.5, 0, 0.5, 1, 2]
          .map((hours) => dueAt + hours * HOUR_MS)
          .find((epochMs) => formatWallClock(timeZone, epochMs) === formatMoment(slot));
        const previousDueAt = instantAtHome(timeZone, { ...slot, day: shiftDay(slot.day, -1) });
        expect(dueAt).toBe(firstOccurrence ?? previousDueAt + 24 * HOUR_MS);
      }
    });
  });

  test('homeMoment matches the wall clock of the home time zone', () => {
    assertAcrossTransitions(fc.nat(72 * HOUR_MS), ({ timeZone, day }, elapsedMs) => {
      const epochMs = Date.parse(shiftDay(day, -1)) + elapsedMs;
      expect(formatMoment(homeMoment(timeZone, epochMs))).toBe(formatWallClock(timeZone, epochMs));
    });
  });

  test('an interval schedule counts calendar days', () => {
    assertAcrossTransitions(fc.integer({ min: 1, max: 9 }), ({ timeZone, day }, everyDays) => {
      const range = getRangeAround(day, 10);
      const schedule = { repeat: 'interval', everyDays, times: ['00:30'], startsOn: range.from };
      expect(getSlots(timeZone, schedule, range).map((slot) => slot.day)).toEqual(
        eachDay(range).filter((_, index) => index % everyDays === 0),
      );
    });
  });

  test('a weekday schedule has slots on exactly its weekdays', () => {
    const weekdaysArbitrary = fc.uniqueArray(fc.nat(6), { minLength: 1 });
    assertAcrossTransitions(weekdaysArbitrary, ({ timeZone, day }, weekdays) => {
      const range = getRangeAround(day, 10);
      const schedule = { repeat: 'weekdays', weekdays, times: ['00:30'] };
      expect(getSlots(timeZone, schedule, range).map((slot) => slot.day)).toEqual(
        eachDay(range).filter((date) => weekdays.includes(new Date(`${date}T12:00`).getDay())),
      );
    });
  });

  test('reminders that are recomputed after each one fires cover every slot once', () => {
    assertAcrossTransitions(timesArbitrary, ({ timeZone, day }, times) => {
      const range = getRangeAround(day, 1);
      const medicines = [buildMedicine({ times, startsOn: range.from })];
      const sources = { pets: [buildPet(timeZone)], medicines, doses: [] };
      const expectedTimes = getSlots(timeZone, { times }, range)
        .map((slot) => instantAtHome(timeZone, slot))
        .toSorted((a, b) => a - b);

      const firedTimes = [];
      let now = Date.parse(range.from) - 24 * HOUR_MS;
      while (firedTimes.length < expectedTimes.length) {
        const [reminder] = comingDoseReminders(sources, now, 1);
        const doseCount = reminder.subject.split(', ').length;
        now = Date.parse(reminder.at);
        firedTimes.push(...Array(doseCount).fill(now));
      }
      expect(firedTimes).toEqual(expectedTimes);
    });
  });
});

test.each([
  ['skipped', { day: '2027-03-14', time: '02:30' }, '2027-03-14T07:30:00.000Z'],
  ['repeated', { day: '2027-11-07', time: '01:30' }, '2027-11-07T05:30:00.000Z'],
])('the %s New York time %j resolves to %s', (_description, moment, expectedInstant) => {
  expect(instantAtHome('America/New_York', moment)).toBe(Date.parse(expectedInstant));
});

test.each([null, 'Atlantis/Harbour'])('the time zone %s falls back to the device’s', (timeZone) => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  expect(formatMoment(homeMoment(timeZone, '2027-01-15T20:00:00Z'))).toBe('2027-01-16 05:00');
});

test('every entry of LISTED_ZONES is a supported time zone', () => {
  expect(LISTED_ZONES.filter((timeZone) => !isSupportedTimeZone(timeZone))).toEqual([]);
});

test.each([
  [' new YORK ', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['St. John’s', 'America/St_Johns'],
])('the query %j matches only %s', (query, expectedZone) => {
  expect(LISTED_ZONES.filter((timeZone) => zoneMatches(timeZone, query))).toEqual([expectedZone]);
});
