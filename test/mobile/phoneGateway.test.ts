import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneGateway } from '../../dev/app/push/phoneGateway';

const mockScheduledRequests = new Map();

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledRequests.clear(),
  scheduleNotificationAsync: async (request) =>
    mockScheduledRequests.set(request.identifier, request),
}));

const FUTURE_INSTANT = '2199-01-01T09:00:00.000Z';
const ANDROID_DENIED = { status: 'denied', granted: false, canAskAgain: true };

const gateway = createPhoneGateway();

const buildReminder = (id, at = FUTURE_INSTANT) => ({
  id,
  at,
  title: 'Pill',
  body: 'For Biscuit',
  link: `task/${id}`,
});
const buildNotification = (link) => ({ request: { content: { data: { link } } } });

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('scheduleLocal', () => {
  test('schedules a reminder with a one-off date trigger', async () => {
    await gateway.scheduleLocal([buildReminder('a')]);
    expect([...mockScheduledRequests.values()]).toEqual([
      {
        identifier: 'a',
        content: { title: 'Pill', body: 'For Biscuit', sound: true, data: { link: 'task/a' } },
        trigger: { type: 'date', date: Date.parse(FUTURE_INSTANT), channelId: 'reminders' },
      },
    ]);
  });

  test('skips a reminder in the past', async () => {
    await gateway.scheduleLocal([buildReminder('past', '2020-01-01T09:00:00.000Z')]);
    expect(mockScheduledRequests.size).toBe(0);
  });

  test('keeps only the last list when calls overlap', async () => {
    await Promise.all([
      gateway.scheduleLocal(['a', 'b', 'c', 'd'].map((id) => buildReminder(id))),
      gateway.scheduleLocal([buildReminder('z')]),
    ]);
    expect([...mockScheduledRequests.keys()]).toEqual(['z']);
  });

  test('leaves delivered notifications by default', async () => {
    await gateway.scheduleLocal([]);
    expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
  });

  test('dismisses delivered notifications when withdrawShown is set', async () => {
    await gateway.scheduleLocal([], { withdrawShown: true });
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('dismisses only the delivered notifications of withdrawPetIds', async () => {
    await gateway.scheduleLocal([
      { ...buildReminder('a'), petId: 'biscuit' },
      { ...buildReminder('b'), petId: 'olive' },
    ]);
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(
      [...mockScheduledRequests.values()].map((request) => ({ request })),
    );

    await gateway.scheduleLocal([], { withdrawPetIds: ['biscuit'] });

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['a']]);
  });
});

describe('register', () => {
  const saveToken = jest.fn();

  beforeEach(() => {
    Notifications.getPermissionsAsync.mockResolvedValue(ANDROID_DENIED);
    Notifications.requestPermissionsAsync.mockResolvedValue(ANDROID_DENIED);
  });

  test('does not prompt when ask is false', async () => {
    await gateway.register({ ask: false, saveToken });
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('maps "denied" to "unasked" before the first request', async () => {
    expect(await gateway.register({ ask: false, saveToken })).toBe('unasked');
  });

  test('maps "denied" to "refused" after a request', async () => {
    await gateway.register({ ask: true, saveToken });
    expect(await gateway.register({ ask: false, saveToken })).toBe('refused');
  });

  test('saves no token when permission is denied', async () => {
    await gateway.register({ ask: true, saveToken });
    expect(saveToken).not.toHaveBeenCalled();
  });

  test('saves the token and platform when permission is granted', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
    await gateway.register({ ask: true, saveToken });
    expect(saveToken).toHaveBeenCalledWith({ token: expect.any(String), platform: Platform.OS });
  });

  test('reuses the token on a second registration', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    await gateway.register({ ask: false, saveToken });
    await gateway.register({ ask: false, saveToken });
    const [[firstDevice], [secondDevice]] = saveToken.mock.calls;
    expect(secondDevice.token).toBe(firstDevice.token);
  });
});

describe('onReceive', () => {
  const listener = jest.fn();
  const notification = buildNotification('task/a');

  test('reports a foreground delivery as not tapped', () => {
    gateway.onReceive(listener);
    const [emitDelivery] = Notifications.addNotificationReceivedListener.mock.lastCall;
    emitDelivery(notification);
    expect(listener.mock.calls).toEqual([[{ link: 'task/a', tapped: false }]]);
  });

  test('reports a tap while the app is running', () => {
    gateway.onReceive(listener);
    const [emitTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitTap({ notification });
    expect(listener.mock.calls).toEqual([[{ link: 'task/a', tapped: true }]]);
  });

  test('reports the tap that cold-started the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
    gateway.onReceive(listener);
    expect(listener.mock.calls).toEqual([[{ link: 'task/a', tapped: true }]]);
  });

  test('clears a reported tap so that it is not replayed', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
    gateway.onReceive(listener);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
