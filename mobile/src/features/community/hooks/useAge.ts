import { localDay } from '@sunpatch/rules/days';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useMinute } from '@/hooks/useClock';
import { useDayFormatter } from '@/hooks/useDayFormatter';

/** The time since `instant` in its largest whole unit or, after a week, its date. */
export function useAge(instant: string): string {
  const { t } = useTranslation();
  const now = new Date(useMinute());
  const formatDay = useDayFormatter(localDay(now));
  const minutes = differenceInMinutes(now, instant);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);

  if (days >= 7) return formatDay(localDay(new Date(instant)));
  if (days >= 1) return t('community.age.days', { amount: days });
  if (hours >= 1) return t('community.age.hours', { amount: hours });
  if (minutes >= 1) return t('community.age.minutes', { amount: minutes });
  return t('community.age.now');
}
