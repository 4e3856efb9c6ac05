import { localDay } from '@sunpatch/rules/days';
import { useTranslation } from 'react-i18next';

import { useMinute } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';

const MINUTES_IN = { days: 24 * 60, hours: 60, minutes: 1 } as const;
const UNITS = ['days', 'hours', 'minutes'] as const;

/** How long ago an instant was, in brief. After a week, its date. */
export function useAge(instant: string): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = new Date(useMinute());
  const then = new Date(instant);
  const minutes = (now.getTime() - then.getTime()) / 60_000;

  if (minutes >= 7 * MINUTES_IN.days) {
    return formats.day(
      localDay(then),
      then.getFullYear() === now.getFullYear() ? 'short' : 'medium',
    );
  }
  const unit = UNITS.find((each) => minutes >= MINUTES_IN[each]);
  if (!unit) return t('community.age.now');
  return t(`community.age.${unit}`, { amount: Math.floor(minutes / MINUTES_IN[unit]) });
}
