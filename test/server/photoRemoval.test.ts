import { photoPath } from '@sunpatch/server/features/photos/files';
import { registerStrayPhotos } from '@sunpatch/server/features/photos/strays';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { stamp } from '../support/callers';
import { createSharedPet } from '../support/circle';
import { submitPost } from '../support/community';
import { addPhotoMemory, runSweepAfter, uploadPhoto } from '../support/photos';

const BOTH_SIZES = ['full', 'thumb'];

let backend, owner, carer, pet;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());
beforeEach(async () => {
  ({ owner, carer, pet } = await createSharedPet(backend));
});

async function listStoredSizes(key) {
  const sizes = [];
  for (const size of BOTH_SIZES) {
    if (await backend.parts.media.exists(photoPath(key, size))) sizes.push(size);
  }
  return sizes;
}

async function addTributeCover(member) {
  const coverKey = await uploadPhoto(member);
  await member.write(`/pets/${pet.id}/tribute`, { coverKey });
  return coverKey;
}

describe('the photo sweep', () => {
  test('continues past its first batch', async () => {
    await backend.sql(
      `insert into media (key, uploader_id, state, bytes, kept_until)
       select gen_random_uuid(), $1, 'uploaded', 1, now() from generate_series(1, 1001)`,
      [carer.id],
    );
    await runSweepAfter(backend, '1 minute');
    expect(await backend.sql('select from media where uploader_id = $1', [carer.id])).toEqual([]);
  });

  test('deletes the files of a deleted memory', async () => {
    const { path, photoKey } = await addPhotoMemory(owner, pet);
    await owner.delete(`${path}?updatedAt=${stamp()}`);
    await runSweepAfter(backend, '1 hour');
    expect(await listStoredSizes(photoKey)).toEqual([]);
  });

  test('deletes the files of a photo that was removed from its pet', async () => {
    await owner.write(`/pets/${pet.id}`, { name: 'Biscuit', species: 'Dog', conditions: [] });
    await runSweepAfter(backend, '1 hour');
    expect(await listStoredSizes(pet.photoKey)).toEqual([]);
  });

  test('keeps an unattached upload after 6 days', async () => {
    const key = await uploadPhoto(owner);
    await runSweepAfter(backend, '6 days');
    expect(await listStoredSizes(key)).toEqual(BOTH_SIZES);
  });

  test('deletes an unattached upload after 8 days', async () => {
    const key = await uploadPhoto(owner);
    await runSweepAfter(backend, '8 days');
    expect(await listStoredSizes(key)).toEqual([]);
  });

  test('keeps photos that are attached to a pet, a memory, a tribute or a post', async () => {
    const memory = await addPhotoMemory(owner, pet);
    const coverKey = await addTributeCover(owner);
    const postPhotoKey = await uploadPhoto(owner);
    await submitPost(owner, { photoKeys: [postPhotoKey] });

    await runSweepAfter(backend, '1 year');

    for (const key of [pet.photoKey, memory.photoKey, coverKey, postPhotoKey]) {
      expect(await listStoredSizes(key)).toEqual(BOTH_SIZES);
    }
  });
});

describe('after a sweep fails between a photo’s two files', () => {
  let key;
  beforeEach(async () => {
    key = await uploadPhoto(owner);
    const failingStore = {
      async delete(path) {
        if (path === photoPath(key, 'thumb')) throw new Error(`delete failed: ${path}`);
        await backend.parts.media.delete(path);
      },
    };
    const sweep = runSweepAfter(backend, '8 days', { ...backend.parts, media: failingStore });
    await expect(sweep).rejects.toThrow('delete failed');
  });

  test('the photo can’t be attached', async () => {
    await expect(owner.addPet({ photoKey: key })).rejects.toThrow(/couldn’t find that photo/);
  });

  test('the next sweep completes the deletion', async () => {
    await runSweepAfter(backend, '30 minutes');
    expect(await listStoredSizes(key)).toEqual([]);
    expect(await backend.sql('select from media where key = $1', [key])).toEqual([]);
  });
});

describe('deleting a pet', () => {
  test('deletes its photo, its memories’ photos and the owner’s tribute cover', async () => {
    const memory = await addPhotoMemory(carer, pet);
    const coverKey = await addTributeCover(owner);

    await owner.delete(`/pets/${pet.id}`);

    for (const key of [pet.photoKey, memory.photoKey, coverKey]) {
      expect(await listStoredSizes(key)).toEqual([]);
    }
  });

  test('keeps a carer’s tribute cover', async () => {
    const coverKey = await addTributeCover(carer);
    await owner.delete(`/pets/${pet.id}`);
    expect(await listStoredSizes(coverKey)).toEqual(BOTH_SIZES);
  });
});

describe('deleting a carer’s account', () => {
  test('deletes their unattached uploads', async () => {
    const key = await uploadPhoto(carer);
    await carer.delete('/me');
    expect(await listStoredSizes(key)).toEqual([]);
  });

  test('keeps the photos that they added to the pet', async () => {
    const { photoKey } = await addPhotoMemory(carer, pet);
    await carer.delete('/me');
    await runSweepAfter(backend, '8 days');
    expect((await owner.get(`/media/${photoKey}`)).status).toBe(200);
  });
});

describe('after a database restore, a photo that is newer than the backup', () => {
  let path, photoKey;
  beforeEach(async () => {
    ({ path, photoKey } = await addPhotoMemory(carer, pet));
    await backend.sql('delete from memories where pet_id = $1', [pet.id]);
    await backend.sql('delete from media where key = $1', [photoKey]);
    await registerStrayPhotos(backend.parts);
  });

  test('is not served while no record references it', async () => {
    expect((await carer.get(`/media/${photoKey}`)).status).toBe(404);
  });

  test('is restored when a device resends its memory within 90 days', async () => {
    await runSweepAfter(backend, '89 days');
    await owner.write(path, { kind: 'photo', photoKey });
    await runSweepAfter(backend, '2 days');
    expect((await carer.get(`/media/${photoKey}`)).status).toBe(200);
  });

  test('is deleted after 90 days without a reference', async () => {
    await runSweepAfter(backend, '91 days');
    expect(await listStoredSizes(photoKey)).toEqual([]);
  });
});

describe('after a restore that lost a photo’s row and files', () => {
  const BEFORE_RESTORE = '2024-01-01T12:00:00.000Z';
  beforeAll(async () => {
    await backend.sql(`update sync_epoch set restored_at = '2024-01-02'`);
  });

  test('a record that predates the restore is stored with its photoKey', async () => {
    const photoKey = randomUUID();
    expect(await owner.addPet({ photoKey, updatedAt: BEFORE_RESTORE })).toMatchObject({ photoKey });
  });

  test('the lost photo returns 404', async () => {
    const { photoKey } = await owner.addPet({ photoKey: randomUUID(), updatedAt: BEFORE_RESTORE });
    expect((await owner.get(`/media/${photoKey}`)).status).toBe(404);
  });

  test('a backdated record can’t attach another member’s photo', async () => {
    const write = carer.addPet({ photoKey: pet.photoKey, updatedAt: BEFORE_RESTORE });
    await expect(write).rejects.toThrow(/couldn’t find that photo/);
  });
});
