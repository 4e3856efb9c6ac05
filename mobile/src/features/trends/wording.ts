import type { MedicineMark } from '@sunpatch/rules/care/medicines';
import type { DayRange } from '@sunpatch/rules/days';
import { LEAST_DAYS_TO_COMPARE } from '@sunpatch/rules/trends/weeks';
import type { WeekComparison } from '@sunpatch/rules/trends/weeks';
import type { TFunction } from 'i18next';

import type { Formats } from '@/hooks/useFormats';

export type Voice = { t: TFunction; formats: Formats };

export function describeMark({ t, formats }: Voice, { change, name, day }: MedicineMark): string {
  return t(`trends.mark.${change}`, { name, day: formats.day(day, 'short') });
}

export function describeWeek({ t, formats }: Voice, { from, to }: DayRange): string {
  return t('weeks.range', { from: formats.day(from, 'short'), to: formats.day(to, 'short') });
}

/** How many days a comparison rests on, or why it is held back. */
export function describeBasis(voice: Voice, { earlier, later, items }: WeekComparison): string {
  const { t } = voice;
  return t(items.length > 0 ? 'weeks.basis' : 'weeks.tooFew', {
    least: LEAST_DAYS_TO_COMPARE,
    earlier: describeWeek(voice, earlier.range),
    later: describeWeek(voice, later.range),
    earlierDays: t('weeks.days', { count: earlier.daysLogged }),
    laterDays: t('weeks.days', { count: later.daysLogged }),
  });
}
