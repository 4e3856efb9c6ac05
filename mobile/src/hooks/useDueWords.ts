import { daysBetween, localDay } from '@sunpatch/rules/days';
import { useTranslation } from 'react-i18next';

import { useToday } from './useClock';
import { useDayFormatter } from './useDayFormatter';
import { useFormats } from './useFormats';

type DueWords = {
  /** Tomorrow */
  day: (at: string) => string;
  /** Tomorrow, 2:30 PM */
  full: (at: string) => string;
  /** The time if it is today, and otherwise the day. */
  brief: (at: string) => string;
};

export function useDueWords(): DueWords {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const formatDay = useDayFormatter(today);

  function formatDueDay(at: string): string {
    const day = localDay(new Date(at));
    const daysAhead = daysBetween(today, day);
    if (daysAhead === 1) return t('days.tomorrow');
    if (daysAhead > 1 && daysAhead < 7) return formats.day(day, 'weekdayShort');
    return formatDay(day);
  }

  return {
    day: formatDueDay,
    full: (at) => `${formatDueDay(at)}, ${formats.time(at)}`,
    brief: (at) => (localDay(new Date(at)) === today ? formats.time(at) : formatDueDay(at)),
  };
}
