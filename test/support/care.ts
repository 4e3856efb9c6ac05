import { homeMoment } from '@sunpatch/rules/care/homeClock';
import { pathOf } from '@sunpatch/rules/sync/kinds';
import { randomUUID } from 'node:crypto';

import { stamp } from './callers';
import { addCarer } from './circle';

// No dose is due before a medicine's creation time, so it predates every test date.
const MEDICINE_CREATED_AT = '2020-01-01T00:00:00.000Z';

export const buildSchedule = (overrides = {}) => ({
  repeat: 'daily',
  times: ['08:00', '20:00'],
  weekdays: [],
  everyDays: null,
  startsOn: '2020-01-01',
  endsOn: null,
  stopped: false,
  ...overrides,
});

export const buildMedicine = (scheduleOverrides = {}, overrides = {}) => ({
  petId: 'pet',
  id: randomUUID(),
  name: 'Tablet',
  amount: 'As on the label',
  schedule: buildSchedule(scheduleOverrides),
  earlier: [],
  createdAt: MEDICINE_CREATED_AT,
  ...overrides,
});

/** `dueTime` is null for an as-needed dose. */
export const buildDose = (medicine, day, dueTime, overrides = {}) => ({
  petId: medicine.petId,
  day,
  id: randomUUID(),
  medicineId: medicine.id,
  name: medicine.name,
  amount: medicine.amount,
  dueTime,
  outcome: 'given',
  at: `${day}T${dueTime ?? '12:00'}:00.000Z`,
  ...overrides,
});

export function addMedicine(owner, pet, scheduleOverrides, overrides) {
  const { id, petId, createdAt, ...content } = buildMedicine(scheduleOverrides, overrides);
  return owner.write(`/pets/${pet.id}/medicines/${id}`, { ...content, updatedAt: createdAt });
}

export function addDose(member, medicine, day, dueTime, overrides) {
  const { petId, id, day: _day, ...content } = buildDose(medicine, day, dueTime, overrides);
  return member.write(`/pets/${petId}/doses/${day}/${id}`, content);
}

export function deleteDose(member, dose) {
  return member.delete(`${pathOf('dose', dose)}?updatedAt=${stamp()}`);
}

/** Returns a time zone whose current hour is 12, so that 08:00 is past and 20:00 is future. */
export function getMiddayTimeZone() {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** Creates Sam and Biscuit. `browserOptions` puts a browser in the pet's time zone. */
export async function createPetFixture(backend) {
  const owner = await backend.member();
  const timeZone = getMiddayTimeZone();
  const pet = await owner.addPet({ timeZone });
  const today = homeMoment(timeZone, Date.now()).day;
  return { owner, pet, today, browserOptions: { timezoneId: timeZone } };
}

/** Extends `createPetFixture` with a tablet that is due at 08:00 and 20:00. */
export async function createMedicineFixture(backend) {
  const fixture = await createPetFixture(backend);
  return { ...fixture, medicine: await addMedicine(fixture.owner, fixture.pet) };
}

/** Extends `createMedicineFixture` with a carer, Alex. */
export async function createCircleFixture(backend) {
  const fixture = await createMedicineFixture(backend);
  return { ...fixture, carer: await addCarer(backend, fixture.owner, fixture.pet) };
}
