import { compareText, shiftDay } from '../days';
import { HOUR_MS } from '../durations';
import type { Reminder } from '../plan/reminder';
import { doseSlots } from './doses';
import type { CareLog } from './doses';
import { homeMoment, instantAtHome } from './homeClock';
import type { PetAtHome } from './homeClock';
import { MOST_DAYS_APART } from './schedule';

type RemindedPet = PetAtHome & { id: string; name: string; isOwn: boolean };

/** A carer's phone hears of a death only when it next syncs, so it never plans further than this. */
const CARER_HORIZON_MS = 48 * HOUR_MS;

const DAYS_AT_A_TIME = 14;

function remindersOf(
  pet: RemindedPet,
  care: Omit<CareLog, 'pet'>,
  now: number,
  most: number,
): Reminder[] {
  const medicines = care.medicines.filter(({ petId }) => petId === pet.id);
  if (pet.passedOn || medicines.length === 0) return [];
  const log = { pet, medicines, doses: care.doses.filter(({ petId }) => petId === pet.id) };
  const today = homeMoment(pet.timeZone, now).day;
  const lastDay = shiftDay(today, pet.isOwn ? MOST_DAYS_APART : 3);
  const horizon = pet.isOwn ? Infinity : now + CARER_HORIZON_MS;
  const namesAt = new Map<number, string[]>();

  // From yesterday, whose last dose a clock change at midnight can carry into today.
  let from = shiftDay(today, -1);
  for (; from <= lastDay && namesAt.size < most; from = shiftDay(from, DAYS_AT_A_TIME)) {
    for (const slot of doseSlots(log, { from, to: shiftDay(from, DAYS_AT_A_TIME - 1) })) {
      if (slot.records.length > 0 || slot.day > lastDay) continue;
      const at = instantAtHome(pet.timeZone, slot);
      if (at > now && at <= horizon) namesAt.set(at, [...(namesAt.get(at) ?? []), slot.name]);
    }
  }
  return [...namesAt].map(([time, names]) => ({
    id: `dose:${pet.id}:${time}`,
    at: new Date(time).toISOString(),
    petId: pet.id,
    kind: 'dose',
    subject: names.join(', '),
  }));
}

/** The soonest doses after `now` that nobody has recorded. Those of a pet that fall together share one. */
export function comingDoseReminders(
  { pets, ...care }: { pets: readonly RemindedPet[] } & Omit<CareLog, 'pet'>,
  now: number,
  most: number,
): Reminder[] {
  return pets
    .flatMap((pet) => remindersOf(pet, care, now, most))
    .sort((a, b) => compareText(a.at, b.at) || compareText(a.id, b.id))
    .slice(0, most);
}
