import { sweepPhotos } from '@sunpatch/server/features/photos/remove';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { requireSuccess } from './callers';

export function drawPhoto({ width = 64, height = 48, colour = '#d9a066' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

export function photoForm(bytes, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'pet.jpg');
  return form;
}

/** Uploads a photo that must be accepted, and returns its key. */
export async function uploadPhoto(member, bytes) {
  const form = photoForm(bytes ?? (await drawPhoto()));
  const { key } = await requireSuccess(member.post('/media', form), 201);
  return key;
}

export async function addPhotoMemory(member, pet, fields = {}) {
  const path = `/pets/${pet.id}/memories/${randomUUID()}`;
  const photoKey = await uploadPhoto(member);
  await member.write(path, { kind: 'photo', photoKey, ...fields });
  return { path, photoKey };
}

/** Runs the photo sweep as if `interval`, a PostgreSQL interval, had elapsed. */
export async function runSweepAfter(backend, interval, parts = backend.parts) {
  await backend.sql('update media set kept_until = kept_until - $1::interval', [interval]);
  await sweepPhotos.run(parts);
}

/** Presses a button that opens the photo library, and chooses these files. */
export async function choosePhotos(page, buttonName, buffers) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: buttonName, exact: true }).click(),
  ]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `pet-${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
