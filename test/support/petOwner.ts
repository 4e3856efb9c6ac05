import { randomUUID } from 'node:crypto';

import { scoresOf } from './callers';
import { addMedicine } from './care';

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
      addMedicine(member, pet, { times: ['08:00'], ...schedule }, { name, amount }),
  };
}
