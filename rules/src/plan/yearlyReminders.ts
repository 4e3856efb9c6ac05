import { localDay, shiftDay } from '../days';
import type { Day, DayRange } from '../days';
import type { Pet } from '../pets/pet';
import type { RecordOf } from '../sync/kinds';
import { anniversariesWithin } from './anniversaries';
import { localInstant } from './localInstant';
import type { Reminder } from './reminder';

type Milestone = RecordOf<'milestone'>;
type Sources = { pets: readonly Pet[]; milestones: readonly Milestone[] };
type YearlyDate = Pick<Reminder, 'id' | 'kind' | 'subject'> & { date: Day; notBefore: Day };

const MORNING = '09:00';

function livingDates(milestones: Milestone[]): YearlyDate[] {
  return milestones.map(({ id, title, date, createdAt }) => ({
    id,
    kind: 'milestone',
    subject: title,
    date,
    notBefore: localDay(new Date(createdAt)),
  }));
}

/** They share the pet's id, so that a day brings one reminder: the last listed here. */
function memorialDates(
  { id, birthDate }: Pet,
  passedOn: Day,
  milestones: Milestone[],
): YearlyDate[] {
  const dates = [
    ...(birthDate ? [{ kind: 'birthday', date: birthDate } as const] : []),
    ...milestones.map(
      ({ title, date }) => ({ kind: 'remembered_date', subject: title, date }) as const,
    ),
    { kind: 'passing', date: passedOn } as const,
  ];
  return dates.map((date) => ({ ...date, id, notBefore: shiftDay(passedOn, 1) }));
}

export function yearlyReminders({ pets, milestones }: Sources, days: DayRange): Reminder[] {
  const byId = new Map<string, Reminder>();
  for (const pet of pets) {
    const own = milestones.filter(
      ({ petId, yearlyReminder }) => yearlyReminder && petId === pet.id,
    );
    const dates = pet.passedOn ? memorialDates(pet, pet.passedOn, own) : livingDates(own);
    for (const { date, notBefore, ...reminder } of dates) {
      for (const day of anniversariesWithin(date, days).filter((each) => each >= notBefore)) {
        const id = `${reminder.id}/${day}`;
        byId.set(id, { ...reminder, id, at: localInstant(day, MORNING), petId: pet.id });
      }
    }
  }
  return [...byId.values()];
}
