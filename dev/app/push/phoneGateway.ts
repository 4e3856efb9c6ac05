import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';
import type { LocalReminder, PushGateway } from '@/services/push/PushGateway';

import { localDevice } from './localDevice';

const CHANNEL = 'reminders';

// iOS refuses a trigger that is less than a whole second away.
const LEAST_NOTICE_MS = 2_000;

async function replaceSchedule(reminders: LocalReminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, at, title, body, link } of reminders) {
    if (Date.parse(at) <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { link } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(Date.parse(at), Date.now() + LEAST_NOTICE_MS),
        channelId: CHANNEL,
      },
    });
  }
}

export function createPhoneGateway(): PushGateway {
  let replacing: Promise<unknown> = Promise.resolve();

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
      // Android 13 shows its prompt only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: i18n.t('reminders.title'),
        importance: Notifications.AndroidImportance.HIGH,
      });
      const { granted, canAskAgain } = await (ask
        ? Notifications.requestPermissionsAsync()
        : Notifications.getPermissionsAsync());
      // Android says "denied" before it has ever asked, so the status can't tell the two apart.
      if (!granted) return canAskAgain && !ask ? 'unasked' : 'refused';
      await saveToken(await localDevice());
      return 'granted';
    },

    onReceive(listener) {
      const tell = ({ request }: Notifications.Notification, tapped: boolean): void =>
        listener({ link: String(request.content.data?.link), tapped });
      function tellOfTap(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        tell(response.notification, true);
      }

      // The tap that launched the app came before anyone was listening.
      tellOfTap(Notifications.getLastNotificationResponse());
      const listening = [
        Notifications.addNotificationReceivedListener((shown) => tell(shown, false)),
        Notifications.addNotificationResponseReceivedListener(tellOfTap),
      ];
      return () => listening.forEach((subscription) => subscription.remove());
    },

    async scheduleLocal(reminders, { withdrawShown } = {}) {
      // One at a time, or an older list could finish last.
      replacing = Promise.allSettled([replacing]).then(() => replaceSchedule(reminders));
      await replacing;
      if (withdrawShown) await Notifications.dismissAllNotificationsAsync();
    },
  };
}
