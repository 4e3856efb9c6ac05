import { SCORE_ITEMS } from '@sunpatch/rules/assessments/scoring';
import { eachDay, lastDays, localDay, shiftDay } from '@sunpatch/rules/days';
import type { DayRange } from '@sunpatch/rules/days';
import { hash } from 'node:crypto';

import type { Actor, Cast } from './cast';

const NOTES = [
  'Ate half of breakfast by hand, then slept by the window.',
  'A bright morning. Came to the door to meet me.',
  'Stiff getting up, easier after a rest in the sun.',
  'Drank more than usual. Up twice in the night.',
  'Turned away from dinner, but took it warmed.',
];

/** Scores that drift from `first` to `last`, with the same wobble and gaps on every start. */
async function logDays(
  owner: Actor,
  petId: string,
  range: DayRange,
  [first, last]: [number, number],
): Promise<void> {
  const days = eachDay(range);
  for (const [index, day] of days.entries()) {
    const dice = hash('md5', day, 'buffer');
    if (dice[15]! % 8 === 0) continue;
    const level = first + ((last - first) * index) / days.length + (dice[14]! / 255 - 0.5) * 2;
    const scores = SCORE_ITEMS.map((item, at) => [
      item,
      Math.max(0, Math.min(10, Math.round(level + (dice[at]! % 3) - 1))),
    ]);
    await owner.write(`/pets/${petId}/assessments/${day}`, {
      scores: Object.fromEntries(scores),
      note: NOTES[dice[13]! % 12],
    });
  }
}

export async function seedPets({ sam, marta, tom }: Cast): Promise<void> {
  const daysAgo = (days: number): string => shiftDay(localDay(), -days);
  const [biscuit, juniper, olive, bruno] = [
    sam.idFor('biscuit'),
    sam.idFor('juniper'),
    marta.idFor('olive'),
    tom.idFor('bruno'),
  ];

  await sam.write(`/pets/${biscuit}`, {
    name: 'Biscuit',
    species: 'Dog',
    breed: 'Beagle',
    birthDate: '2012-06-02',
    conditions: ['kidney_disease', 'arthritis'],
  });
  await logDays(sam, biscuit, lastDays(75, daysAgo(1)), [8.4, 6]);

  await sam.write(`/pets/${juniper}`, {
    name: 'Juniper',
    species: 'Cat',
    birthDate: '2009-04-12',
    conditions: ['heart_disease'],
  });
  await logDays(sam, juniper, lastDays(30, daysAgo(41)), [7, 3.5]);
  await sam.write(`/pets/${juniper}/passing`, { passedOn: daysAgo(40) });

  await marta.write(`/pets/${olive}`, {
    name: 'Olive',
    species: 'Cat',
    birthDate: '2008-09-20',
    conditions: ['kidney_disease'],
  });
  await logDays(marta, olive, lastDays(14, daysAgo(1)), [6, 7.5]);

  await tom.write(`/pets/${bruno}`, {
    name: 'Bruno',
    species: 'Dog',
    breed: 'Labrador',
    birthDate: '2013-03-08',
    conditions: ['cancer'],
  });
  await tom.write(`/pets/${bruno}/passing`, { passedOn: daysAgo(9) });
}
