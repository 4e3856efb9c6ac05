import { pathOf } from '@sunpatch/rules/sync/kinds';
import { randomUUID } from 'node:crypto';

import { scoresOf, stamp } from './callers';
import { buildSchedule } from './care';

export const RECORD_DAY = '2026-01-15';

const at = `${RECORD_DAY}T08:00:00.000Z`;

/** A valid request body for each kind of record that belongs to a pet. */
export const VALID_CONTENT = {
  pet: { name: 'Biscuit', species: 'Dog', conditions: [] },
  passing: { passedOn: RECORD_DAY },
  medicine: { name: 'Fluids', amount: 'As we were shown', schedule: buildSchedule(), earlier: [] },
  breathingLimit: { rate: 33 },
  assessment: { scores: scoresOf(8) },
  dose: { medicineId: randomUUID(), name: 'Ear drops', outcome: 'refused', at },
  weight: { value: 4.275, unit: 'kg', at },
  breathing: { rate: 27, at },
  symptom: { symptom: 'other', note: 'Hid under the bed', at },
  memory: { kind: 'text', caption: 'In the sun' },
  tribute: { body: 'Dear Biscuit' },
};

/** Sends a PUT for a new record of `kind`, and returns the response. */
export function putRecord(member, pet, kind, { day = RECORD_DAY, ...overrides } = {}) {
  const path = pathOf(kind, { petId: pet.id, day, id: randomUUID() });
  return member.put(path, { ...VALID_CONTENT[kind], updatedAt: stamp(), ...overrides });
}

export function deleteDose(member, dose) {
  return member.delete(`${pathOf('dose', dose)}?updatedAt=${stamp()}`);
}

export function removeCarer(caller, pet, carer) {
  return caller.delete(`/pets/${pet.id}/carers/${carer.id}`);
}

export function transferPet(caller, pet, newOwner) {
  return caller.put(`/pets/${pet.id}/owner`, { memberId: newOwner.id });
}
