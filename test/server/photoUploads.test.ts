import { MOST_PHOTO_BYTES } from '@sunpatch/rules/life/photos';
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { callerFor } from '../support/callers';
import { drawPhoto, photoForm, uploadPhoto } from '../support/photos';
import { createNoiseImage, createTransparentPng, inspectJpeg } from '../support/testImages';

const QUOTA_BYTES = 2 * 1024 ** 3;

let backend, member;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());
beforeEach(async () => {
  member = await backend.member();
});

async function createPaddedJpeg(byteLength) {
  return Buffer.concat([await drawPhoto()], byteLength);
}

async function createTruncatedImage(format, options) {
  const bytes = await createNoiseImage(300, 300).toFormat(format, options).toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

async function postPhoto(caller, id, colour) {
  return caller.post('/media', photoForm(await drawPhoto({ colour }), { id }));
}

describe('POST /media', () => {
  test('accepts a file of exactly 10 MB', async () => {
    const response = await member.post(
      '/media',
      photoForm(await createPaddedJpeg(MOST_PHOTO_BYTES)),
    );
    expect(response.status).toBe(201);
  });

  test.each([
    ['text', () => Buffer.from('Dear vet'), 415, /isn’t a JPEG or PNG/],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, /JPEG or PNG/],
    ['a WebP', () => createTransparentPng().webp().toBuffer(), 415, /isn’t a JPEG or PNG/],
    ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, /HEIC/],
    ['empty', () => Buffer.alloc(0), 400, /empty/],
    ['only a JPEG signature', () => Buffer.from('ffd8ff', 'hex'), 400, /cut short/],
    ['a truncated JPEG', () => createTruncatedImage('jpeg'), 400, /cut short/],
    [
      'a truncated progressive JPEG',
      () => createTruncatedImage('jpeg', { progressive: true }),
      400,
      /cut short/,
    ],
    ['a truncated PNG', () => createTruncatedImage('png'), 400, /cut short/],
    ['1 byte over 10 MB', () => createPaddedJpeg(MOST_PHOTO_BYTES + 1), 413, /10 MB/],
    ['12 MB', () => createPaddedJpeg(12 * 1024 ** 2), 413, /10 MB/],
    ['over 50 megapixels', () => drawPhoto({ width: 8000, height: 6251 }), 413, /50 megapixels/],
  ])('rejects a pet.jpg that is %s', async (_, createFile, expectedStatus, expectedMessage) => {
    const response = await member.post('/media', photoForm(await createFile()));
    expect(response.status).toBe(expectedStatus);
    expect(response.body.error.message).toMatch(expectedMessage);
    expect(await backend.sql('select from media where uploader_id = $1', [member.id])).toEqual([]);
  });

  test.each([
    ['JSON', '{}', 'application/json', /multipart/],
    ['missing', undefined, 'multipart/form-data; boundary=b', /multipart/],
    ['a truncated form', '--b\r\nContent-Disp', 'multipart/form-data; boundary=b', /cut short/],
    ['a form with no file', 'file=pet.jpg', 'application/x-www-form-urlencoded', /one photo/],
  ])('rejects a body that is %s', async (_, body, contentType, expectedMessage) => {
    const response = await member.post('/media', body, { 'content-type': contentType });
    expect(response.status).toBe(400);
    expect(response.body.error.message).toMatch(expectedMessage);
  });

  test('enforces the 2 GB quota exactly under concurrent uploads', async () => {
    const key = await uploadPhoto(member);
    // Leaves quota for exactly two more photos of the same size.
    await backend.sql('update media set bytes = $1::bigint - 2 * bytes where key = $2', [
      QUOTA_BYTES,
      key,
    ]);

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => postPhoto(member, randomUUID())),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 413, 413, 413, 413]);
    expect(responses.find(({ status }) => status === 413).body.error.message).toMatch(/2 GB/);
  });

  test('counts an undecodable upload toward the limit of 1,000 an hour', async () => {
    await backend.sql(
      `insert into allowance_uses (name, subject, expires_at)
       select 'uploads', $1, now() + interval '1 hour' from generate_series(1, 999)`,
      [member.id],
    );
    await member.post('/media', photoForm(await createTruncatedImage('jpeg')));

    const response = await member.post('/media', photoForm(await createPaddedJpeg(5_000_000)));

    expect(response.status).toBe(429);
  });

  test('is idempotent for a repeated id', async () => {
    const id = randomUUID();
    await postPhoto(member, id, 'red');

    const response = await postPhoto(member, id, 'blue');

    expect(response.body).toEqual({ key: id });
    const { body: jpeg } = await member.get(`/media/${id}`);
    expect((await inspectJpeg(jpeg)).quadrants[0]).toBe('red');
  });

  test('returns 409 for an id that another member uploaded', async () => {
    const key = await uploadPhoto(await backend.member());
    expect((await postPhoto(member, key)).status).toBe(409);
  });
});

describe('an upload while the media store is unwritable', () => {
  let mediaDirectory, caller, id, response;
  beforeEach(async () => {
    id = randomUUID();
    mediaDirectory = join(backend.environment.MEDIA_DIR, id);
    const instance = await backend.addInstance({ MEDIA_DIR: mediaDirectory });
    caller = callerFor(instance.url, member.token);
    // A regular file at the directory's path makes every write fail.
    await rm(mediaDirectory, { recursive: true });
    await writeFile(mediaDirectory, '');
    response = await postPhoto(caller, id);
  });

  test('returns the error code "unavailable"', () => {
    expect(response.body.error.code).toBe('unavailable');
  });

  test('is not served', async () => {
    expect((await caller.get(`/media/${id}`)).status).toBe(404);
  });

  test('succeeds with the same id after the store recovers', async () => {
    await rm(mediaDirectory);
    await mkdir(mediaDirectory);
    await postPhoto(caller, id);
    expect((await caller.get(`/media/${id}`)).status).toBe(200);
  });
});
