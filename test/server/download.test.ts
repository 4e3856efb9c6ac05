import { KIND_NAMES } from '@sunpatch/rules/sync/kinds';
import { photoPath } from '@sunpatch/server/features/photos/files';
import { storageOf } from '@sunpatch/server/features/sync/registry';
import { parse } from 'csv-parse/sync';
import { getTableName } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { errors } from 'flydrive';
import { randomBytes } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startBackend } from '../support/backend';
import { callerFor, requireSuccess, scoresOf, stamp } from '../support/callers';
import { sharePet } from '../support/circle';
import { createFullAccount } from '../support/fullAccount';
import { uploadPhoto } from '../support/photos';

const EXPORTED_COLLECTIONS = [
  ...KIND_NAMES.map((kind) => getTableName(storageOf(kind).table)),
  ...['profile', 'posts', 'comments', 'reactions', 'messages', 'blocks', 'reports'],
];

let backend;

beforeAll(async () => {
  backend = await startBackend();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => backend.stop());

/** Resolves to the zip's entries, as bytes by path. */
const downloadZip = async (member) => unzipSync(await requireSuccess(member.get('/me/export')));

const readText = (zip, path) => Buffer.from(zip[path]).toString();
const readJson = (zip, name) => JSON.parse(readText(zip, `json/${name}.json`));
const readCsv = (zip, name) =>
  parse(readText(zip, `csv/${name}.csv`), { bom: true, columns: true });
const listPaths = (zip, directory) => Object.keys(zip).filter((path) => path.startsWith(directory));

function concatenateFiles(zip, directory) {
  const texts = listPaths(zip, directory).map((path) => readText(zip, path));
  return texts.join('\n');
}

async function createMemberWithPhoto() {
  const member = await backend.member();
  const photoKey = await uploadPhoto(member);
  await member.addPet({ photoKey });
  return { member, photoKey };
}

describe('the export of a full account', () => {
  let account, zip;

  beforeAll(async () => {
    account = await createFullAccount(backend);
    zip = await downloadZip(account.member);
  });

  test.each(EXPORTED_COLLECTIONS)('has the same rows of %s in JSON and CSV', (name) => {
    const rowCount = readJson(zip, name).length;
    expect(rowCount).toBeGreaterThan(0);
    expect(readCsv(zip, name)).toHaveLength(rowCount);
  });

  test.each(['json', 'csv'])('contains every text that the member wrote under %s/', (directory) => {
    const content = concatenateFiles(zip, directory);
    const expectedTexts = [...account.writtenTexts, account.member.email, 'Sat with Juniper'];
    expect(expectedTexts.filter((text) => !content.includes(text))).toEqual([]);
  });

  test('contains each attached photo, byte for byte', async () => {
    const photoKeys = Object.values(account.photoKeys);
    expect(listPaths(zip, 'photos')).toHaveLength(photoKeys.length);
    for (const key of photoKeys) {
      const expectedBytes = await requireSuccess(account.member.get(`/media/${key}`));
      expect(Buffer.from(zip[`photos/${key}.jpg`])).toEqual(expectedBytes);
    }
  });

  test('contains no other member’s email or text', () => {
    const content = concatenateFiles(zip, 'json');
    const forbiddenTexts = [account.friend.email, 'Written by Marta', 'Written by Tom'];
    expect(forbiddenTexts.filter((text) => content.includes(text))).toEqual([]);
  });

  test('has the photo count that GET /me/export/size reports', async () => {
    const { body } = await account.member.get('/me/export/size');
    expect(listPaths(zip, 'photos')).toHaveLength(body.photos);
  });
});

test('a removed carer’s export contains nothing of the pet', async () => {
  const [owner, carer] = [await backend.member(), await backend.member()];
  const pet = await owner.addPet();
  await sharePet(owner, pet, carer);
  await carer.logDay(pet, '2024-01-01', scoresOf(8));

  await requireSuccess(owner.delete(`/pets/${pet.id}/carers/${carer.id}`));

  expect(concatenateFiles(await downloadZip(carer), 'json')).not.toContain(pet.id);
});

test('a deleted record is not exported', async () => {
  const member = await backend.member();
  const pet = await member.addPet();
  await member.logDay(pet, '2024-01-01', scoresOf(8));
  await member.logDay(pet, '2024-01-02', scoresOf(8));

  await member.delete(`/pets/${pet.id}/assessments/2024-01-02?updatedAt=${stamp()}`);

  expect(readJson(await downloadZip(member), 'assessments')).toMatchObject([{ day: '2024-01-01' }]);
});

describe('assessments.csv', () => {
  async function exportAssessment(scores, note) {
    const member = await backend.member();
    await member.logDay(await member.addPet({ name: 'Zoë' }), '2024-01-01', scores, note);
    return readCsv(await downloadZip(member), 'assessments')[0];
  }

  test('has the pet’s name and one numeric column per score', async () => {
    const row = await exportAssessment(scoresOf(8, { pain: 2 }));
    expect(row).toMatchObject({ pet: 'Zoë', pain: '2', appetite: '8', total: '50' });
  });

  test.each(['食欲なし 🐾', 'a, "b"; c\nd'])('preserves the note %j', async (note) => {
    expect((await exportAssessment(scoresOf(8), note)).note).toBe(note);
  });

  test.each(['=same as Monday', '- skipped dinner'])(
    'escapes the formula prefix of %j',
    async (note) => {
      expect((await exportAssessment(scoresOf(8), note)).note).toBe(`'${note}`);
    },
  );
});

describe('a collection of several query pages', () => {
  const ROW_COUNT = 3_000;
  let zip;

  beforeAll(async () => {
    const member = await backend.member();
    const pet = await member.addPet();
    await backend.sql(
      `insert into weights (pet_id, day, id, value, unit, rev, created_at, updated_at)
       select $1, date '2020-01-01' + n / 3, gen_random_uuid(), n, 'kg', 1, now(), now()
       from generate_series(1, $2) as n`,
      [pet.id, ROW_COUNT],
    );
    zip = await downloadZip(member);
  });

  test('has each row exactly once', () => {
    const values = readJson(zip, 'weights').map(({ value }) => value);
    expect(values).toHaveLength(ROW_COUNT);
    expect(new Set(values).size).toBe(ROW_COUNT);
  });

  test('is sorted by day', () => {
    const days = readCsv(zip, 'weights').map(({ day }) => day);
    expect(days).toEqual(days.toSorted());
  });

  test('has one byte-order mark', () => {
    expect(readText(zip, 'csv/weights.csv').lastIndexOf('\uFEFF')).toBe(0);
  });
});

test('a photo missing from storage is listed in MISSING PHOTOS.txt', async () => {
  const { member, photoKey } = await createMemberWithPhoto();
  await backend.parts.media.delete(photoPath(photoKey));
  expect(readText(await downloadZip(member), 'MISSING PHOTOS.txt')).toContain(photoKey);
});

test.each(['/me/export', '/me/export/size'])(
  'GET %s returns 503 while the media store is unreachable',
  async (path) => {
    const { member } = await createMemberWithPhoto();
    const storageError = new errors.E_CANNOT_CHECK_FILE_EXISTENCE(['photo']);
    vi.spyOn(backend.parts.media, 'exists').mockRejectedValue(storageError);
    expect((await member.get(path)).status).toBe(503);
  },
);

test('a storage error mid-stream aborts the response', async () => {
  const { member } = await createMemberWithPhoto();
  vi.spyOn(console, 'error').mockImplementation(() => {});
  vi.spyOn(backend.parts.media, 'getBytes').mockRejectedValue(new Error('Storage is unavailable'));
  await expect(member.get('/me/export')).rejects.toThrow('terminated');
});

test('unread responses do not exhaust the database pool', async () => {
  const { member, photoKey } = await createMemberWithPhoto();
  // 24 MB exceeds the socket buffers, so each response stalls on backpressure.
  await backend.parts.media.put(photoPath(photoKey), randomBytes(24_000_000));
  const { url } = await backend.addInstance({ DATABASE_POOL_SIZE: '2' });
  const headers = { authorization: `Bearer ${member.token}` };

  for (let count = 0; count < 3; count++) {
    const { body } = await fetch(`${url}/me/export`, { headers });
    onTestFinished(() => body.cancel());
  }

  expect((await callerFor(url, member.token).get('/pets')).status).toBe(200);
});

describe('after 20 exports in an hour', () => {
  let member;

  beforeAll(async () => {
    member = await backend.member();
    for (let count = 0; count < 20; count++) await requireSuccess(member.get('/me/export'));
  });

  test.each(['/me/export', '/me/export/size'])('GET %s returns 429', async (path) => {
    expect((await member.get(path)).status).toBe(429);
  });
});
