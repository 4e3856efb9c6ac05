import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, expect, test, vi } from 'vitest';

import { eraseDevice } from '@/services/session/storedSession';
import { selectRecord, selectRecords } from '@/sync';

import { startBackend } from '../support/backend';
import { daysAgo, scoresOf } from '../support/callers';
import { networks, openDevice } from '../support/device';

const backend = await startBackend();
afterAll(backend.stop);
afterEach(() => vi.useRealTimers());

const task = (title, id = randomUUID()) => ({ id, title, remind: false, done: false });
const titlesOn = (device) =>
  selectRecords(device.store.getState(), 'task')
    .map(({ title }) => title)
    .sort();
const storedTasks = (member) =>
  backend.sql('select title from tasks where user_id = $1 and deleted_at is null order by title', [
    member.id,
  ]);

async function withClock(time, act) {
  vi.useFakeTimers({ toFake: ['Date'], now: time });
  await act().finally(() => vi.useRealTimers());
}

async function memberWithPet() {
  const member = await backend.member();
  const pet = await member.addPet();
  const device = await openDevice(backend.url, member);
  await device.exchange();
  return { member, pet, device };
}

test('a save made offline is still pending after a restart, then becomes one row', async () => {
  const { member, pet, device } = await memberWithPet();
  const key = { petId: pet.id, day: daysAgo(0) };
  device.network = networks.down;
  await device.sync.save('assessment', { ...key, scores: scoresOf(8) });
  expect(await device.exchange()).toMatchObject({ code: 'unreachable' });

  await device.restart();
  expect(selectRecord(device.store.getState(), 'assessment', key)).toMatchObject({
    total: 56,
    pending: true,
  });

  device.network = networks.up;
  await device.exchange();
  expect(selectRecord(device.store.getState(), 'assessment', key).pending).toBeUndefined();
  expect((await member.get(`/pets/${pet.id}/assessments`)).body.items).toMatchObject([
    { total: 56 },
  ]);
});

test('a pet and its entries, all made offline, arrive in order', async () => {
  const member = await backend.member();
  const device = await openDevice(backend.url, member);
  const petId = randomUUID();
  await device.sync.save('pet', { petId, name: ' Zoë ', species: 'Cat', conditions: [] });
  await device.sync.save('assessment', { petId, day: daysAgo(1), scores: scoresOf(5) });
  await device.sync.save('task', { ...task('Fluids'), petId });
  await device.sync.save('passing', { petId, passedOn: daysAgo(0) });

  expect(await device.exchange()).toBeNull();
  expect(device.outbox()).toEqual([]);
  expect((await member.get('/pets')).body.items).toMatchObject([
    { name: 'Zoë', status: 'remembered' },
  ]);
  expect((await member.get(`/pets/${petId}/assessments`)).body.items).toHaveLength(1);
});

test('a refused write keeps its reason, and the others wait out an expired token', async () => {
  const { member, pet, device } = await memberWithPet();
  await device.sync.save('assessment', { petId: pet.id, day: daysAgo(-5), scores: scoresOf(8) });
  await device.exchange();
  await device.sync.save('task', task('Second'));
  await device.sync.save('task', task('Third'));
  await backend.sql('delete from sessions where member_id = $1', [member.id]);

  await device.exchange();
  expect(device.store.getState().session.expired).toBe(true);
  expect(device.outbox()).toHaveLength(3);

  await device.restart(await backend.signIn(member.email));
  await device.exchange();
  expect(await storedTasks(member)).toEqual([{ title: 'Second' }, { title: 'Third' }]);
  expect(device.outbox()).toMatchObject([
    { refusal: { message: 'A day in the future can’t be logged yet.' } },
  ]);
});

test('a write whose reply is lost is stored once', async () => {
  const { member, device } = await memberWithPet();
  await device.sync.save('task', task('Collect food'));
  device.network = networks.losesReplies;
  await device.exchange();
  expect(device.outbox()).toHaveLength(1);

  device.network = networks.up;
  await device.exchange();
  expect(device.outbox()).toEqual([]);
  expect(await storedTasks(member)).toEqual([{ title: 'Collect food' }]);
});

test('an edit made while the last one is on its way is not dropped', async () => {
  const { member, device } = await memberWithPet();
  const first = task('First');
  await device.sync.save('task', first);
  device.network = async (_request, send) => {
    device.network = networks.up;
    await device.sync.save('task', { ...first, title: 'Second' });
    return send();
  };
  await device.exchange();
  expect(await storedTasks(member)).toEqual([{ title: 'Second' }]);
});

test('a sign-in page in place of the server’s reply confirms nothing', async () => {
  const { device } = await memberWithPet();
  await device.sync.save('task', task('Keep me'));
  device.network = async (config) => ({
    config,
    status: 200,
    headers: {},
    data: '<html>Hotel wifi</html>',
  });
  expect(await device.exchange()).toMatchObject({ code: 'unreachable' });
  expect(device.outbox()).toHaveLength(1);
});

test.each([
  { editedMinutesAgo: 120, left: [] },
  { editedMinutesAgo: 30, left: ['Edited'] },
])(
  'against a delete an hour ago, an edit $editedMinutesAgo minutes ago leaves $left',
  async ({ editedMinutesAgo, left }) => {
    const { member, device } = await memberWithPet();
    const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000);
    const { id, ...content } = task('Original');
    await member.write(`/tasks/${id}`, { ...content, updatedAt: minutesAgo(180).toISOString() });
    await device.exchange();

    await withClock(minutesAgo(editedMinutesAgo), () =>
      device.sync.save('task', task('Edited', id)),
    );
    await member.delete(`/tasks/${id}?updatedAt=${minutesAgo(60).toISOString()}`);
    await device.exchange();

    expect(titlesOn(device)).toEqual(left);
    expect((await storedTasks(member)).map(({ title }) => title)).toEqual(left);
  },
);

test('a clock that is a year fast does not outrank a later save', async () => {
  const { member, pet, device } = await memberWithPet();
  const key = { petId: pet.id, day: daysAgo(1) };
  await withClock(Date.now() + 365 * 86_400_000, () =>
    device.sync.save('assessment', { ...key, scores: scoresOf(8) }),
  );
  await device.exchange();
  expect(device.outbox()).toEqual([]);

  await member.logDay(pet, key.day, scoresOf(6));
  await device.exchange();
  expect(selectRecord(device.store.getState(), 'assessment', key).total).toBe(42);
});

test('a clock that is a year slow still replaces what the device has seen', async () => {
  const { member, device } = await memberWithPet();
  const first = task('First');
  await device.sync.save('task', first);
  await device.exchange();
  await withClock(Date.now() - 365 * 86_400_000, () =>
    device.sync.save('task', { ...first, title: 'Second' }),
  );
  await device.exchange();
  expect(await storedTasks(member)).toEqual([{ title: 'Second' }]);
});

test('a reply that arrives after signing out reaches nothing of the next member', async () => {
  const { member, device } = await memberWithPet();
  await device.sync.save('task', task('Private'));
  const next = await backend.member();
  let nextDevice;
  device.network = async (_request, send) => {
    const reply = await send();
    device.close();
    const nothing = { erase: async () => {} };
    await eraseDevice({
      storage: device.storage,
      tokens: nothing,
      files: nothing,
      photoShelf: nothing,
    });
    nextDevice = await openDevice(backend.url, next, device.storage);
    return reply;
  };
  await device.exchange();
  await nextDevice.exchange();

  expect([...device.storage.values].join()).not.toMatch(new RegExp(`${member.id}|Private`));
  expect(titlesOn(nextDevice)).toEqual([]);
  expect(await storedTasks(next)).toEqual([]);
});

test('a suspended member’s entries stay marked, and sync when the suspension is lifted', async () => {
  const { member, device } = await memberWithPet();
  const suspend = (suspended) =>
    backend.sql('update profiles set suspended = $2, rev = rev + 1 where id = $1', [
      member.id,
      suspended,
    ]);
  await suspend(true);
  await device.sync.save('task', task('Written while suspended'));
  await device.exchange();
  expect(device.outbox()).toMatchObject([{ refusal: { code: 'suspended' } }]);

  await suspend(false);
  await device.exchange();
  expect(await storedTasks(member)).toHaveLength(1);
});

test('a full device refuses the save, and shows nothing as saved', async () => {
  const { device } = await memberWithPet();
  device.storage.beforeChange = () => {
    throw new Error('database or disk is full');
  };
  await expect(device.sync.save('task', task('No room'))).rejects.toMatchObject({
    code: 'device_full',
  });
  expect(titlesOn(device)).toEqual([]);
});

test('text written apart is kept as another version, to swap or dismiss', async () => {
  const { member, pet, device } = await memberWithPet();
  const other = await openDevice(backend.url, member);
  const key = { petId: pet.id };
  const tribute = () => selectRecord(device.store.getState(), 'tribute', key);
  await other.exchange();
  await withClock(Date.now() - 60_000, () =>
    other.sync.save('tribute', { ...key, body: 'From the tablet' }),
  );
  await device.sync.save('tribute', { ...key, body: 'From the phone' });
  await other.exchange();
  await device.exchange();
  expect(tribute()).toMatchObject({
    body: 'From the phone',
    otherVersions: [{ text: 'From the tablet' }],
  });

  const [version] = tribute().otherVersions;
  await device.sync.save(
    'tribute',
    { ...key, body: version.text },
    { dismissVersion: version.id, keepsReplaced: true },
  );
  await device.exchange();
  expect(tribute()).toMatchObject({
    body: 'From the tablet',
    otherVersions: [{ text: 'From the phone' }],
  });

  await device.sync.save('tribute', tribute(), { dismissVersion: tribute().otherVersions[0].id });
  await device.exchange();
  expect(tribute()).toMatchObject({ body: 'From the tablet', otherVersions: [] });
});

test('a deleted pet leaves every device, and a stale edit can’t bring it back', async () => {
  const { member, pet, device } = await memberWithPet();
  const other = await openDevice(backend.url, member);
  await other.exchange();
  await other.sync.save('task', { ...task('Fluids'), petId: pet.id });
  await other.exchange();
  await device.sync.giveUpPet(pet.id, `/pets/${pet.id}`);
  await other.exchange();

  expect([...other.storage.values].join()).not.toMatch(/Biscuit|Fluids/);
  await expect(
    member.write(`/pets/${pet.id}`, { name: 'Biscuit', species: 'Dog', conditions: [] }),
  ).rejects.toThrow('404');
});
