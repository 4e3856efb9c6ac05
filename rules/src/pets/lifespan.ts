import { differenceInMonths } from 'date-fns/differenceInMonths';

import { noonOf } from '../days';
import type { Day } from '../days';
import { Refusal } from '../refusals';

export type Lifespan = { birthDate?: Day | null; passedOn?: Day | null };

export type PetAge = { unit: 'years' | 'months'; count: number };

/** Age stops on the day of death. */
export function ageOf({ birthDate, passedOn }: Lifespan, today: Day): PetAge | null {
  if (!birthDate) return null;
  const months = Math.max(0, differenceInMonths(noonOf(passedOn ?? today), noonOf(birthDate)));
  return months < 12
    ? { unit: 'months', count: months }
    : { unit: 'years', count: Math.floor(months / 12) };
}

export function assertBirthDate({ birthDate, passedOn }: Lifespan, today: Day): void {
  if (!birthDate) return;
  if (birthDate > today) throw Refusal.ofField('birthDate', 'A birth date can’t be in the future.');
  if (passedOn && birthDate > passedOn) {
    throw Refusal.ofField('birthDate', 'A birth date can’t be after the day they passed away.');
  }
}

export function assertPassingDate({ birthDate, passedOn }: Lifespan, today: Day): void {
  if (!passedOn) return;
  if (passedOn > today) throw Refusal.ofField('passedOn', 'That date can’t be in the future.');
  if (birthDate && passedOn < birthDate) {
    throw Refusal.ofField('passedOn', 'That date can’t be before their birth date.');
  }
}
