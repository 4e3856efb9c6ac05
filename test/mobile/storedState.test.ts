import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';

import { openMember } from '@/providers/openMember';
import { eraseDevice, readSession, writeSession } from '@/services/session/storedSession';
import { selectRecords } from '@/sync';

import { daysAgo, scoresOf } from '../support/callers';

function phone() {
  let token = null;
  return {
    apiUrl: 'https://sunpatch.example',
    storage: AsyncStorage,
    newId: randomUUID,
    tokens: {
      read: async () => token,
      write: async (next) => void (token = next),
      erase: async () => void (token = null),
    },
    files: { erase: jest.fn() },
    photoShelf: { erase: jest.fn() },
    push: { scheduleLocal: jest.fn() },
  };
}

async function withSavedDay() {
  const device = phone();
  await writeSession(device, { token: 'secret', profile: { id: randomUUID(), rev: 1 } });
  const { sync, close } = await openMember(device, await readSession(device));
  await sync.save('assessment', {
    petId: randomUUID(),
    day: daysAgo(0),
    scores: scoresOf(8),
    note: ' 食欲なし 🐾 ',
  });
  close();
  return device;
}

test('a saved day is in AsyncStorage, and pending, at the next launch', async () => {
  const device = await withSavedDay();
  const { store } = await openMember(device, await readSession(device));
  expect(selectRecords(store.getState(), 'assessment')).toMatchObject([
    { total: 56, note: '食欲なし 🐾', pending: true },
  ]);
});

test('a lost token keeps the records, and asks for a sign-in', async () => {
  const device = await withSavedDay();
  await device.tokens.erase();
  const { store } = await openMember(device, await readSession(device));
  expect(store.getState().session.expired).toBe(true);
  expect(selectRecords(store.getState(), 'assessment')).toHaveLength(1);
});

test('signing out leaves no record, token, file, photo or reminder', async () => {
  const device = await withSavedDay();
  jest.clearAllMocks();
  await eraseDevice(device);
  expect([await AsyncStorage.getAllKeys(), await device.tokens.read()]).toEqual([[], null]);
  expect(device.files.erase).toHaveBeenCalled();
  expect(device.photoShelf.erase).toHaveBeenCalled();
  expect(device.push.scheduleLocal).toHaveBeenCalledWith([], { withdrawShown: true });
});
