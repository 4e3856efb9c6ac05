import type {
  LocalReminder,
  PushGateway,
  PushPermission,
  ReceivedPush,
} from '@/services/push/PushGateway';

import { showBanner, withdrawBanners } from './banner';
import { localDevice } from './localDevice';

/** What a phone's system would hold. It is in localStorage, where it outlasts a reload and tests can read it. */
type System = {
  permission: PushPermission;
  /** What the member says when asked. */
  answer: PushPermission;
  scheduled: LocalReminder[];
  delivered: LocalReminder[];
  /** The link of a notification whose tap is starting the app. */
  launchedBy?: string;
};

const SYSTEM_KEY = 'sunpatch-dev/notifications';
const FRESH: System = { permission: 'unasked', answer: 'granted', scheduled: [], delivered: [] };
const TICK_MS = 1_000;

const read = (): System => ({ ...FRESH, ...JSON.parse(localStorage.getItem(SYSTEM_KEY) ?? '{}') });
const change = (some: Partial<System>): void =>
  localStorage.setItem(SYSTEM_KEY, JSON.stringify({ ...read(), ...some }));

/** A browser can't schedule a notification, so this shows a banner while the page is open. */
export function createBrowserGateway(): PushGateway {
  const listeners = new Set<(push: ReceivedPush) => void>();
  const tell = (push: ReceivedPush): void => listeners.forEach((listener) => listener(push));

  function deliverDue(): void {
    const { scheduled, delivered } = read();
    const due = scheduled.filter(({ at }) => Date.parse(at) <= Date.now());
    if (due.length === 0) return;
    change({
      scheduled: scheduled.filter((each) => !due.includes(each)),
      delivered: [...delivered, ...due],
    });
    for (const { title, body, link } of due) {
      showBanner(title, body, () => tell({ link, tapped: true }));
      tell({ link, tapped: false });
    }
  }
  setInterval(deliverDue, TICK_MS);

  return {
    async register({ ask, saveToken }) {
      if (ask && read().permission === 'unasked') change({ permission: read().answer });
      if (read().permission === 'granted') await saveToken(await localDevice());
      return read().permission;
    },

    onReceive(listener) {
      const { launchedBy } = read();
      change({ launchedBy: undefined });
      if (launchedBy) listener({ link: launchedBy, tapped: true });
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async scheduleLocal(reminders, { withdrawShown, withdrawPetIds = [] } = {}) {
      deliverDue();
      change({ scheduled: reminders.filter(({ at }) => Date.parse(at) > Date.now()) });
      if (!withdrawShown && withdrawPetIds.length === 0) return;
      const isWithdrawn = ({ petId }: LocalReminder): boolean =>
        withdrawShown || withdrawPetIds.some((id) => id === petId);
      change({ delivered: read().delivered.filter((reminder) => !isWithdrawn(reminder)) });
      withdrawBanners();
    },
  };
}
