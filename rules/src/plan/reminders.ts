import type { PreferenceName } from '../accounts/preferences';
import { compareText, eachDay, localDay, shiftDay } from '../days';
import type { DayRange } from '../days';
import { clockTime } from '../input/fields';
import type { Pet } from '../pets/pet';
import type { RecordOf } from '../sync/kinds';
import { localInstant } from './localInstant';
import type { Reminder, ReminderKind } from './reminder';
import type { Task } from './tasks';
import { yearlyReminders } from './yearlyReminders';

export const SWITCH_FOR = {
  task: 'task_reminders',
  dose: 'dose_reminders',
  milestone: 'milestone_reminders',
  passing: 'memorial_anniversaries',
  birthday: 'memorial_anniversaries',
  remembered_date: 'memorial_anniversaries',
  nudge: 'daily_nudge',
} as const satisfies Record<ReminderKind, PreferenceName>;

export type ReminderSwitch = (typeof SWITCH_FOR)[ReminderKind];

export const REMINDER_SWITCHES = [...new Set(Object.values(SWITCH_FOR))];

export type ReminderSources = {
  pets: readonly Pet[];
  passings: readonly RecordOf<'passing'>[];
  tasks: readonly Task[];
  milestones: readonly RecordOf<'milestone'>[];
  doses: readonly Reminder[];
  switchedOn: readonly ReminderSwitch[];
  nudgeTime: string;
  isTodayLogged: boolean;
};

// iOS keeps the soonest 64 and drops the rest without a word.
export const MOST_REMINDERS = 60;

const YEARLY_DAYS_AHEAD = 2 * 365;
// Someone who has stopped opening the app stops being nudged.
const NUDGE_DAYS_AHEAD = 7;
const DAYS_SHOWN_IN_APP = 7;
const USUAL_NUDGE_TIME = '19:00';

export function nudgeTimeOf(saved: string | null | undefined): string {
  return clockTime().isValidSync(saved) ? saved : USUAL_NUDGE_TIME;
}

function taskReminders({ tasks }: ReminderSources): Reminder[] {
  return tasks
    .filter(({ remind, done, dueAt }) => remind && !done && dueAt)
    .map(({ id, dueAt, petId, title }) => ({
      id,
      at: dueAt!,
      kind: 'task',
      petId,
      subject: title,
    }));
}

function nudges({ pets, nudgeTime, isTodayLogged }: ReminderSources, days: DayRange): Reminder[] {
  const living = pets.filter(({ status }) => status === 'living');
  if (living.length === 0) return [];
  const petId = living.length === 1 ? living[0]!.id : null;
  return eachDay(days)
    .slice(isTodayLogged ? 1 : 0)
    .map((day) => ({ id: `nudge/${day}`, at: localInstant(day, nudgeTime), kind: 'nudge', petId }));
}

/** Drops what is switched off or silenced, and puts the rest in order of time. */
function wanted(
  reminders: Reminder[],
  { pets, passings, switchedOn }: ReminderSources,
): Reminder[] {
  const statuses = new Map(pets.map(({ id, status }) => [id, status]));
  // Undoing a passing brings back nothing that fell due before it was undone.
  const quietUntil = new Map(passings.map(({ petId, updatedAt }) => [petId, updatedAt]));

  function suitsItsPet({ kind, petId, at }: Reminder): boolean {
    if (!petId) return true;
    const status = SWITCH_FOR[kind] === 'memorial_anniversaries' ? 'remembered' : 'living';
    return statuses.get(petId) === status && at > (quietUntil.get(petId) ?? '');
  }

  return reminders
    .filter((reminder) => switchedOn.includes(SWITCH_FOR[reminder.kind]) && suitsItsPet(reminder))
    .sort((a, b) => compareText(a.at, b.at) || compareText(a.id, b.id));
}

/** Everything that a device should have scheduled, soonest first. */
export function comingReminders(sources: ReminderSources, now: number): Reminder[] {
  const today = localDay(new Date(now));
  const after = new Date(now).toISOString();
  const all = [
    ...taskReminders(sources),
    ...sources.doses,
    ...nudges(sources, { from: today, to: shiftDay(today, NUDGE_DAYS_AHEAD) }),
    ...yearlyReminders(sources, { from: today, to: shiftDay(today, YEARLY_DAYS_AHEAD) }),
  ];
  return wanted(
    all.filter(({ at }) => at > after),
    sources,
  ).slice(0, MOST_REMINDERS);
}

/** What has lately fallen due, newest first. An anniversary counts from the start of its day. */
export function dueReminders(sources: ReminderSources, now: number): Reminder[] {
  const today = localDay(new Date(now));
  const from = shiftDay(today, 1 - DAYS_SHOWN_IN_APP);
  const [first, last] = [localInstant(from, '00:00'), new Date(now).toISOString()];
  const timed = [...taskReminders(sources), ...nudges(sources, { from: today, to: today })];
  const all = [
    ...timed.filter(({ at }) => at >= first && at <= last),
    ...yearlyReminders(sources, { from, to: today }),
  ];
  return wanted(all, sources).reverse();
}
