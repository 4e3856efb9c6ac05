import { compareText, shiftDay } from '../days';
import type { Day, DayRange } from '../days';
import type { RecordOf } from '../sync/kinds';
import { isRunning, tidySchedule, timesOn } from './schedule';
import type { Schedule } from './schedule';

export type Medicine = RecordOf<'medicine'>;

export type MedicineMark = { day: Day; change: 'began' | 'ended'; name: string };

type Scheduled = Pick<Medicine, 'schedule' | 'earlier'>;

const NEVER = '9999-12-31';

const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);

function isSameSchedule(a: Schedule, b: Schedule): boolean {
  return JSON.stringify(tidySchedule(a)) === JSON.stringify(tidySchedule(b));
}

export function compareNames(a: { name: string }, b: { name: string }): number {
  return compareText(a.name.toLowerCase(), b.name.toLowerCase());
}

/** The schedule that ruled, or will rule, a day. */
export function scheduleOn({ schedule, earlier }: Scheduled, day: Day): Schedule {
  return earlier.find(({ until }) => day <= until) ?? schedule;
}

/** The medicines that have begun and not ended, by name. */
export function currentMedicines<Row extends Medicine>(medicines: readonly Row[], day: Day): Row[] {
  return medicines.filter((each) => isRunning(scheduleOn(each, day), day)).sort(compareNames);
}

/**
 * Puts a new schedule in force from a day, and leaves the days before it as they were. Only a last
 * day in the past reaches back, since it says that nothing was due after it.
 */
export function reschedule(medicine: Scheduled, wanted: Schedule, from: Day): Scheduled {
  const schedule = tidySchedule(wanted);
  if (isSameSchedule(medicine.schedule, wanted)) return { schedule, earlier: medicine.earlier };
  const until = earlierOf(shiftDay(from, -1), schedule.endsOn ?? NEVER);
  const last = { ...scheduleOn(medicine, until), until };
  const before = medicine.earlier.filter((each) => each.until < until);
  return { schedule, earlier: [...before, last] };
}

/** Whether a new schedule would ask again, at another time, for a dose already recorded that day. */
export function couldRepeatDose(
  medicine: Medicine,
  wanted: Schedule,
  day: Day,
  doses: readonly RecordOf<'dose'>[],
): boolean {
  const [before, after] = [timesOn(scheduleOn(medicine, day), day), timesOn(wanted, day)];
  const isLeftOut = ({ medicineId, dueTime, ...dose }: RecordOf<'dose'>): boolean =>
    medicineId === medicine.id && dose.day === day && !after.includes(dueTime ?? '');
  return (
    !isSameSchedule(medicine.schedule, wanted) &&
    after.some((time) => !before.includes(time)) &&
    doses.some(isLeftOut)
  );
}

/** The unbroken stretches in which a medicine was in use, oldest first. */
function stretchesOf({ schedule, earlier }: Scheduled): DayRange[] {
  const stretches: DayRange[] = [];
  let rulesFrom = '';
  for (const { startsOn, endsOn, until } of [...earlier, { ...schedule, until: NEVER }]) {
    const from = startsOn > rulesFrom ? startsOn : rulesFrom;
    const to = earlierOf(until, endsOn ?? NEVER);
    const last = stretches.at(-1);
    if (from <= to && last && shiftDay(last.to, 1) === from) last.to = to;
    else if (from <= to) stretches.push({ from, to });
    rulesFrom = shiftDay(until, 1);
  }
  return stretches;
}

/** The days in a range on which a medicine began or ended, oldest first. */
export function medicineMarks(medicines: readonly Medicine[], range: DayRange): MedicineMark[] {
  return medicines
    .flatMap(({ name, ...medicine }) =>
      stretchesOf(medicine).flatMap(({ from, to }): MedicineMark[] => [
        { day: from, change: 'began', name },
        { day: to, change: 'ended', name },
      ]),
    )
    .filter(({ day }) => day >= range.from && day <= range.to)
    .sort((a, b) => compareText(a.day, b.day) || compareNames(a, b));
}
