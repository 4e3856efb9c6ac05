import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS, HOUR_MS } from './durations';

/** A calendar day as `YYYY-MM-DD`. It belongs to no time zone, and sorts as text. */
export type Day = string;

/** Both ends are included. */
export type DayRange = { from: Day; to: Day };

// Days are counted in UTC, where every one exists and is the same length.
function utcDay(time: number): Day {
  return new Date(time).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  if (!/^(19|20|21)\d\d-(0[1-9]|1[0-2])-\d\d$/.test(text)) return false;
  // An out-of-range day of the month parses as NaN or overflows into another month.
  return new Date(text).getUTCDate() === Number(text.slice(8));
}

/** The day on this device's calendar at a moment. */
export function localDay(moment: Date = new Date()): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Noon of a day on this device, which no clock change skips. */
export function noonOf(day: Day): Date {
  return parseISO(`${day}T12:00`);
}

/** Today in UTC+14: no later day has begun anywhere. */
export function latestDayOnEarth(now: number = Date.now()): Day {
  return utcDay(now + 14 * HOUR_MS);
}

export function shiftDay(day: Day, days: number): Day {
  return utcDay(Date.parse(day) + days * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function lastDays(count: number, to: Day): DayRange {
  return { from: shiftDay(to, 1 - count), to };
}

export function countDays({ from, to }: DayRange): number {
  return daysBetween(from, to) + 1;
}

export function eachDay(range: DayRange): Day[] {
  return Array.from({ length: countDays(range) }, (_, index) => shiftDay(range.from, index));
}

/** The entries inside a range, oldest first. */
export function withinRange<Entry extends { day: Day }>(
  entries: readonly Entry[],
  { from, to }: DayRange,
): Entry[] {
  return entries
    .filter(({ day }) => day >= from && day <= to)
    .sort((a, b) => compareText(a.day, b.day));
}

/** Orders days, instants and ids, without the cost of a locale. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** `YYYY-MM` */
export function monthOf(day: Day): string {
  return day.slice(0, 7);
}
