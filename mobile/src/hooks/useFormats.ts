import type { Day } from '@sunpatch/rules/days';
import { createContext } from 'react';

import type { DeviceLocale } from '@/types/locale';
import { useProvided } from '@/utils/contexts';

const DAY_STYLES = {
  /** Thursday, January 21 */
  weekdayAndDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 21, 2027 */
  full: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Jan 21, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan 21 */
  short: { month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

export type Formats = DeviceLocale & {
  day: (day: Day, style: DayStyle) => string;
  /** The time of an instant, on this device's clock. */
  time: (instant: string | Date) => string;
  /** `HH:mm` as this device writes times. */
  clock: (time: string) => string;
};

/** English, in the order and on the clock of the member's region. */
export function createFormats(locale: DeviceLocale): Formats {
  const tag = locale.region ? `en-${locale.region}` : 'en';
  const hourCycle =
    locale.uses24HourClock === null ? undefined : locale.uses24HourClock ? 'h23' : 'h12';
  const made = new Map<string, Intl.DateTimeFormat>();

  // Formatters are slow to make and keep the zone they were made in, so all of them work in UTC.
  function format(name: string, options: Intl.DateTimeFormatOptions, time: number): string {
    if (!made.has(name))
      made.set(name, new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }));
    return made.get(name)!.format(time);
  }
  const clock = (hours: number, minutes: number): string =>
    format(
      'clock',
      { hour: 'numeric', minute: '2-digit', hourCycle },
      Date.UTC(2000, 0, 1, hours, minutes),
    );

  return {
    ...locale,
    day: (day, style) => format(style, DAY_STYLES[style], Date.parse(day)),
    time: (instant) => clock(new Date(instant).getHours(), new Date(instant).getMinutes()),
    clock: (time) => clock(Number(time.slice(0, 2)), Number(time.slice(3))),
  };
}

export const FormatsContext = createContext<Formats | null>(null);

export function useFormats(): Formats {
  return useProvided(FormatsContext);
}
