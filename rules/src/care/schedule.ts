import { number, object } from 'yup';
import type { InferType } from 'yup';

import { daysBetween, shiftDay } from '../days';
import type { Day } from '../days';
import { choice, clockTime, day, flag, list, wholeNumber } from '../input/fields';
import { isDistinct } from '../input/isDistinct';

export const REPEATS = ['daily', 'weekdays', 'interval', 'as_needed'] as const;
export const MOST_TIMES_A_DAY = 12;
export const MOST_DAYS_APART = 365;

export const scheduleSchema = object({
  repeat: choice(REPEATS),
  /** On the clock of the pet's home. */
  times: list(clockTime(), MOST_TIMES_A_DAY).when('repeat', {
    is: 'as_needed',
    otherwise: (times) =>
      times
        .min(1, 'Please choose a time.')
        .test('distinct', 'Please list each time once.', isDistinct),
  }),
  /** 0 is Sunday. */
  weekdays: list(wholeNumber(0, 6), 7)
    .test('distinct', 'Please choose each day once.', isDistinct)
    .when('repeat', { is: 'weekdays', then: (days) => days.min(1, 'Please choose a day.') }),
  /** Counted from `startsOn`. */
  everyDays: number()
    .nullable()
    .defined('This is needed.')
    .when('repeat', {
      is: 'interval',
      then: () => wholeNumber(1, MOST_DAYS_APART, 'Please say how many days apart.'),
    }),
  startsOn: day(),
  endsOn: day()
    .nullable()
    .test('order', 'The last day can’t be before the first.', (endsOn, { parent }) =>
      endsOn ? !(endsOn < parent.startsOn) : true,
    ),
  /** Cut short on `endsOn`, so that nothing more is due on that day. */
  stopped: flag(),
});

export type Schedule = InferType<typeof scheduleSchema>;

function fallsOn({ repeat, weekdays, everyDays, startsOn }: Schedule, on: Day): boolean {
  if (repeat === 'weekdays') return weekdays.includes(new Date(on).getUTCDay());
  if (repeat === 'interval') return daysBetween(startsOn, on) % everyDays! === 0;
  return repeat === 'daily';
}

export function hasEnded({ endsOn, stopped }: Schedule, on: Day): boolean {
  return endsOn !== null && (stopped ? on >= endsOn : on > endsOn);
}

export function isRunning(schedule: Schedule, on: Day): boolean {
  return on >= schedule.startsOn && !hasEnded(schedule, on);
}

/** The times at which a schedule has a dose on a day. */
export function timesOn(schedule: Schedule, on: Day): readonly string[] {
  return isRunning(schedule, on) && fallsOn(schedule, on) ? schedule.times : [];
}

/** The first few days, within a year of `from`, on which something is due. */
export function nextDueDays(schedule: Schedule, from: Day, most: number): Day[] {
  const days: Day[] = [];
  for (let ahead = 0; ahead <= MOST_DAYS_APART && days.length < most; ahead += 1) {
    const on = shiftDay(from, ahead);
    if (timesOn(schedule, on).length > 0) days.push(on);
  }
  return days;
}

/** In order, and without what its way of repeating doesn't use, so that equal schedules look equal. */
export function tidySchedule(schedule: Schedule): Schedule {
  const { repeat, times, weekdays, everyDays, startsOn, endsOn, stopped } = schedule;
  return {
    repeat,
    times: repeat === 'as_needed' ? [] : [...times].sort(),
    weekdays: repeat === 'weekdays' ? [...weekdays].sort() : [],
    everyDays: repeat === 'interval' ? everyDays : null,
    startsOn,
    endsOn,
    stopped: stopped && endsOn !== null,
  };
}
