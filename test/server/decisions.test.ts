import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { daysAgo, stamp } from '../support/callers';
import { addCarer } from '../support/circle';
import { expectFieldError } from '../support/expectFieldError';
import { createPetOwner } from '../support/petOwner';

const backend = await startBackend();
afterAll(backend.stop);

const KINDS = ['favourite', 'favouriteMark', 'sign', 'signNotice', 'vetQuestion'];
const TABLES = ['favourites', 'favourite_marks', 'signs', 'sign_notices', 'vet_questions'];
const SIGN = { text: 'Hard days', watches: 'difficult', days: 3, within: 7 };
const RECORD_ID = randomUUID();

async function createOwnerWithEveryKind() {
  const { member, pet, addRecord, putRecord } = await createPetOwner(backend);
  const favourite = await addRecord('favourites', { text: 'The gate' });
  await putRecord(`favourites/${favourite.id}/marks/${daysAgo(0)}`, { enjoyment: 'sometimes' });
  const sign = await addRecord('signs', SIGN);
  await putRecord(`signs/${sign.id}/notice`, { seenOn: daysAgo(0), threshold: 'difficult:3:7' });
  await addRecord('vet-questions', { text: 'What next?', asked: false });
  return { member, pet };
}

async function pullDecisionKinds(member) {
  const { changes } = (await member.post('/sync', {})).body;
  return changes
    .map(({ kind }) => kind)
    .filter((kind) => KINDS.includes(kind))
    .sort();
}

test('a pull returns every decision kind to its author', async () => {
  const { member } = await createOwnerWithEveryKind();
  expect(await pullDecisionKinds(member)).toEqual(KINDS);
});

test('a carer’s pull returns none of the owner’s decision records', async () => {
  const { member, pet } = await createOwnerWithEveryKind();
  const carer = await addCarer(backend, member, pet);

  expect(await pullDecisionKinds(carer)).toEqual([]);
});

test('a write to another member’s pet returns 404', async () => {
  const { pet } = await createPetOwner(backend);
  const otherMember = await backend.member();
  const path = `/pets/${pet.id}/favourites/${RECORD_ID}`;
  expect((await otherMember.put(path, { text: 'Naps', updatedAt: stamp() })).status).toBe(404);
});

test.each(TABLES)('deleting a pet deletes its rows in %s', async (table) => {
  const { member, pet } = await createOwnerWithEveryKind();
  await member.delete(`/pets/${pet.id}`);
  const query = `select deleted_at is not null as deleted from ${table} where user_id = $1`;
  expect(await backend.sql(query, [member.id])).toEqual([{ deleted: true }]);
});

test.each([
  ['days', 'exceeds within', `signs/${RECORD_ID}`, { ...SIGN, days: 8 }],
  ['days', 'is missing', `signs/${RECORD_ID}`, { ...SIGN, days: undefined }],
  ['within', 'exceeds 30', `signs/${RECORD_ID}`, { ...SIGN, within: 31 }],
  ['watches', 'is unknown', `signs/${RECORD_ID}`, { ...SIGN, watches: 'weather' }],
  ['text', 'is blank', `favourites/${RECORD_ID}`, { text: '   ' }],
  ['text', 'is too long', `vet-questions/${RECORD_ID}`, { text: 'a'.repeat(301), asked: false }],
  [
    'day',
    'is in the future',
    `favourites/${RECORD_ID}/marks/${daysAgo(-3)}`,
    { enjoyment: 'sometimes' },
  ],
])('a 400 names the field when %s %s', async (fieldName, _, path, content) => {
  const { member, pet } = await createPetOwner(backend);
  const response = await member.put(`/pets/${pet.id}/${path}`, { ...content, updatedAt: stamp() });
  expectFieldError(response, fieldName);
});
