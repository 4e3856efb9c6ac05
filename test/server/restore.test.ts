import { afterRestore } from '@sunpatch/server/features/restore/afterRestore';
import { unzipSync } from 'fflate';
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { createBackup, restoreBackup } from '../support/backup';
import { callerFor, requireSuccess } from '../support/callers';
import { createSharedPet, sharePet } from '../support/circle';
import { createFullAccount } from '../support/fullAccount';
import { uploadPhoto } from '../support/photos';
import { searchStoredData } from '../support/storedData';

let backend;

beforeAll(async () => {
  // Removals must be logged at every LOG_LEVEL.
  backend = await startBackend({ LOG_LEVEL: 'silent' });
});
afterAll(() => backend.stop());

const getEpoch = async (member) => (await member.post('/sync', {})).body.epoch;

/** Restores the database beside the current media, and runs `afterRestore`. */
async function restoreDatabase(backup) {
  const restored = await restoreBackup({
    ...backup,
    mediaDirectory: backend.environment.MEDIA_DIR,
  });
  await afterRestore(restored.parts);
  return restored;
}

async function listPetIds(server, { email }) {
  const { items } = await requireSuccess((await server.signIn(email)).get('/pets'));
  return items.map(({ id }) => id);
}

test('a backup restored into an empty database serves the same data', async () => {
  async function readAllData(caller) {
    const getBody = (path) => requireSuccess(caller.get(path));
    // `asOf` is the time of the response.
    const getPosts = async (path) => (await getBody(path)).items.map(({ asOf, ...post }) => post);
    return {
      profile: await getBody('/me'),
      pets: await getBody('/pets'),
      feed: await getPosts('/posts'),
      searchResults: await getPosts('/posts?q=marta'),
      conversations: await getBody('/conversations'),
      blocks: await getBody('/blocks'),
      zip: unzipSync(await getBody('/me/export')),
    };
  }
  const { member } = await createFullAccount(backend);

  const restored = await restoreBackup(await createBackup(backend));
  await afterRestore(restored.parts);

  expect(await readAllData(await restored.signIn(member.email))).toEqual(await readAllData(member));
});

describe('afterRestore', () => {
  test('revokes every token', async () => {
    const member = await backend.member();
    const restored = await restoreDatabase(await createBackup(backend));
    expect((await callerFor(restored.url, member.token).get('/me')).status).toBe(401);
  });

  test('changes the sync epoch', async () => {
    const member = await backend.member();
    const restored = await restoreDatabase(await createBackup(backend));
    expect(await getEpoch(await restored.signIn(member.email))).not.toBe(await getEpoch(member));
  });

  test('revokes unused invitations', async () => {
    const owner = await backend.member();
    const pet = await owner.addPet();
    const { code } = await requireSuccess(owner.post(`/pets/${pet.id}/invites`, {}));
    const restored = await restoreDatabase(await createBackup(backend));

    const invitee = await restored.member();
    await invitee.post('/invites/accept', { code });

    expect(await listPetIds(restored, invitee)).toEqual([]);
  });

  test('replays a carer removal made after the backup', async () => {
    const { owner, carer, pet } = await createSharedPet(backend);
    const backup = await createBackup(backend);
    await requireSuccess(owner.delete(`/pets/${pet.id}/carers/${carer.id}`));

    expect(await listPetIds(await restoreDatabase(backup), carer)).toEqual([]);
  });

  test('does not replay a carer removal made before the backup', async () => {
    const { owner, carer, pet } = await createSharedPet(backend);
    await requireSuccess(owner.delete(`/pets/${pet.id}/carers/${carer.id}`));
    await sharePet(owner, pet, carer);
    const backup = await createBackup(backend);

    expect(await listPetIds(await restoreDatabase(backup), carer)).toEqual([pet.id]);
  });

  test('replays a pet deletion made after the backup', async () => {
    const { owner, pet } = await createSharedPet(backend);
    const backup = await createBackup(backend);
    await requireSuccess(owner.delete(`/pets/${pet.id}`));

    expect(await listPetIds(await restoreDatabase(backup), owner)).toEqual([]);
  });

  test('replays an ownership transfer before the previous owner’s deletion', async () => {
    const { owner, carer, pet } = await createSharedPet(backend);
    const backup = await createBackup(backend);
    await requireSuccess(owner.put(`/pets/${pet.id}/owner`, { memberId: carer.id }));
    await requireSuccess(owner.delete('/me'));

    const restored = await restoreDatabase(backup);

    expect(await searchStoredData(restored, [owner.email])).toEqual([]);
    expect(await listPetIds(restored, carer)).toEqual([pet.id]);
  });

  test('replays nothing on a second run', async () => {
    const member = await backend.member();
    const backup = await createBackup(backend);
    await requireSuccess(member.delete('/me'));
    const restored = await restoreDatabase(backup);

    expect(await afterRestore(restored.parts)).toEqual([]);
  });
});

describe('records created after the backup', () => {
  test('a deleted account cannot reclaim its id', async () => {
    const backup = await createBackup(backend);
    const member = await backend.member();
    const { email } = member;
    const previous = { memberId: member.id, epoch: await getEpoch(member) };
    await requireSuccess(member.delete('/me'));
    const restored = await restoreDatabase(backup);

    await restored.visitor.post('/auth/code', { email });
    const code = restored.lastCode(email);
    const { body } = await restored.visitor.post('/auth/verify', { email, code, previous });

    expect(body.profile.id).not.toBe(member.id);
  });

  test('a deleted pet cannot be uploaded again', async () => {
    const owner = await backend.member();
    const backup = await createBackup(backend);
    const pet = await owner.addPet();
    await requireSuccess(owner.delete(`/pets/${pet.id}`));

    const restoredOwner = await (await restoreDatabase(backup)).signIn(owner.email);

    const content = { name: 'Biscuit', species: 'Dog', conditions: [] };
    await expect(restoredOwner.write(`/pets/${pet.id}`, content)).rejects.toThrow('404');
  });

  test('a photo that is still in the media store can be attached again', async () => {
    const owner = await backend.member();
    const backup = await createBackup(backend);
    const photoKey = await uploadPhoto(owner);
    const restoredOwner = await (await restoreDatabase(backup)).signIn(owner.email);

    await restoredOwner.addPet({ photoKey });

    expect((await restoredOwner.get(`/media/${photoKey}`)).status).toBe(200);
  });
});

describe('the after-restore command', () => {
  function runCommand({ environment }, logPath) {
    return promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/commands/afterRestore.ts', logPath],
      { cwd: new URL('../..', import.meta.url), env: { PATH: process.env.PATH, ...environment } },
    );
  }

  test('replays a deletion from a gzipped log that a collector has wrapped', async () => {
    const { member, privateValues, publicPrefix } = await createFullAccount(backend);
    const backup = await createBackup(backend);
    await requireSuccess(member.delete('/me?eraseWords=true'));
    const restored = await restoreBackup(backup);
    const logPath = join(backup.mediaDirectory, 'server.log.gz');
    const lines = backend.logLines.map((line) => `Jan 07 host: ${JSON.stringify({ log: line })}`);
    await writeFile(logPath, gzipSync(['> npm start', ...lines].join('\r\n')));

    const { stdout } = await runCommand(restored, logPath);

    expect(stdout).toContain('Account deletions replayed: 1');
    expect(await searchStoredData(restored, [...privateValues, publicPrefix])).toEqual([]);
  });

  test('fails with the path of a missing log file', async () => {
    await expect(runCommand(backend, 'missing.log')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('missing.log'),
    });
  });
});
