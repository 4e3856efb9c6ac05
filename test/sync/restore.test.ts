import { keyOf } from '@sunpatch/rules/sync/kinds';
import { afterRestore } from '@sunpatch/server/features/restore/afterRestore';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { createBackup, restoreBackup } from '../support/backup';
import { memberFor, scoresOf } from '../support/callers';
import { sharePet } from '../support/circle';
import { openDevice } from '../support/device';
import { uploadPhoto } from '../support/photos';
import {
  buildSampleContent,
  buildSampleKey,
  SAMPLE_DAY,
  WRITABLE_KINDS,
} from '../support/sampleRecords';

const backend = await startBackend();
afterAll(backend.stop);

const buildTask = (title) => ({ title, remind: false, done: false });

async function openSyncedDevice(apiUrl, member) {
  const device = await openDevice(apiUrl, member);
  await device.exchange();
  return device;
}

/** Syncs a device, restores `backup`, and signs that device in to the restored server. */
async function restoreBehindDevice(member, backup) {
  const { storage, sync } = await openSyncedDevice(backend.url, member);
  const restored = await restoreBackup(backup);
  await afterRestore(restored.parts);

  const { email } = member;
  await restored.visitor.post('/auth/code', { email });
  const { body: session } = await restored.visitor.post('/auth/verify', {
    email,
    code: restored.lastCode(email),
    previous: { memberId: member.id, epoch: sync.epoch },
  });
  return {
    client: memberFor(restored.url, session),
    device: await openDevice(restored.url, session, storage),
    readFromServer: async (kind) => (await openSyncedDevice(restored.url, session)).sync.read(kind),
  };
}

test('re-uploads a record of every kind that was created after the backup', async () => {
  const member = await backend.member();
  const backup = await createBackup(backend);
  const key = await buildSampleKey(member);
  const writer = await openDevice(backend.url, member);
  for (const kind of WRITABLE_KINDS) {
    await writer.sync.save(kind, { ...buildSampleContent(kind), ...keyOf(kind, key) });
  }
  await writer.exchange();
  const { device, readFromServer } = await restoreBehindDevice(member, backup);

  await device.exchange();

  for (const kind of WRITABLE_KINDS) {
    const [{ updatedAt }] = await writer.sync.read(kind);
    expect(await readFromServer(kind), kind).toMatchObject([{ ...keyOf(kind, key), updatedAt }]);
  }
});

test('re-uploads an edit made after the backup', async () => {
  const member = await backend.member();
  const path = `/tasks/${randomUUID()}`;
  await member.write(path, buildTask('Before the backup'));
  const backup = await createBackup(backend);
  await member.write(path, buildTask('After the backup'));
  const { device, readFromServer } = await restoreBehindDevice(member, backup);

  await device.exchange();

  expect(await readFromServer('task')).toMatchObject([{ title: 'After the backup' }]);
});

test('repeats a delete made after the backup', async () => {
  const member = await backend.member();
  const task = await member.write(`/tasks/${randomUUID()}`, buildTask('Deleted later'));
  const backup = await createBackup(backend);
  await member.delete(`/tasks/${task.id}?updatedAt=${new Date().toISOString()}`);
  const { device, readFromServer } = await restoreBehindDevice(member, backup);

  await device.exchange();

  expect(await readFromServer('task')).toEqual([]);
});

test('recovers the records of an account created after the backup', async () => {
  const backup = await createBackup(backend);
  const member = await backend.member();
  await member.addPet({ name: 'Juniper' });
  const { device, readFromServer } = await restoreBehindDevice(member, backup);

  await device.exchange();

  expect(await readFromServer('pet')).toMatchObject([{ name: 'Juniper', ownerId: member.id }]);
});

test('the owner re-uploads a carer’s record with the carer as its author', async () => {
  const [owner, carer] = [await backend.member(), await backend.member()];
  const pet = await owner.addPet();
  await sharePet(owner, pet, carer);
  const backup = await createBackup(backend);
  await carer.logDay(pet, SAMPLE_DAY, scoresOf(6));
  const { device, readFromServer } = await restoreBehindDevice(owner, backup);

  await device.exchange();

  expect(await readFromServer('assessment')).toMatchObject([{ total: 42, authorId: carer.id }]);
});

test('re-uploads the assessments of a pet whose passing was recorded after the backup', async () => {
  const member = await backend.member();
  const pet = await member.addPet();
  const backup = await createBackup(backend);
  await member.logDay(pet, SAMPLE_DAY, scoresOf(3));
  await member.write(`/pets/${pet.id}/passing`, { passedOn: SAMPLE_DAY });
  const { device, readFromServer } = await restoreBehindDevice(member, backup);

  await device.exchange();

  expect(await readFromServer('assessment')).toMatchObject([{ total: 21 }]);
});

test('reattaches a photo that is still in the media store', async () => {
  const member = await backend.member();
  const backup = await createBackup(backend);
  const photoKey = await uploadPhoto(member);
  await member.addPet({ photoKey });
  const mediaDirectory = backend.environment.MEDIA_DIR;
  const { device, client } = await restoreBehindDevice(member, { ...backup, mediaDirectory });

  await device.exchange();

  expect((await client.get(`/media/${photoKey}`)).status).toBe(200);
});

test('a photo missing from the restored media does not block the pet’s records', async () => {
  const member = await backend.member();
  const backup = await createBackup(backend);
  const pet = await member.addPet({ photoKey: await uploadPhoto(member) });
  await member.logDay(pet, SAMPLE_DAY, scoresOf(8));
  const { device, readFromServer } = await restoreBehindDevice(member, backup);

  await device.exchange();

  expect(await readFromServer('assessment')).toMatchObject([{ total: 56 }]);
});

test('completes the recovery when the app is killed after each storage write in turn', async () => {
  const member = await backend.member();
  const editedPath = `/tasks/${randomUUID()}`;
  await member.write(editedPath, buildTask('Original'));
  const backup = await createBackup(backend);
  await member.write(editedPath, buildTask('Edited'));
  await member.write(`/tasks/${randomUUID()}`, buildTask('Created'));
  const { device, readFromServer } = await restoreBehindDevice(member, backup);

  let syncError;
  let writeLimit = 0;
  do {
    let writeCount = 0;
    writeLimit += 1;
    device.storage.beforeChange = () => {
      writeCount += 1;
      if (writeCount > writeLimit) throw new Error(`Killed after ${writeLimit} storage writes`);
    };
    await device.restart();
    syncError = await device.exchange();
  } while (syncError);

  const titles = (await readFromServer('task')).map(({ title }) => title);
  expect(titles.sort()).toEqual(['Created', 'Edited']);
});
