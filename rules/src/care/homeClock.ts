import { tzOffset } from '@date-fns/tz/tzOffset';

import type { Day } from '../days';

/** What schedules need to know of a pet. One without a time zone keeps this device's. */
export type PetAtHome = { timeZone?: string | null; passedOn: Day | null };

/** What the calendar and the clock say in the pet's home. `time` is `HH:mm`. */
export type HomeMoment = { day: Day; time: string };

type Zone = PetAtHome['timeZone'];

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Zones come from the operating system, and an old one lacks the newest names. */
export function knowsZone(zone: string): boolean {
  return !Number.isNaN(tzOffset(zone, new Date()));
}

function offsetMs(zone: Zone, at: number): number {
  const minutes = zone ? tzOffset(zone, new Date(at)) : NaN;
  return (Number.isNaN(minutes) ? -new Date(at).getTimezoneOffset() : minutes) * MINUTE_MS;
}

export function homeMoment(zone: Zone, instant: number | string): HomeMoment {
  const at = new Date(instant).getTime();
  const wall = new Date(at + offsetMs(zone, at)).toISOString();
  return { day: wall.slice(0, 10), time: wall.slice(11, 16) };
}

/**
 * When the home's clock shows a time. One that it shows twice counts the first time, and one that
 * it jumps over counts as though the clock had not been changed yet.
 */
export function instantAtHome(zone: Zone, { day, time }: HomeMoment): number {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const [before, after] = [-24, 24].map((hours) => offsetMs(zone, wall + hours * HOUR_MS));
  const fits = (offset: number): boolean => offsetMs(zone, wall - offset) === offset;
  return wall - (before === after || fits(before!) || !fits(after!) ? before! : after!);
}

/** Whether this device's clock differs from the home's. */
export function isAwayFromHome(zone: Zone, now: number): boolean {
  return offsetMs(zone, now) !== offsetMs(null, now);
}
