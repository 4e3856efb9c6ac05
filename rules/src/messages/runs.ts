import { localDay } from '../days';
import type { Day } from '../days';
import { MINUTE_MS } from '../durations';

export type Delivery = 'received' | 'sending' | 'failed' | 'sent' | 'read';

type Placeable = { delivery: Delivery; createdAt: string };

export type Placed<Item> = Item & {
  /** Set on the first message of each day on this device's calendar. */
  opensDay: Day | null;
  /** The last of a run carries the time, and the delivery, for all of it. */
  endsRun: boolean;
};

const LONGEST_PAUSE_MS = 5 * MINUTE_MS;

/** Groups messages, oldest first, into days and into runs that were written together. */
export function placeInRuns<Item extends Placeable>(items: readonly Item[]): Placed<Item>[] {
  const times = items.map(({ createdAt }) => Date.parse(createdAt));
  const days = times.map((time) => localDay(new Date(time)));

  return items.map((item, at) => ({
    ...item,
    opensDay: days[at] === days[at - 1] ? null : days[at]!,
    endsRun:
      items[at + 1]?.delivery !== item.delivery ||
      days[at + 1] !== days[at] ||
      times[at + 1]! - times[at]! > LONGEST_PAUSE_MS,
  }));
}
