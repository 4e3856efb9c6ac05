import { MINUTE_MS } from '@sunpatch/rules/durations';
import { getRandomValues } from 'expo-crypto';
import { createEvent } from 'ics';

import { safeFileName } from '@/utils/fileName';

type DatedTask = { id: string; title: string; dueAt: string };

const EVENT_MINUTES = 15;

/** One event with an alarm, which the phone's own calendar can sound. */
export function calendarFileOf(
  { id, title, dueAt }: DatedTask,
  description?: string,
): { name: string; mimeType: string; text: string } {
  // ics draws a random id even when it is given one, and Hermes has no Web Crypto.
  globalThis.crypto ??= { getRandomValues } as Crypto;

  const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ');
  const { error, value } = createEvent({
    productId: 'Sunpatch',
    // The same id with a higher sequence replaces the event when a task is added again.
    uid: id,
    sequence: Math.floor(Date.now() / MINUTE_MS),
    title: oneLine(title),
    description: description && oneLine(description),
    start: dueAt.replace(/[-:]|\.\d+/g, ''),
    duration: { minutes: EVENT_MINUTES },
    // ics can't write an offset of nothing.
    alarms: [
      { action: 'display', description: oneLine(title), trigger: { before: true, minutes: 1 } },
    ],
  });
  if (!value) throw error;
  return { name: safeFileName(title, 'ics'), mimeType: 'text/calendar', text: value };
}
