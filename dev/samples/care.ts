import { homeMoment, instantAtHome } from '@sunpatch/rules/care/homeClock';
import { timesOn } from '@sunpatch/rules/care/schedule';
import type { Schedule } from '@sunpatch/rules/care/schedule';
import type { NewInvite } from '@sunpatch/rules/circle/invites';
import { daysBetween, eachDay, lastDays, shiftDay } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { MINUTE_MS } from '@sunpatch/rules/durations';
import type { Paged } from '@sunpatch/rules/paging';
import type { Pet } from '@sunpatch/rules/pets/pet';
import { findPlace } from '@sunpatch/server/access/circles';
import type { ServerParts } from '@sunpatch/server/parts';
import { hash } from 'node:crypto';

import type { Actor, Cast } from './cast';

type Scene = Cast & { pet: Pet; today: Day };
type Entry = { by: Actor; list: string; day: Day; time: string; name?: string };

const diceOf = (text: string): Buffer => hash('md5', text, 'buffer');

/** Records something a few minutes after its time, unless that is still to come. */
async function record({ sam, pet }: Scene, entry: Entry, content: object): Promise<void> {
  const { by, list, day, time, name } = entry;
  const id = sam.idFor(`${list} ${name} ${day} ${time}`);
  const at = instantAtHome(pet.timeZone, entry) + (diceOf(id)[0]! % 14) * MINUTE_MS;
  if (at > Date.now()) return;
  await by.write(`/pets/${pet.id}/${list}/${day}/${id}`, { ...content, at: new Date(at) });
}

async function seedMedicines(scene: Scene): Promise<void> {
  const { sam, alex, pet, today } = scene;
  const daysAgo = (days: number): Day => shiftDay(today, -days);
  const daily: Schedule = {
    repeat: 'daily',
    times: ['08:00'],
    weekdays: [],
    everyDays: null,
    startsOn: daysAgo(24),
    endsOn: null,
    stopped: false,
  };
  const medicines: [string, string, Partial<Schedule>][] = [
    ['Kidney tablet', 'As on the label, with food', { times: ['08:00', '21:00'] }],
    ['Joint supplement', 'As on the label', { startsOn: daysAgo(12) }],
    ['Fluids', 'As our vet showed us', { repeat: 'interval', everyDays: 2, times: ['21:00'] }],
    ['Nausea tablet', 'As on the label', { repeat: 'as_needed', times: [] }],
    ['Ear drops', 'As on the label', { startsOn: daysAgo(20), endsOn: daysAgo(15) }],
  ];

  for (const [name, amount, differences] of medicines) {
    const medicineId = sam.idFor(name);
    const schedule = { ...daily, ...differences };
    await sam.write(`/pets/${pet.id}/medicines/${medicineId}`, {
      name,
      amount,
      schedule,
      earlier: [],
    });

    for (const day of eachDay({ from: schedule.startsOn, to: today })) {
      const wasNeeded = schedule.repeat === 'as_needed' && day === daysAgo(2);
      for (const dueTime of wasNeeded ? [null] : timesOn(schedule, day)) {
        const time = dueTime ?? '14:20';
        const isRefused = day < today && diceOf(name + day + time)[0]! % 16 === 0;
        const outcome = isRefused ? 'refused' : 'given';
        const by = time > '12:00' || name === 'Joint supplement' ? alex : sam;
        const dose = { medicineId, name, amount, dueTime, outcome };
        await record(scene, { by, list: 'doses', day, time, name }, dose);
      }
    }
  }
}

async function seedMeasures(scene: Scene): Promise<void> {
  const { sam, alex, pet, today } = scene;
  await sam.write(`/pets/${pet.id}/breathing-limit`, { rate: 30 });

  for (const day of eachDay(lastDays(72, shiftDay(today, -1)))) {
    const [age, wobble] = [daysBetween(day, today), diceOf(day)[0]!];
    if (age % 7 === 2) {
      const value = Math.round(112 + age / 9 + (wobble % 2)) / 10;
      await record(scene, { by: sam, list: 'weights', day, time: '09:30' }, { value, unit: 'kg' });
    }
    if (age % 3 === 1 && age < 40) {
      const rate = age === 10 ? 32 : 18 + 2 * (wobble % 4);
      await record(scene, { by: alex, list: 'breathing', day, time: '22:15' }, { rate });
    }
  }

  for (const [by, age, time, symptom, note] of [
    [alex, 2, '13:50', 'vomiting', 'Once, after lunch. Settled within the hour.'],
    [sam, 5, '03:10', 'restlessness', 'Paced the hall, then went back to bed.'],
    [sam, 9, '17:30', 'limping', null],
    [sam, 16, '10:00', 'other', 'Stood at the wrong side of the door for a while.'],
  ] as const) {
    await record(
      scene,
      { by, list: 'symptoms', day: shiftDay(today, -age), time },
      { symptom, note },
    );
  }
}

export async function seedCare(cast: Cast, { db }: ServerParts): Promise<void> {
  const { sam, alex } = cast;
  const pets = await sam.call<Paged<Pet>>('GET', '/pets');
  const pet = pets?.items.find(({ id }) => id === sam.idFor('biscuit'));
  // Once only: a later sample dose could double one that was recorded in the app.
  if (!pet || (await findPlace(db, alex.id, pet.id))) return;

  const invite = await sam.call<NewInvite>('POST', `/pets/${pet.id}/invites`);
  await alex.call('POST', '/invites/accept', { code: invite?.code });
  const scene = { ...cast, pet, today: homeMoment(pet.timeZone, Date.now()).day };
  await seedMedicines(scene);
  await seedMeasures(scene);
  for (const member of [sam, alex]) await member.call('POST', '/check-ins');
}
