import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { stamp } from '../support/callers';
import { expectFieldError } from '../support/expectFieldError';
import { addTask } from '../support/plan';

const backend = await startBackend();
afterAll(backend.stop);

describe('POST /devices', () => {
  const registerDevice = (caller, token) => caller.post('/devices', { token, platform: 'ios' });

  async function getTokens(member) {
    const query = 'select token from device_tokens where user_id = $1';
    return (await backend.sql(query, [member.id])).map(({ token }) => token);
  }

  test('keeps one token per session under concurrent requests', async () => {
    const member = await backend.member();
    const responses = await Promise.all(
      ['a', 'a', 'b', 'c'].map((token) => registerDevice(member, token)),
    );
    expect(responses.map(({ status }) => status)).toEqual([204, 204, 204, 204]);
    expect(await getTokens(member)).toHaveLength(1);
  });

  test('reassigns a token to the last member who registered it', async () => {
    const firstMember = await backend.member();
    const secondMember = await backend.member();
    await registerDevice(firstMember, 'shared-phone');
    await registerDevice(secondMember, 'shared-phone');
    expect(await getTokens(firstMember)).toEqual([]);
    expect(await getTokens(secondMember)).toEqual(['shared-phone']);
  });

  test('deletes the token at sign-out', async () => {
    const member = await backend.member();
    await registerDevice(member, 'own-phone');
    await member.post('/auth/sign-out');
    expect(await getTokens(member)).toEqual([]);
  });

  test.each([
    ['a blank token', 'token', { token: ' ', platform: 'ios' }],
    ['a 1,001-character token', 'token', { token: 'x'.repeat(1_001), platform: 'ios' }],
    ['a non-ASCII token', 'token', { token: '🐾'.repeat(900), platform: 'ios' }],
    ['an unknown platform', 'platform', { token: 'x', platform: 'pager' }],
  ])('rejects %s', async (_, fieldName, device) => {
    const member = await backend.member();
    expectFieldError(await member.post('/devices', device), fieldName);
  });

  test('returns 401 without a session', async () => {
    expect((await registerDevice(backend.visitor, 'x')).status).toBe(401);
  });
});

describe('/tasks/:id', () => {
  const putTask = (member, taskId, overrides) =>
    member.put(`/tasks/${taskId}`, {
      title: 'Pill',
      remind: false,
      done: false,
      updatedAt: stamp(),
      ...overrides,
    });

  test.each([
    ['a blank title', 'title', { title: '  ' }],
    ['a 121-character title', 'title', { title: 'x'.repeat(121) }],
    ['a dueAt on February 30', 'dueAt', { dueAt: '2027-02-30T09:00:00Z' }],
    ['a non-boolean remind', 'remind', { remind: 'yes' }],
  ])('rejects %s', async (_, fieldName, overrides) => {
    expectFieldError(await putTask(await backend.member(), randomUUID(), overrides), fieldName);
  });

  test('returns 404 for an update of another member’s task', async () => {
    const task = await addTask(await backend.member());
    expect((await putTask(await backend.member(), task.id)).status).toBe(404);
  });

  test('returns 404 for a delete of another member’s task', async () => {
    const task = await addTask(await backend.member());
    const otherMember = await backend.member();
    expect((await otherMember.delete(`/tasks/${task.id}?updatedAt=${stamp()}`)).status).toBe(404);
  });

  test('returns 404 when petId is another member’s pet', async () => {
    const pet = await (await backend.member()).addPet();
    const response = await putTask(await backend.member(), randomUUID(), { petId: pet.id });
    expect(response.status).toBe(404);
  });
});

describe('PUT /pets/:petId/checklist/:itemId', () => {
  const putNote = (member, pet, note) =>
    member.put(`/pets/${pet.id}/checklist/good-day`, { done: false, note, updatedAt: stamp() });

  test('accepts a 2,000-character note', async () => {
    const member = await backend.member();
    const note = '🐾'.repeat(2_000);
    expect((await putNote(member, await member.addPet(), note)).body.note).toBe(note);
  });

  test('rejects a 2,001-character note', async () => {
    const member = await backend.member();
    expectFieldError(await putNote(member, await member.addPet(), '🐾'.repeat(2_001)), 'note');
  });

  test('returns 404 for another member’s pet', async () => {
    const pet = await (await backend.member()).addPet();
    expect((await putNote(await backend.member(), pet, 'A note')).status).toBe(404);
  });
});
