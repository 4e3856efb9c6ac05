import { lightFormat } from 'date-fns/lightFormat';
import type { InferType } from 'yup';

import { localDay, shiftDay } from '../days';
import type { Day } from '../days';
import { clockTime, day } from '../input/fields';
import { planKinds } from './kinds';
import { localInstant } from './localInstant';

const USUAL_TIME = '09:00';

/** A task as its editor holds it, with the due time in two fields. */
export const taskFormSchema = planKinds.task.content.pick(['title', 'petId', 'remind']).shape({
  day: day()
    .nullable()
    .test('forReminder', 'Please choose a date for the reminder.', (value, { parent }) =>
      Boolean(value || !parent.remind),
    ),
  time: clockTime()
    .nullable()
    .test('withDay', 'Please choose a time.', (value, { parent }) => Boolean(value || !parent.day)),
});

export type TaskFormValues = InferType<typeof taskFormSchema>;

export type DueFields = Pick<TaskFormValues, 'day' | 'time'>;

const clockOf = (moment: Date): string => lightFormat(moment, 'HH:mm');

export function dueFieldsOf(dueAt: string | null): DueFields {
  if (!dueAt) return { day: null, time: null };
  return { day: localDay(new Date(dueAt)), time: clockOf(new Date(dueAt)) };
}

/** Untouched fields keep the instant that they showed, which they can't always name. */
export function dueAtOf(fields: DueFields, held: string | null): string | null {
  if (!fields.day || !fields.time) return null;
  const shown = dueFieldsOf(held);
  const isUntouched = shown.day === fields.day && shown.time === fields.time;
  return isUntouched ? held : localInstant(fields.day, fields.time);
}

/** A time to go with a day, so that a task for today doesn't begin overdue. */
export function suggestTime(on: Day, now: Date): string {
  if (on !== localDay(now) || clockOf(now) < USUAL_TIME) return USUAL_TIME;
  return now.getHours() < 23 ? `${now.getHours() + 1}:00` : '23:59';
}

/** The day on which a time next comes. */
export function suggestDay(time: string, now: Date): Day {
  return shiftDay(localDay(now), time > clockOf(now) ? 0 : 1);
}
