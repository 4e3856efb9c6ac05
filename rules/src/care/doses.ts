import { compareText, eachDay, shiftDay } from '../days';
import type { Day, DayRange } from '../days';
import { HOUR_MS } from '../durations';
import type { RecordOf } from '../sync/kinds';
import { homeMoment, instantAtHome } from './homeClock';
import type { PetAtHome } from './homeClock';
import type { DoseOutcome } from './kinds';
import { compareNames, scheduleOn } from './medicines';
import type { Medicine } from './medicines';
import { timesOn } from './schedule';

export type Dose = RecordOf<'dose'>;

/** One pet's medicines and doses. */
export type CareLog<Row extends Dose = Dose> = {
  pet: PetAtHome;
  medicines: readonly Medicine[];
  doses: readonly Row[];
};

/** A time at which a dose is due, with whatever was recorded for it, oldest first. */
export type DoseSlot<Row extends Dose = Dose> = Pick<Dose, 'medicineId' | 'name' | 'amount'> & {
  key: string;
  day: Day;
  time: string;
  records: Row[];
};

/** `missed` was due and has no record. `given` counts every dose, as needed or doubled too. */
export type DoseTally = Record<'due' | 'missed' | DoseOutcome, number>;

const GRACE_MS = HOUR_MS;
const EVENING = '17:00';
const SMALL_HOURS_END = '05:00';

export const compareEntries = (a: { at: string; id: string }, b: typeof a): number =>
  compareText(a.at, b.at) || compareText(a.id, b.id);

function slotKey(medicineId: string, day: Day, time: string): string {
  return `${day}T${time}/${medicineId}`;
}

/**
 * Every dose due in a range, in order. Nothing is due before a medicine was added, or from the day
 * the pet died. A recorded dose keeps its place whatever has become of its schedule.
 */
export function doseSlots<Row extends Dose>(
  { pet, medicines, doses }: CareLog<Row>,
  range: DayRange,
): DoseSlot<Row>[] {
  const slots = new Map<string, DoseSlot<Row>>();
  function slotFor(medicineId: string, of: Dose | Medicine, day: Day, time: string): DoseSlot<Row> {
    const key = slotKey(medicineId, day, time);
    const { name, amount } = of;
    if (!slots.has(key)) slots.set(key, { key, medicineId, name, amount, day, time, records: [] });
    return slots.get(key)!;
  }

  const recorded = doses.filter(({ day }) => day >= range.from && day <= range.to);
  for (const dose of recorded.sort(compareEntries)) {
    if (dose.dueTime) slotFor(dose.medicineId, dose, dose.day, dose.dueTime).records.push(dose);
  }
  const days = eachDay(range).filter((day) => !pet.passedOn || day < pet.passedOn);
  for (const medicine of medicines) {
    const addedOn = homeMoment(pet.timeZone, medicine.createdAt).day;
    for (const day of days.filter((each) => each >= addedOn)) {
      for (const time of timesOn(scheduleOn(medicine, day), day)) {
        slotFor(medicine.id, medicine, day, time);
      }
    }
  }
  return [...slots.values()].sort(
    (a, b) => compareText(a.day + a.time, b.day + b.time) || compareNames(a, b),
  );
}

export type SlotTiming = 'later' | 'due' | 'lapsed';

/**
 * `slot` is `lapsed` once its medicine's next entry in the sorted `slots` is nearer to `now`, so
 * that two doses of one medicine are never `due` together.
 */
export function getSlotTiming(
  pet: PetAtHome,
  slot: DoseSlot,
  slots: readonly DoseSlot[],
  now: number,
): SlotTiming {
  const dueAt = instantAtHome(pet.timeZone, slot);
  if (now < dueAt) return 'later';
  const nextSlot = slots.find(
    ({ medicineId, key }) => medicineId === slot.medicineId && key > slot.key,
  );
  if (!nextSlot) return 'due';
  return instantAtHome(pet.timeZone, nextSlot) - now < now - dueAt ? 'lapsed' : 'due';
}

/** When a dose was given, from the time alone. An evening dose in the small hours was a late one. */
export function doseInstant(
  pet: PetAtHome,
  { day, dueTime }: { day: Day; dueTime?: string | null },
  time: string,
): number {
  const isAfterMidnight = (dueTime ?? '') >= EVENING && time < SMALL_HOURS_END;
  return instantAtHome(pet.timeZone, { day: shiftDay(day, isAfterMidnight ? 1 : 0), time });
}

/** If anyone gave the dose, it was given, whatever else was recorded. */
function outcomeOf({ records }: DoseSlot): DoseOutcome | undefined {
  return records.some(({ outcome }) => outcome === 'given') ? 'given' : records.at(-1)?.outcome;
}

/** What became of one medicine's doses in a range. A dose is missed an hour after its time. */
export function tallyDoses(
  { pet, doses }: Omit<CareLog, 'medicines'>,
  medicine: Medicine,
  range: DayRange,
  now: number,
): DoseTally {
  const own = doses.filter(
    ({ medicineId, day }) => medicineId === medicine.id && day >= range.from && day <= range.to,
  );
  const given = own.filter(({ outcome }) => outcome === 'given').length;
  const tally = { due: 0, given, skipped: 0, refused: 0, missed: 0 };
  const added = homeMoment(pet.timeZone, medicine.createdAt);
  const overdue = homeMoment(pet.timeZone, now - GRACE_MS);

  for (const slot of doseSlots({ pet, medicines: [medicine], doses: own }, range)) {
    const dueAt = slot.day + slot.time;
    const isMissed = dueAt >= added.day + added.time && dueAt <= overdue.day + overdue.time;
    const outcome = outcomeOf(slot) ?? (isMissed ? 'missed' : null);
    if (outcome) tally.due += 1;
    if (outcome && outcome !== 'given') tally[outcome] += 1;
  }
  return tally;
}
