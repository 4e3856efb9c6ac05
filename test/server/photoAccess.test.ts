import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { stamp } from '../support/callers';
import { createSharedPet } from '../support/circle';
import { submitPost } from '../support/community';
import { addPhotoMemory, runSweepAfter, uploadPhoto } from '../support/photos';

const PHOTO_NOT_FOUND = /400 .*couldn’t find that photo/;

let backend, owner, carer, stranger, moderator, pet;
beforeAll(async () => {
  backend = await startBackend();
  stranger = await backend.member();
  moderator = await backend.member({ is_moderator: true });
});
afterAll(() => backend.stop());
beforeEach(async () => {
  ({ owner, carer, pet } = await createSharedPet(backend));
});

/** Expects both sizes of the photo to return 200 for `expectedRoles`, and 404 for the other roles. */
async function expectVisibleTo(key, expectedRoles) {
  for (const [role, member] of Object.entries({ owner, carer, stranger, moderator })) {
    const expectedStatus = expectedRoles.includes(role) ? 200 : 404;
    expect((await member.get(`/media/${key}`)).status, role).toBe(expectedStatus);
    expect((await member.get(`/media/${key}?size=thumb`)).status, role).toBe(expectedStatus);
  }
}

describe('GET /media/:key', () => {
  test('returns 401 without a token', async () => {
    expect((await backend.visitor.get(`/media/${pet.photoKey}`)).status).toBe(401);
  });

  test('serves an unattached upload only to its uploader', async () => {
    await expectVisibleTo(await uploadPhoto(carer), ['carer']);
  });

  test('serves a pet’s photo only to its care circle', async () => {
    await expectVisibleTo(pet.photoKey, ['owner', 'carer']);
  });

  test('serves a memory’s photo only to the care circle', async () => {
    const { photoKey } = await addPhotoMemory(carer, pet);
    await expectVisibleTo(photoKey, ['owner', 'carer']);
  });

  test('stops serving a memory’s photo to its uploader once they leave the circle', async () => {
    const { photoKey } = await addPhotoMemory(carer, pet);
    await owner.delete(`/pets/${pet.id}/carers/${carer.id}`);
    await expectVisibleTo(photoKey, ['owner']);
  });

  test('stops serving the photo of a deleted memory', async () => {
    const { path, photoKey } = await addPhotoMemory(owner, pet);
    await owner.delete(`${path}?updatedAt=${stamp()}`);
    await expectVisibleTo(photoKey, []);
  });

  test('stops serving a photo that was removed from its pet', async () => {
    await owner.write(`/pets/${pet.id}`, { name: 'Biscuit', species: 'Dog', conditions: [] });
    await expectVisibleTo(pet.photoKey, []);
  });

  test('serves the photo of a pet linked to a post to every member', async () => {
    await submitPost(owner, { petId: pet.id });
    await expectVisibleTo(pet.photoKey, ['owner', 'carer', 'stranger', 'moderator']);
  });

  test('keeps the memories of a pet linked to a post private', async () => {
    const { photoKey } = await addPhotoMemory(owner, pet);
    await submitPost(owner, { petId: pet.id });
    await expectVisibleTo(photoKey, ['owner', 'carer']);
  });
});

describe('a tribute cover', () => {
  let coverKey;
  beforeEach(async () => {
    coverKey = await uploadPhoto(carer);
    await carer.write(`/pets/${pet.id}/tribute`, { coverKey });
  });

  test('is served only to the tribute’s author', async () => {
    await expectVisibleTo(coverKey, ['carer']);
  });

  test('is served to every member once it is in a post', async () => {
    await submitPost(carer, { photoKeys: [coverKey] });
    await expectVisibleTo(coverKey, ['owner', 'carer', 'stranger', 'moderator']);
  });

  test('is private again after the post is deleted', async () => {
    const { body: post } = await submitPost(carer, { photoKeys: [coverKey] });
    await carer.delete(`/posts/${post.id}`);
    await runSweepAfter(backend, '1 hour');
    await expectVisibleTo(coverKey, ['carer']);
  });
});

describe('the photo of a reported post', () => {
  let photoKey, post;
  beforeEach(async () => {
    photoKey = await uploadPhoto(owner);
    post = (await submitPost(owner, { photoKeys: [photoKey] })).body;
    await stranger.post('/reports', { targetType: 'post', targetId: post.id, reason: 'Graphic' });
  });

  test('is served only to the author and moderators while the post is hidden', async () => {
    await backend.sql('update posts set hidden = true where id = $1', [post.id]);
    await expectVisibleTo(photoKey, ['owner', 'moderator']);
  });

  test('is served only to moderators after the post is deleted', async () => {
    await owner.delete(`/posts/${post.id}`);
    await runSweepAfter(backend, '1 hour');
    await expectVisibleTo(photoKey, ['moderator']);
  });
});

describe.each([
  ['another member’s visible photo', async () => pet.photoKey],
  ['another member’s unattached upload', () => uploadPhoto(owner)],
  ['an unknown key', async () => randomUUID()],
])('attaching %s', (_, getPhotoKey) => {
  test('to a pet is rejected', async () => {
    await expect(carer.addPet({ photoKey: await getPhotoKey() })).rejects.toThrow(PHOTO_NOT_FOUND);
  });

  test('to a memory is rejected', async () => {
    const write = addPhotoMemory(carer, pet, { photoKey: await getPhotoKey() });
    await expect(write).rejects.toThrow(PHOTO_NOT_FOUND);
  });

  test('to a tribute is rejected', async () => {
    const write = carer.write(`/pets/${pet.id}/tribute`, { coverKey: await getPhotoKey() });
    await expect(write).rejects.toThrow(PHOTO_NOT_FOUND);
  });

  test('to a post is rejected', async () => {
    const response = await submitPost(carer, { photoKeys: [await getPhotoKey()] });
    expect(response.status).toBe(400);
  });
});

test('a removed carer can’t attach their upload that stayed with the pet', async () => {
  const { photoKey } = await addPhotoMemory(carer, pet);
  await owner.delete(`/pets/${pet.id}/carers/${carer.id}`);
  await expect(carer.addPet({ photoKey })).rejects.toThrow(PHOTO_NOT_FOUND);
});

test('a carer can edit the owner’s memory and keep its photoKey', async () => {
  const { path, photoKey } = await addPhotoMemory(owner, pet);
  const memory = await carer.write(path, { kind: 'photo', photoKey, caption: 'At the gate' });
  expect(memory).toMatchObject({ photoKey, caption: 'At the gate' });
});
