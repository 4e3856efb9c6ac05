import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { startBackend } from '../support/backend';
import { pullRecords } from '../support/callers';
import { addDose, createCircleFixture } from '../support/care';
import { transferPet } from '../support/circle';
import { uploadPhoto } from '../support/photos';
import { putRecord, SAMPLE_DAY } from '../support/sampleRecords';

const backend = await startBackend();
afterAll(backend.stop);

const CARER_WRITABLE_KINDS = ['assessment', 'dose', 'weight', 'breathing', 'symptom', 'memory'];
const OWNER_ONLY_KINDS = ['pet', 'passing', 'medicine', 'breathingLimit'];

async function pullCircleMember(viewer, member) {
  const circleMembers = await pullRecords(viewer, 'circleMember');
  return circleMembers.find(({ memberId }) => memberId === member.id);
}

describe('a carer', () => {
  let owner, carer, pet;
  beforeAll(async () => {
    ({ owner, carer, pet } = await createCircleFixture(backend));
  });

  test.each(CARER_WRITABLE_KINDS)('writes kind %s under their own authorId', async (kind) => {
    await putRecord(carer, pet, kind);
    expect(await pullRecords(owner, kind)).toMatchObject([{ authorId: carer.id }]);
  });

  test.each(OWNER_ONLY_KINDS)('gets 403 for a write of kind %s', async (kind) => {
    expect((await putRecord(carer, pet, kind)).status).toBe(403);
  });

  test('does not receive the owner’s email address', async () => {
    const { body } = await carer.post('/sync', {});
    expect(JSON.stringify(body)).not.toContain(owner.email);
  });
});

describe('private records of a shared pet', () => {
  let members;
  beforeAll(async () => {
    const { owner, carer, pet } = await createCircleFixture(backend);
    const task = { title: 'Call the vet', petId: pet.id, remind: false, done: false };
    members = [owner, carer];
    for (const member of members) {
      await putRecord(member, pet, 'tribute');
      await member.write(`/pets/${pet.id}/checklist/item`, { done: true });
      await member.write(`/tasks/${randomUUID()}`, task);
      await member.write('/pins/resource/article', {});
    }
  });

  test.each(['tribute', 'checklistProgress', 'task', 'pin'])(
    'each member pulls only their own %s',
    async (kind) => {
      for (const member of members) {
        expect(await pullRecords(member, kind)).toMatchObject([{ authorId: member.id }]);
      }
    },
  );
});

describe('a circleMember record', () => {
  test('follows a change of displayName', async () => {
    const { owner, carer } = await createCircleFixture(backend);
    await carer.patch('/me', { displayName: 'Alexandra' });
    expect(await pullCircleMember(owner, carer)).toMatchObject({ name: 'Alexandra' });
  });

  test('has a null name once a moderator hides the profile', async () => {
    const { owner, carer } = await createCircleFixture(backend);
    const moderator = await backend.member({ is_moderator: true });
    const target = { targetType: 'profile', targetId: carer.id };
    const report = await owner.post('/reports', { ...target, reason: 'Rude name' });
    await moderator.post(`/moderation/reports/${report.body.id}/hide`);
    expect(await pullCircleMember(owner, carer)).toMatchObject({ name: null });
  });

  test('is deleted with the carer’s account', async () => {
    const { owner, carer } = await createCircleFixture(backend);
    const { streams } = (await owner.post('/sync', {})).body;
    await carer.delete('/me');
    expect((await owner.post('/sync', { streams })).body.changes).toMatchObject([
      { kind: 'circleMember', record: { name: null, deletedAt: expect.any(String) } },
    ]);
  });
});

test('a dose outlives its author’s account, with a null authorId', async () => {
  const { owner, carer, medicine } = await createCircleFixture(backend);
  await addDose(carer, medicine, SAMPLE_DAY, '08:00');
  await carer.delete('/me');
  expect(await pullRecords(owner, 'dose')).toMatchObject([{ outcome: 'given', authorId: null }]);
});

describe('an ownership transfer', () => {
  test('swaps the roles of the owner and the carer', async () => {
    const { owner, carer, pet } = await createCircleFixture(backend);
    await transferPet(owner, pet, carer);
    expect(await pullCircleMember(owner, carer)).toMatchObject({ role: 'owner' });
    expect(await pullCircleMember(owner, owner)).toMatchObject({ role: 'carer' });
  });

  test('moves the permission to edit the pet', async () => {
    const { owner, carer, pet } = await createCircleFixture(backend);
    await transferPet(owner, pet, carer);
    expect((await putRecord(carer, pet, 'pet')).status).toBe(200);
    expect((await putRecord(owner, pet, 'pet')).status).toBe(403);
  });

  test('is idempotent', async () => {
    const { owner, carer, pet } = await createCircleFixture(backend);
    await transferPet(owner, pet, carer);
    expect((await transferPet(owner, pet, carer)).body.ownerId).toBe(carer.id);
  });

  test('requested by a carer returns 403', async () => {
    const { carer, pet } = await createCircleFixture(backend);
    expect((await transferPet(carer, pet, carer)).status).toBe(403);
  });

  test('to a member outside the circle returns 404', async () => {
    const { owner, pet } = await createCircleFixture(backend);
    expect((await transferPet(owner, pet, await backend.member())).status).toBe(404);
  });

  test('preserves the pet’s records when the previous owner’s account is deleted', async () => {
    const { owner, carer, pet, medicine } = await createCircleFixture(backend);
    await transferPet(owner, pet, carer);
    await owner.delete('/me');
    expect(await pullRecords(carer, 'medicine')).toMatchObject([{ id: medicine.id }]);
  });

  test('preserves the pet’s photo when the previous owner’s account is deleted', async () => {
    const { owner, carer, pet } = await createCircleFixture(backend);
    const photoKey = await uploadPhoto(owner);
    await putRecord(owner, pet, 'pet', { photoKey });
    await transferPet(owner, pet, carer);
    await owner.delete('/me');
    expect((await carer.get(`/media/${photoKey}`)).status).toBe(200);
  });
});

describe('a check-in', () => {
  let owner, carer;
  beforeAll(async () => {
    ({ owner, carer } = await createCircleFixture(backend));
    await carer.post('/check-ins');
  });

  test('is listed for the other members of the circle', async () => {
    expect((await owner.get('/check-ins')).body.items).toEqual([
      { memberId: carer.id, syncedAt: expect.stringMatching(/Z$/) },
    ]);
  });

  test('is not listed for a member outside the circle', async () => {
    const outsider = await backend.member();
    expect((await outsider.get('/check-ins')).body.items).toEqual([]);
  });

  test('emits no change event, so two devices cannot trigger each other’s syncs', async () => {
    const onChange = vi.fn();
    backend.parts.events.once('streamChanged', onChange).once('memberChanged', onChange);
    await carer.post('/check-ins');
    expect(onChange).not.toHaveBeenCalled();
  });
});
