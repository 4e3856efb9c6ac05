import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

import { selectRecords } from '@/sync';

import { startBackend } from '../support/backend';
import { daysAgo, scoresOf } from '../support/callers';
import { networks, openDevice } from '../support/device';
import { fillAssessments } from '../support/history';

const backend = await startBackend();
afterAll(backend.stop);

async function deviceWithHistory(petCount, days, note) {
  const member = await backend.member();
  const pets = await Promise.all(Array.from({ length: petCount }, () => member.addPet()));
  for (const pet of pets) await fillAssessments(backend, pet, days, note);
  const device = await openDevice(backend.url, member);
  expect(await device.exchange()).toBeNull();
  return { member, pets, device };
}

test('three pets’ full notes over three years fit 2 MB values, and launch reads only the newest', async () => {
  const { device } = await deviceWithHistory(3, 1_095, '食'.repeat(500));
  device.network = networks.down;
  await device.restart();

  expect(selectRecords(device.store.getState(), 'assessment').length).toBeLessThanOrEqual(3 * 63);
  expect(await device.sync.read('assessment')).toHaveLength(3 * 1_095);
});

test('a change to a month that is not in memory keeps the rest of that month', async () => {
  const { member, pets, device } = await deviceWithHistory(1, 400);
  await device.restart();
  await member.logDay(pets[0], daysAgo(300), scoresOf(10));
  await device.sync.save('assessment', {
    petId: pets[0].id,
    day: daysAgo(200),
    scores: scoresOf(10),
  });
  await device.exchange();
  await device.restart();

  const all = await device.sync.read('assessment');
  expect(all).toHaveLength(400);
  expect(all.filter(({ total }) => total === 70)).toHaveLength(2);
});

test('storage that can’t be read is never written over', async () => {
  const { member, pets, device } = await deviceWithHistory(1, 400);
  await device.restart();
  await member.logDay(pets[0], daysAgo(300), scoresOf(10));
  const before = new Map(device.storage.values);
  device.storage.multiGet = () => Promise.reject(new Error('I/O error'));

  expect(await device.exchange()).not.toBeNull();
  await expect(device.restart()).rejects.toThrow();
  expect(device.storage.values).toEqual(before);
});

test('a release that knows more kinds fetches what the one before it skipped', async () => {
  const { member, device } = await deviceWithHistory(1, 1);
  await member.write(`/tasks/${randomUUID()}`, { title: 'Skipped', remind: false, done: false });
  await device.exchange();
  const { values } = device.storage;
  for (const [key, json] of values) {
    if (key.includes('/task/')) values.delete(key);
    if (key.endsWith('cursor')) values.set(key, json.replace('"task",', ''));
  }

  await device.restart();
  await device.exchange();
  expect(await device.sync.read('task')).toMatchObject([{ title: 'Skipped' }]);
});
