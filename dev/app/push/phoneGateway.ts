import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';

import { i18n } from '@/i18n';
import type { LocalReminder, PushGateway, PushPermission } from '@/services/push/PushGateway';

import { localDevice } from './localDevice';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'sunpatch-dev/push-permission-requested';

// iOS rejects a date trigger that is less than one second in the future.
const MIN_TRIGGER_DELAY_MS = 2_000;

async function replaceSchedule(reminders: LocalReminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, at, title, body, link, petId } of reminders) {
    if (Date.parse(at) <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link, petId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(Date.parse(at), Date.now() + MIN_TRIGGER_DELAY_MS),
        channelId: CHANNEL_ID,
      },
    });
  }
}

async function dismissPetNotifications(petId: string): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.content.data?.petId === petId) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

async function requestPermission(): Promise<PushPermission> {
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? 'granted' : 'refused';
}

async function getPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android reports `denied` with `canAskAgain` both before the first request and after one denial.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !wasRequested ? 'unasked' : 'refused';
}

function getLink({ request }: Notifications.Notification): string {
  return String(request.content.data?.link);
}

export function createPhoneGateway(): PushGateway {
  const runSerially = pLimit(1);

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async register({ ask, saveToken }) {
      // Android 13 shows the permission prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t('reminders.title'),
        importance: Notifications.AndroidImportance.HIGH,
      });
      const permission = ask ? await requestPermission() : await getPermission();
      if (permission === 'granted') await saveToken(await localDevice());
      return permission;
    },

    onReceive(listener) {
      function handleDelivery(notification: Notifications.Notification): void {
        listener({ link: getLink(notification), tapped: false });
      }
      function handleTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener({ link: getLink(notification), tapped: true });
      }

      // A tap that cold-starts the app is emitted before any listener subscribes.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleTap(launchResponse);

      const subscriptions = [
        Notifications.addNotificationReceivedListener(handleDelivery),
        Notifications.addNotificationResponseReceivedListener(handleTap),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    async scheduleLocal(reminders, { withdrawShown, withdrawPetIds = [] } = {}) {
      // Calls are serialized so that an older `reminders` list cannot overwrite a newer one.
      await runSerially(replaceSchedule, reminders);
      if (withdrawShown) await Notifications.dismissAllNotificationsAsync();
      for (const petId of withdrawPetIds) await dismissPetNotifications(petId);
    },
  };
}
