import { sweepPhotos } from '@sunpatch/server/features/photos/remove';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startBackend } from '../support/backend';
import { callerFor, requireSuccess, scoresOf } from '../support/callers';
import { sharePet } from '../support/circle';
import { createFullAccount } from '../support/fullAccount';
import { uploadPhoto } from '../support/photos';
import { connectSocket } from '../support/sockets';
import { searchStoredData } from '../support/storedData';
import { startTcpProxy } from '../support/tcpProxy';

let backend;

beforeAll(async () => {
  backend = await startBackend();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => backend.stop());

test('an invalid eraseWords value returns 400 and deletes nothing', async () => {
  const member = await backend.member();
  expect((await member.delete('/me?eraseWords=yes')).status).toBe(400);
  expect((await member.get('/me')).status).toBe(200);
});

test('a suspended member can delete their account', async () => {
  const member = await backend.member({ suspended: true });
  expect((await member.delete('/me')).status).toBe(204);
});

describe('sessions', () => {
  test('the tokens of other devices are revoked', async () => {
    const member = await backend.member();
    const otherDevice = await backend.signIn(member.email);
    await requireSuccess(member.delete('/me'));
    expect((await otherDevice.get('/me')).status).toBe(401);
  });

  test('a socket on another instance is disconnected', async () => {
    const member = await backend.member();
    const socket = await connectSocket((await backend.addInstance()).url, member);
    await requireSuccess(member.delete('/me'));
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('POST /auth/deleted is true for a deleted account’s token', async () => {
    const member = await backend.member();
    await requireSuccess(member.delete('/me'));
    const { body } = await backend.visitor.post('/auth/deleted', { token: member.token });
    expect(body).toEqual({ deleted: true });
  });

  test('POST /auth/deleted is false for a signed-out token', async () => {
    const member = await backend.member();
    await requireSuccess(member.post('/auth/sign-out'));
    const { body } = await backend.visitor.post('/auth/deleted', { token: member.token });
    expect(body).toEqual({ deleted: false });
  });

  test('signing in with the same email creates a new account', async () => {
    const member = await backend.member();
    await requireSuccess(member.delete('/me'));
    expect((await backend.signIn(member.email)).id).not.toBe(member.id);
  });
});

describe('shared pets', () => {
  test('a carer’s next sync reports the pet’s stream as ended', async () => {
    const [owner, carer] = [await backend.member(), await backend.member()];
    const pet = await owner.addPet();
    await sharePet(owner, pet, carer);

    await requireSuccess(owner.delete('/me'));

    const { body } = await carer.post('/sync', { streams: [{ id: pet.id, rev: 1 }] });
    expect(body.ended).toEqual([pet.id]);
  });

  test('a pet transferred to a carer keeps the photo that the deleted member uploaded', async () => {
    const [owner, carer] = [await backend.member(), await backend.member()];
    const photoKey = await uploadPhoto(owner);
    const pet = await owner.addPet({ photoKey });
    await sharePet(owner, pet, carer);
    await requireSuccess(owner.put(`/pets/${pet.id}/owner`, { memberId: carer.id }));

    await requireSuccess(owner.delete('/me'));

    expect((await carer.get('/pets')).body.items).toMatchObject([{ id: pet.id, photoKey }]);
    expect((await carer.get(`/media/${photoKey}`)).status).toBe(200);
  });
});

describe('failures and concurrency', () => {
  test('a database connection lost mid-transaction leaves every row and file', async () => {
    const { member, privateValues } = await createFullAccount(backend);
    const expectedMatches = await searchStoredData(backend, privateValues);
    const databaseProxy = await startTcpProxy(backend.environment.DATABASE_URL);
    const instance = await backend.addInstance({ DATABASE_URL: databaseProxy.url });
    onTestFinished(() => instance.stop().finally(() => databaseProxy.stop()));
    databaseProxy.cutAt('delete from "profiles"');

    const { status } = await callerFor(instance.url, member.token).delete('/me');
    await sweepPhotos.run(backend.parts);

    expect(status).toBe(503);
    expect(await searchStoredData(backend, privateValues)).toEqual(expectedMatches);
  });

  async function deleteWhileStorageFails() {
    const member = await backend.member();
    const photoKey = await uploadPhoto(member);
    await member.addPet({ photoKey });
    const deleteFile = vi.spyOn(backend.parts.media, 'delete');
    deleteFile.mockRejectedValue(new Error('Storage is unavailable'));
    await requireSuccess(member.delete('/me'));
    deleteFile.mockRestore();
    return photoKey;
  }

  test('the sweep removes photo files that the request failed to delete', async () => {
    const photoKey = await deleteWhileStorageFails();
    expect(await searchStoredData(backend, [photoKey])).toContain(`photos/${photoKey}.jpg`);

    await sweepPhotos.run(backend.parts);

    expect(await searchStoredData(backend, [photoKey])).toEqual([]);
  });

  /** Resolves to the member and pet ids, and the status of every write. */
  async function deleteDuringWrites() {
    const member = await backend.member();
    const pet = await member.addPet();
    const updatedAt = new Date().toISOString();
    const startWrites = (month) =>
      ['01', '02', '03', '04', '05'].flatMap((day) => [
        member.put(`/pets/${pet.id}/assessments/2024-${month}-${day}`, {
          scores: scoresOf(7),
          updatedAt,
        }),
        member.put(`/pets/${randomUUID()}`, {
          name: 'Pip',
          species: 'Cat',
          conditions: [],
          updatedAt,
        }),
        member.put(`/tasks/${randomUUID()}`, {
          title: 'Pills',
          remind: false,
          done: false,
          updatedAt,
        }),
      ]);

    const earlierWrites = startWrites('01');
    const deletion = requireSuccess(member.delete('/me'));
    const responses = await Promise.all([...earlierWrites, ...startWrites('02')]);
    await deletion;
    return { ids: [member.id, pet.id], statuses: responses.map(({ status }) => status) };
  }

  test('writes concurrent with the deletion leave no rows', async () => {
    const { ids } = await deleteDuringWrites();
    expect(await searchStoredData(backend, ids)).toEqual([]);
  });

  test('writes concurrent with the deletion never return a 5xx status', async () => {
    const { statuses } = await deleteDuringWrites();
    expect(statuses.filter((status) => status >= 500)).toEqual([]);
  });
});
