import { daysBetween, localDay } from '@sunpatch/rules/days';
import { useTranslation } from 'react-i18next';

import { useToday } from './useClock';
import { useFormats } from './useFormats';

type DueWords = {
  /** Tomorrow */
  day: (at: string) => string;
  /** Tomorrow, 2:30 PM */
  full: (at: string) => string;
  /** The time if it is today, and otherwise the day. */
  brief: (at: string) => string;
};

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function useDueWords(): DueWords {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();

  function day(at: string): string {
    const on = localDay(new Date(at));
    const away = daysBetween(today, on);
    const near = NEAR_DAYS[away + 1];
    if (near) return t(`tasks.${near}`);
    if (away > 0 && away < 7) return formats.day(on, 'weekdayShort');
    return formats.day(on, on.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium');
  }

  return {
    day,
    full: (at) => `${day(at)}, ${formats.time(at)}`,
    brief: (at) => (localDay(new Date(at)) === today ? formats.time(at) : day(at)),
  };
}
