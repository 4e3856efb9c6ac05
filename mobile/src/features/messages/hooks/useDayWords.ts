import { daysBetween } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import type { DayStyle } from '@/hooks/useFormats';

/** A day as people say it. `style` applies within this year, and `forToday` replaces "Today". */
export function useDayWords(day: Day, style: DayStyle, forToday?: string): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();

  if (day === today) return forToday ?? t('messages.today');
  if (daysBetween(day, today) === 1) return t('messages.yesterday');
  return formats.day(day, day.startsWith(today.slice(0, 4)) ? style : 'medium');
}
