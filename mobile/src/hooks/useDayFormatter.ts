import { daysBetween } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { useTranslation } from 'react-i18next';

import { useFormats } from './useFormats';
import type { DayStyle } from './useFormats';

/** Returns a function that formats a day as "Today", "Yesterday" or a date, with its year if that differs. */
export function useDayFormatter(today: Day): (day: Day, sameYearStyle?: DayStyle) => string {
  const { t } = useTranslation();
  const formats = useFormats();

  return (day, sameYearStyle = 'short') => {
    if (day === today) return t('days.today');
    if (daysBetween(day, today) === 1) return t('days.yesterday');
    const isSameYear = day.slice(0, 4) === today.slice(0, 4);
    return formats.day(day, isSameYear ? sameYearStyle : 'medium');
  };
}
