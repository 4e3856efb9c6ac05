import { randomUUID } from 'node:crypto';

import { scoresOf } from './callers';

const DAILY_SCHEDULE = {
  repeat: 'daily',
  times: ['08:00'],
  weekdays: [],
  everyDays: null,
  endsOn: null,
  stopped: false,
};

// No dose is due before a medicine's creation time, so it predates every test date.
const MEDICINE_CREATED_AT = '2020-01-01T00:00:00.000Z';

/** Creates a member with one pet, and returns helpers that write the pet's records through the API. */
export async function createPetOwner(backend, petFields) {
  const member = await backend.member();
  const pet = await member.addPet(petFields);
  const putRecord = (path, content) => member.write(`/pets/${pet.id}/${path}`, content);
  const addRecord = (collection, content) => putRecord(`${collection}/${randomUUID()}`, content);

  return {
    member,
    pet,
    putRecord,
    addRecord,
    /** Sets every item to `score`, except those in `scoreOverrides`. */
    addAssessment: (day, score, { note, ...scoreOverrides } = {}) =>
      member.logDay(pet, day, scoresOf(score, scoreOverrides), note),
    addMedicine: ({ name, amount = null, ...schedule }) =>
      addRecord('medicines', {
        name,
        amount,
        earlier: [],
        schedule: { ...DAILY_SCHEDULE, ...schedule },
        updatedAt: MEDICINE_CREATED_AT,
      }),
  };
}
