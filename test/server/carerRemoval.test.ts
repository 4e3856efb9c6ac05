import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { pullRecords } from '../support/callers';
import { addDose, createCircleFixture, deleteDose } from '../support/care';
import { addCarer, removeCarer, transferPet } from '../support/circle';
import { uploadPhoto } from '../support/photos';
import { putRecord, SAMPLE_DAY } from '../support/sampleRecords';

const backend = await startBackend();
afterAll(backend.stop);

const PET_RECORD_KINDS = [
  'pet',
  'passing',
  'medicine',
  'breathingLimit',
  'assessment',
  'dose',
  'weight',
  'breathing',
  'symptom',
  'memory',
  'tribute',
];

describe.each(['owner', 'carer'])('after a removal requested by the %s', (callerRole) => {
  let owner, carer, pet, caller, dose, petPhotoKey, memoryPhotoKey, streams;

  beforeAll(async () => {
    const fixture = await createCircleFixture(backend);
    ({ owner, carer, pet } = fixture);
    caller = fixture[callerRole];
    petPhotoKey = await uploadPhoto(owner);
    memoryPhotoKey = await uploadPhoto(carer);
    await putRecord(owner, pet, 'pet', { photoKey: petPhotoKey });
    await putRecord(carer, pet, 'memory', { kind: 'photo', photoKey: memoryPhotoKey });
    dose = await addDose(carer, fixture.medicine, SAMPLE_DAY, '08:00');
    await owner.post('/check-ins');
    ({ streams } = (await carer.post('/sync', {})).body);
    await removeCarer(caller, pet, carer);
  });

  test('repeating the request returns 204', async () => {
    expect((await removeCarer(caller, pet, carer)).status).toBe(204);
  });

  test.each(PET_RECORD_KINDS)('the carer gets 404 for a write of kind %s', async (kind) => {
    expect((await putRecord(carer, pet, kind)).status).toBe(404);
  });

  test.each([
    ['the assessments', () => carer.get(`/pets/${pet.id}/assessments`)],
    ['the pet’s photo', () => carer.get(`/media/${petPhotoKey}`)],
    ['a thumbnail that they uploaded', () => carer.get(`/media/${memoryPhotoKey}?size=thumb`)],
    ['creating an invite', () => carer.post(`/pets/${pet.id}/invites`)],
    ['an ownership transfer', () => transferPet(carer, pet, carer)],
    ['deleting their dose', () => deleteDose(carer, dose)],
    ['deleting the pet', () => carer.delete(`/pets/${pet.id}`)],
  ])('the carer gets 404 for %s', async (_description, sendRequest) => {
    expect((await sendRequest()).status).toBe(404);
  });

  test.each(['/pets', '/check-ins'])('the carer’s GET %s is empty', async (path) => {
    expect((await carer.get(path)).body.items).toEqual([]);
  });

  test('the carer’s next pull reports the pet’s stream as ended', async () => {
    const { body } = await carer.post('/sync', { streams });
    expect(body).toMatchObject({ ended: [pet.id], changes: [] });
  });

  test('the owner keeps the carer’s dose', async () => {
    expect(await pullRecords(owner, 'dose')).toMatchObject([{ authorId: carer.id }]);
  });

  test('the owner keeps the carer’s photo', async () => {
    expect((await owner.get(`/media/${memoryPhotoKey}`)).status).toBe(200);
  });

  test('the carer’s name stays listed with role former', async () => {
    expect(await pullRecords(owner, 'circleMember')).toContainEqual(
      expect.objectContaining({ name: 'Alex', role: 'former' }),
    );
  });
});

describe('a removal request', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createCircleFixture(backend);
    fixture.otherCarer = await addCarer(backend, fixture.owner, fixture.pet, 'Noor');
    fixture.outsider = await backend.member();
  });

  test.each([
    ['carer', 'otherCarer', 403],
    ['carer', 'owner', 403],
    ['outsider', 'carer', 404],
    ['owner', 'owner', 409],
  ])('with caller %s and target %s returns %i', async (caller, target, expectedStatus) => {
    const { status } = await removeCarer(fixture[caller], fixture.pet, fixture[target]);
    expect(status).toBe(expectedStatus);
  });

  test('by a suspended owner succeeds', async () => {
    const { owner, pet, carer } = await createCircleFixture(backend);
    await backend.sql('update profiles set suspended = true where id = $1', [owner.id]);
    expect((await removeCarer(owner, pet, carer)).status).toBe(204);
  });
});
