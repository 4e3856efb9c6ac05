import { latestDayOnEarth, shiftDay } from '@sunpatch/rules/days';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { pullRecords, stamp } from '../support/callers';
import {
  addDose,
  buildSchedule,
  createCircleFixture,
  createPetFixture,
  deleteDose,
} from '../support/care';
import { addCarer } from '../support/circle';
import { expectFieldError } from '../support/expectFieldError';
import { buildSampleContent, putRecord, SAMPLE_DAY } from '../support/sampleRecords';

const backend = await startBackend();
afterAll(backend.stop);

const CARE_KINDS = ['medicine', 'dose', 'weight', 'breathing', 'breathingLimit', 'symptom'];

async function createPopulatedFixture() {
  const fixture = await createCircleFixture(backend);
  for (const kind of CARE_KINDS) await putRecord(fixture.owner, fixture.pet, kind);
  await fixture.owner.post('/check-ins');
  return fixture;
}

test('concurrent records of one dose by two members are both stored', async () => {
  const { owner, carer, medicine } = await createCircleFixture(backend);
  await Promise.all([owner, carer].map((member) => addDose(member, medicine, SAMPLE_DAY, '08:00')));

  const authorIds = (await pullRecords(carer, 'dose')).map(({ authorId }) => authorId);
  expect(authorIds.toSorted()).toEqual([owner.id, carer.id].toSorted());
});

test('the authorId in a carer’s request is ignored', async () => {
  const { owner, carer, medicine } = await createCircleFixture(backend);
  const dose = await addDose(carer, medicine, SAMPLE_DAY, '08:00', { authorId: owner.id });
  expect(dose.authorId).toBe(carer.id);
});

describe('deleting a dose', () => {
  let fixture;
  beforeAll(async () => {
    fixture = await createCircleFixture(backend);
    fixture.otherCarer = await addCarer(backend, fixture.owner, fixture.pet, 'Noor');
  });

  test.each([
    ['carer', 'carer', 200],
    ['carer', 'owner', 200],
    ['carer', 'otherCarer', 403],
    ['owner', 'carer', 403],
  ])('with author %s and caller %s returns %i', async (author, caller, expectedStatus) => {
    const dose = await addDose(fixture[author], fixture.medicine, SAMPLE_DAY, '08:00');
    expect((await deleteDose(fixture[caller], dose)).status).toBe(expectedStatus);
  });
});

describe('after a passing', () => {
  let owner, pet, timestampBeforePassing;
  beforeAll(async () => {
    ({ owner, pet } = await createPetFixture(backend));
    timestampBeforePassing = stamp();
    await putRecord(owner, pet, 'passing', { passedOn: SAMPLE_DAY });
  });

  test.each(CARE_KINDS)('a new %s is rejected as read_only', async (kind) => {
    const { body } = await putRecord(owner, pet, kind);
    expect(body.error.code).toBe('read_only');
  });

  test.each(CARE_KINDS)('a %s queued before it is accepted', async (kind) => {
    const { body } = await putRecord(owner, pet, kind, { updatedAt: timestampBeforePassing });
    expect(body).toMatchObject(buildSampleContent(kind));
  });
});

describe('validation', () => {
  let owner, pet;
  beforeAll(async () => {
    ({ owner, pet } = await createPetFixture(backend));
  });
  const zeroDayInterval = buildSchedule({ repeat: 'interval', everyDays: 0 });

  test.each([
    ['medicine', 'name', { name: ' ' }],
    ['medicine', 'amount', { amount: 'x'.repeat(121) }],
    ['medicine', 'schedule', { schedule: null }],
    ['medicine', 'schedule.times', { schedule: buildSchedule({ times: '08:00' }) }],
    ['medicine', 'schedule.everyDays', { schedule: zeroDayInterval }],
    ['medicine', 'earlier[0].until', { earlier: [buildSchedule({ until: '2026-02-30' })] }],
    ['dose', 'outcome', { outcome: 'maybe' }],
    ['dose', 'dueTime', { dueTime: '8am' }],
    ['dose', 'day', { day: shiftDay(latestDayOnEarth(), 2) }],
    ['weight', 'value', { value: 0 }],
    ['weight', 'value', { value: 1e308 }],
    ['weight', 'unit', { unit: 'stone' }],
    ['breathing', 'rate', { rate: 22.5 }],
    ['symptom', 'note', { note: ' ' }],
  ])('a %s with an invalid %s returns 400 for that field', async (kind, fieldName, overrides) => {
    expectFieldError(await putRecord(owner, pet, kind, overrides), fieldName);
  });
});

describe('the account export', () => {
  let exportedText;
  beforeAll(async () => {
    const { owner } = await createPopulatedFixture();
    const files = Object.values(unzipSync((await owner.get('/me/export')).body));
    exportedText = files.map((bytes) => strFromU8(bytes)).join('');
  });

  test.each([
    ['medicine', /Sample amount/],
    ['dose', /Sample dose/],
    ['weight', /"value": ?9\.5/],
    ['breathing', /"rate": ?22/],
    ['breathingLimit', /"rate": ?30/],
    ['symptom', /Sample symptom/],
  ])('contains the %s record', (_kind, expectedPattern) => {
    expect(exportedText).toMatch(expectedPattern);
  });
});

describe('deleting the owner’s account', () => {
  let owner, pet;
  beforeAll(async () => {
    ({ owner, pet } = await createPopulatedFixture());
    await owner.delete('/me');
  });

  test.each([
    'medicines',
    'doses',
    'weights',
    'breathing_rates',
    'breathing_limits',
    'symptoms',
    'circle_members',
  ])('deletes the pet’s rows in %s', async (table) => {
    expect(await backend.sql(`select 1 from ${table} where pet_id = $1`, [pet.id])).toEqual([]);
  });

  test('deletes the owner’s check-in', async () => {
    const rows = await backend.sql('select 1 from check_ins where member_id = $1', [owner.id]);
    expect(rows).toEqual([]);
  });
});
