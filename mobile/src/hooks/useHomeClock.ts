import { homeMoment } from '@sunpatch/rules/care/homeClock';
import type { HomeMoment, PetAtHome } from '@sunpatch/rules/care/homeClock';
import type { Day } from '@sunpatch/rules/days';
import { useTranslation } from 'react-i18next';

import { useMinute } from './useClock';
import { useDayFormatter } from './useDayFormatter';
import { useFormats } from './useFormats';

export type HomeClock = {
  /** The start of this minute. */
  now: number;
  today: Day;
  /** "8:04 AM", led by its day unless that is `seenOn`. */
  when: (moment: string | HomeMoment, seenOn?: Day) => string;
};

/** The calendar and clock of a pet's home, or of this device if there is no zone. */
export function useHomeClock(zone?: PetAtHome['timeZone']): HomeClock {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useMinute();
  const today = homeMoment(zone, now).day;
  const formatDay = useDayFormatter(today);

  return {
    now,
    today,
    when(moment, seenOn) {
      const { day, time } = typeof moment === 'string' ? homeMoment(zone, moment) : moment;
      const clock = formats.clock(time);
      return day === seenOn ? clock : t('care.dayAndTime', { day: formatDay(day), time: clock });
    },
  };
}
