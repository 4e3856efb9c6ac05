import type { Day } from '../days';
import { HOUR_MS, MINUTE_MS } from '../durations';
import { isTimeZone } from '../pets/timeZone';

/** What schedules need to know of a pet. One without a time zone keeps this device's. */
export type PetAtHome = { timeZone?: string | null; passedOn: Day | null };

/** What the calendar and the clock say in the pet's home. `time` is `HH:mm`. */
export type HomeMoment = { day: Day; time: string };

type Zone = PetAtHome['timeZone'];

// Numeric fields only: on Hermes, `timeZoneName: 'longOffset'` is unreliable without a polyfill.
const WALL_CLOCK_FORMAT: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

// Cached because constructing an `Intl.DateTimeFormat` is slow.
const formattersByZone = new Map<string, Intl.DateTimeFormat | null>();

/** Null if the operating system's time zone database lacks `timeZone`. */
function getFormatter(timeZone: string): Intl.DateTimeFormat | null {
  let formatter = formattersByZone.get(timeZone);
  if (formatter === undefined) {
    formatter = isTimeZone(timeZone)
      ? new Intl.DateTimeFormat('en-US', { timeZone, ...WALL_CLOCK_FORMAT })
      : null;
    formattersByZone.set(timeZone, formatter);
  }
  return formatter;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  return getFormatter(timeZone) !== null;
}

/** The UTC offset of `timeZone` at `epochMs`, or the device's if it is absent or unsupported. */
function getUtcOffsetMs(timeZone: Zone, epochMs: number): number {
  const formatter = timeZone ? getFormatter(timeZone) : null;
  if (!formatter) return -new Date(epochMs).getTimezoneOffset() * MINUTE_MS;
  const [month, day, year, hour, minute] = formatter.format(epochMs).split(/\D+/).map(Number);
  // With `hour12: false`, some engines format the hour after midnight as 24.
  const wallClockMs = Date.UTC(year!, month! - 1, day, hour! % 24, minute);
  return wallClockMs - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

export function homeMoment(zone: Zone, instant: number | string): HomeMoment {
  const at = new Date(instant).getTime();
  const wall = new Date(at + getUtcOffsetMs(zone, at)).toISOString();
  return { day: wall.slice(0, 10), time: wall.slice(11, 16) };
}

/**
 * Converts a wall-clock time in `zone` to epoch milliseconds. A time that a clock change repeats or
 * skips uses the UTC offset from before the change.
 */
export function instantAtHome(zone: Zone, { day, time }: HomeMoment): number {
  const wallClockMs = Date.parse(`${day}T${time}:00Z`);
  const offsetBefore = getUtcOffsetMs(zone, wallClockMs - 24 * HOUR_MS);
  const offsetAfter = getUtcOffsetMs(zone, wallClockMs + 24 * HOUR_MS);
  if (offsetBefore === offsetAfter) return wallClockMs - offsetBefore;

  const isValidOffset = (offset: number): boolean =>
    getUtcOffsetMs(zone, wallClockMs - offset) === offset;
  return wallClockMs - ([offsetBefore, offsetAfter].find(isValidOffset) ?? offsetBefore);
}

/** Whether this device's clock differs from the home's. */
export function isAwayFromHome(zone: Zone, now: number): boolean {
  return getUtcOffsetMs(zone, now) !== getUtcOffsetMs(null, now);
}
