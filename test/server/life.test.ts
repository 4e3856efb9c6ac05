import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { daysAgo, stamp } from '../support/callers';
import { expectFieldError } from '../support/expectFieldError';

const PET_FIELDS = { name: 'Biscuit', species: 'Dog', conditions: [] };

let backend, member, petPath;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());
beforeEach(async () => {
  member = await backend.member();
  const pet = await member.addPet({ birthDate: '2012-06-02' });
  petPath = `/pets/${pet.id}`;
});

async function expectInvalidPut(path, content, expectedField) {
  expectFieldError(await member.put(path, { ...content, updatedAt: stamp() }), expectedField);
}

test('a conflicting write is refused once a record has 100 other versions', async () => {
  const path = `${petPath}/tribute`;
  for (let index = 0; index <= 100; index += 1) {
    await member.write(path, { body: `Draft ${index}`, baseRev: 0 });
  }

  const response = await member.put(path, { body: 'One more', baseRev: 0, updatedAt: stamp() });

  expect(response.status).toBe(409);
});

describe('validation', () => {
  test.each([
    ['kind photo and no photoKey', { kind: 'photo' }, 'photoKey'],
    ['kind text and a photoKey', { photoKey: randomUUID() }, 'photoKey'],
    ['a blank caption', { caption: '  ' }, 'caption'],
    ['a caption of 2,001 characters', { caption: '🐾'.repeat(2001) }, 'caption'],
    ['a future takenOn', { takenOn: daysAgo(-7) }, 'takenOn'],
  ])('rejects a memory with %s', async (_, fields, expectedField) => {
    const content = { kind: 'text', caption: 'The gate', ...fields };
    await expectInvalidPut(`${petPath}/memories/${randomUUID()}`, content, expectedField);
  });

  test('rejects a milestone on February 30', async () => {
    const content = { title: 'Home', date: '2024-02-30', yearlyReminder: true };
    await expectInvalidPut(`${petPath}/milestones/${randomUUID()}`, content, 'date');
  });

  test('rejects a tribute of 10,001 characters', async () => {
    await expectInvalidPut(`${petPath}/tribute`, { body: 'a'.repeat(10_001) }, 'body');
  });

  test.each([
    ['before birthDate', '2012-06-01'],
    ['in the future', daysAgo(-7)],
  ])('rejects a passedOn %s', async (_, passedOn) => {
    await expectInvalidPut(`${petPath}/passing`, { passedOn }, 'passedOn');
  });

  test('accepts a passedOn equal to birthDate', async () => {
    const pet = await member.write(`${petPath}/passing`, { passedOn: '2012-06-02' });
    expect(pet.status).toBe('remembered');
  });

  test('rejects a vetPhone with no digits', async () => {
    await expectInvalidPut(petPath, { ...PET_FIELDS, vetPhone: 'on the fridge' }, 'vetPhone');
  });

  test('rejects an unknown timeZone', async () => {
    await expectInvalidPut(petPath, { ...PET_FIELDS, timeZone: 'Mars/Olympus' }, 'timeZone');
  });

  test.each([
    ['vetPhone', ' +44 (0)20 7946-0958 ext. 2 ', '+44 (0)20 7946-0958 ext. 2'],
    ['outOfHoursPhone', '０３－１２３４', '03-1234'],
    ['vetName', ' ', null],
    ['timeZone', 'America/Port-au-Prince', 'America/Port-au-Prince'],
  ])('stores %s %j as %j', async (field, input, expected) => {
    const pet = await member.addPet({ [field]: input });
    expect(pet[field]).toBe(expected);
  });
});

describe('a remembered pet', () => {
  beforeEach(async () => {
    await member.write(`${petPath}/passing`, { passedOn: daysAgo(1) });
  });

  test.each([
    ['memory', `memories/${randomUUID()}`, { kind: 'text', caption: 'The gate' }],
    [
      'milestone',
      `milestones/${randomUUID()}`,
      { title: 'Home', date: '2024-02-29', yearlyReminder: true },
    ],
    ['tribute', 'tribute', { body: 'Thank you' }],
  ])('accepts a %s', async (_, subpath, content) => {
    expect(await member.write(`${petPath}/${subpath}`, content)).toMatchObject(content);
  });

  test('becomes living when passedOn is set to null', async () => {
    const pet = await member.write(`${petPath}/passing`, { passedOn: null });
    expect(pet.status).toBe('living');
  });

  test('keeps its tribute when the passing is undone', async () => {
    await member.write(`${petPath}/tribute`, { body: 'Thank you' });
    await member.write(`${petPath}/passing`, { passedOn: null });

    const { changes } = (await member.post('/sync', {})).body;
    expect(changes.find(({ kind }) => kind === 'tribute').record.body).toBe('Thank you');
  });
});
