import { getCalendars, getLocales } from 'expo-localization';
import { setItemAsync } from 'expo-secure-store';

import { phoneServices } from '@/services/device/phoneServices';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
}));

const phone = phoneServices('https://sunpatch.example');

test('the release is handed no push gateway', () => {
  expect(phone.push).toBeUndefined();
});

test.each([
  ['US', 1, 0],
  ['GB', 2, 1],
])('the week in %s starts on the device’s first weekday', (regionCode, firstWeekday, weekStart) => {
  getLocales.mockReturnValue([{ regionCode }]);
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock: true }]);
  expect(phone.readLocale()).toEqual({ region: regionCode, weekStart, uses24HourClock: true });
});

test('the token goes to the secure store, and never into a backup', async () => {
  await phone.tokens.write('secret');
  expect(setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), 'secret', {
    keychainAccessible: 'this device only',
  });
});
