import type { Schedule } from '@sunpatch/rules/care/schedule';
import { shiftDay } from '@sunpatch/rules/days';
import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/common/Segments';
import { useFormats } from '@/hooks/useFormats';

const A_SUNDAY = '2023-01-01';

/** The days of the week, in the order of the member's region. */
export function useWeekdays(): Option<number>[] {
  const formats = useFormats();
  return Array.from({ length: 7 }, (_, index) => {
    const value = (formats.weekStart + index) % 7;
    return { value, label: formats.day(shiftDay(A_SUNDAY, value), 'weekdayShort') };
  });
}

/** Says on which days a schedule falls: "Every 3 days", or "Mon, Thu". */
export function useRepeatWords(): (schedule: Schedule) => string {
  const { t } = useTranslation();
  const week = useWeekdays();
  return ({ repeat, weekdays, everyDays }) => {
    if (repeat === 'interval') return t('medicines.everyDays', { count: everyDays! });
    if (repeat !== 'weekdays') return t(`medicines.repeats.${repeat}`);
    return week
      .filter(({ value }) => weekdays.includes(value))
      .map(({ label }) => label)
      .join(', ');
  };
}

/** Describes a schedule as "Every day · 8:00 AM, 8:00 PM". */
export function useScheduleWords(): (schedule: Schedule) => string {
  const formats = useFormats();
  const repeatWords = useRepeatWords();
  return (schedule) =>
    schedule.repeat === 'as_needed'
      ? repeatWords(schedule)
      : `${repeatWords(schedule)} · ${schedule.times.map(formats.clock).join(', ')}`;
}
