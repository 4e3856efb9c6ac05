import { latestDayOnEarth, shiftDay } from '@sunpatch/rules/days';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { daysAgo, scoresOf, stamp } from '../support/callers';

const backend = await startBackend();
afterAll(backend.stop);
const sam = await backend.member();

const put = (pet, day, body) =>
  sam.put(`/pets/${pet.id}/assessments/${day}`, {
    scores: scoresOf(8),
    updatedAt: stamp(),
    ...body,
  });
const listed = async (pet, query = '') =>
  (await sam.get(`/pets/${pet.id}/assessments${query}`)).body;

test('a day has one assessment, scored by the server, and the latest stamp wins', async () => {
  const pet = await sam.addPet();
  const [earlier, later] = [stamp(), stamp()];
  await put(pet, '2026-01-15', { scores: scoresOf(9, { pain: 2 }), updatedAt: later });

  for (const updatedAt of [earlier, later]) {
    expect((await put(pet, '2026-01-15', { scores: scoresOf(3), updatedAt })).body).toMatchObject({
      total: 56,
      dayStatus: 'monitor',
    });
  }
  expect(await listed(pet)).toMatchObject({
    items: [{ day: '2026-01-15', updatedAt: later }],
    nextCursor: null,
  });
});

test('an assessment keeps its server-assigned id across edits', async () => {
  const pet = await sam.addPet();
  const created = await sam.logDay(pet, '2026-01-15', scoresOf(8));
  const edited = await sam.logDay(pet, '2026-01-15', scoresOf(3));
  expect([created.id, edited.id]).toEqual([expect.any(String), created.id]);
});

test('of many writes to one day at once, the latest stands', async () => {
  const pet = await sam.addPet();
  const writes = Array.from({ length: 11 }, (_, score) => ({
    scores: scoresOf(score),
    updatedAt: stamp(),
  }));
  await Promise.all(writes.map((write) => put(pet, '2026-01-15', write)));
  expect((await listed(pet)).items).toMatchObject([{ total: 70 }]);
});

test('a range includes both ends, and leaves out a deleted day, whose note is gone', async () => {
  const pet = await sam.addPet();
  for (const day of [1, 2, 3, 4, 5]) await put(pet, `2026-03-0${day}`, { note: 'Slept well' });
  const deleted = await sam.delete(`/pets/${pet.id}/assessments/2026-03-03?updatedAt=${stamp()}`);
  expect(deleted.body).toMatchObject({
    deletedAt: expect.any(String),
    note: null,
    scores: null,
    total: null,
  });
  expect((await listed(pet, '?from=2026-03-02&to=2026-03-04')).items.map(({ day }) => day)).toEqual(
    ['2026-03-02', '2026-03-04'],
  );
});

test('a day is accepted once it has begun anywhere on Earth', async () => {
  const pet = await sam.addPet();
  expect((await put(pet, latestDayOnEarth())).status).toBe(200);
  for (const day of [shiftDay(latestDayOnEarth(Date.now() + 60_000), 1), '2026-02-30']) {
    expect((await put(pet, day)).body.error.fields.day).toBeDefined();
  }
});

test('a stamp over a minute ahead is refused with the server’s time', async () => {
  const { body } = await put(await sam.addPet(), daysAgo(1), {
    updatedAt: new Date(Date.now() + 300_000).toISOString(),
  });
  expect(body.error).toMatchObject({ code: 'clock_ahead', serverTime: expect.any(String) });
});

test('an entry made before the passing was recorded is accepted, and a later one is not', async () => {
  const pet = await sam.addPet();
  const queued = stamp();
  await sam.write(`/pets/${pet.id}/passing`, { passedOn: daysAgo(0) });
  expect((await put(pet, daysAgo(1), { updatedAt: queued })).status).toBe(200);
  expect((await put(pet, daysAgo(2))).body.error.code).toBe('read_only');
});

test('a body that is broken or too large says which', async () => {
  const path = `/pets/${(await sam.addPet()).id}/assessments/2026-01-15`;
  expect((await sam.put(path, '{"scores":')).body.error.message).toMatch(/not valid JSON/);
  expect((await sam.put(path, { note: 'x'.repeat(300_000) })).body.error.message).toMatch(/256 KB/);
  expect(
    (await sam.put(path, `{"note":${'['.repeat(100_000)}${']'.repeat(100_000)}}`)).status,
  ).toBe(400);
});

test('a member can have a hundred pets, however they arrive, and a refused one takes no place', async () => {
  const member = await backend.member();
  await expect(member.addPet({ birthDate: daysAgo(-30) })).rejects.toThrow('future');
  const added = await Promise.allSettled(Array.from({ length: 104 }, () => member.addPet()));
  expect(added.filter(({ status }) => status === 'fulfilled')).toHaveLength(100);
});

test('a reader paging by revision misses nothing that eight writers commit meanwhile', async () => {
  const member = await backend.member();
  const seen = new Set();
  let streams = [];
  async function pull() {
    const { body } = await member.post('/sync', { streams });
    for (const { record } of body.changes) seen.add(record.id);
    if (body.streams.length > 0) streams = body.streams;
    return body;
  }

  let writing = true;
  const writers = Array.from({ length: 8 }, async () => {
    for (let n = 0; n < 50; n += 1)
      await member.write(`/tasks/${randomUUID()}`, { title: 'Task', remind: false, done: false });
  });
  const done = Promise.all(writers).finally(() => (writing = false));
  while (writing) await pull();
  await done;
  await pull();

  expect(seen.size).toBe(400);
  expect(JSON.stringify(await pull()).length).toBeLessThan(2_000);
});
