import { sweepPhotos } from '@sunpatch/server/features/photos/remove';
import { randomUUID } from 'node:crypto';

import { uploadPhoto } from './photos';

/** Creates a pet with a photo, its owner and one carer. */
export async function createSharedPet(backend) {
  const owner = await backend.member();
  const carer = await backend.member({ displayName: 'Alex' });
  const pet = await owner.addPet({ photoKey: await uploadPhoto(owner) });
  const { code } = (await owner.post(`/pets/${pet.id}/invites`, {})).body;
  await carer.post('/invites/accept', { code });
  return { owner, carer, pet };
}

export async function addPhotoMemory(member, pet, fields = {}) {
  const path = `/pets/${pet.id}/memories/${randomUUID()}`;
  const photoKey = await uploadPhoto(member);
  await member.write(path, { kind: 'photo', photoKey, ...fields });
  return { path, photoKey };
}

/** Sends `POST /posts` with valid defaults for `fields`, and returns the response. */
export function submitPost(member, fields) {
  return member.post('/posts', {
    type: 'experience',
    condition: 'other',
    title: 'A sunny morning',
    body: 'He slept by the window until noon.',
    ...fields,
  });
}

/** Runs the photo sweep as if `interval`, a PostgreSQL interval, had elapsed. */
export async function runSweepAfter(backend, interval, parts = backend.parts) {
  await backend.sql('update media set kept_until = kept_until - $1::interval', [interval]);
  await sweepPhotos.run(parts);
}
