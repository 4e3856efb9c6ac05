import type { MedicineMark } from '@sunpatch/rules/care/medicines';
import type { Day, DayRange } from '@sunpatch/rules/days';
import type { Lettered } from '@sunpatch/rules/trends/lines';
import { LEAST_DAYS_TO_COMPARE } from '@sunpatch/rules/trends/weeks';
import type { WeekComparison } from '@sunpatch/rules/trends/weeks';
import type { TFunction } from 'i18next';

import type { Formats } from '@/hooks/useFormats';

export type TextContext = { t: TFunction; formats: Formats };

type LegendEntry = { letter: string; text: string };

/** A chart's legend. Medicines that began, or ended, on the same day share one entry. */
export function buildMarkLegend(
  { t, formats }: TextContext,
  marks: readonly Lettered<MedicineMark>[],
): LegendEntry[] {
  const groups = new Map<string, Lettered<MedicineMark>[]>();
  for (const mark of marks) {
    const groupKey = `${mark.day}/${mark.change}`;
    groups.set(groupKey, [...(groups.get(groupKey) ?? []), mark]);
  }
  return [...groups.values()].map((group) => {
    const { letter, change, day } = group[0]!;
    const name = group.map((mark) => mark.name).join(', ');
    return { letter, text: t(`trends.mark.${change}`, { name, day: formats.day(day, 'short') }) };
  });
}

export function describeWeek({ t, formats }: TextContext, { from, to }: DayRange): string {
  return t('weeks.range', { from: formats.day(from, 'short'), to: formats.day(to, 'short') });
}

export function getWeeksTitle(t: TFunction, { later }: WeekComparison, today: Day): string {
  return t(later.range.to === today ? 'weeks.title' : 'weeks.titleOfPast');
}

/** States each week's count of logged days, and the minimum if either count is below it. */
export function describeBasis(
  context: TextContext,
  { earlier, later, items }: WeekComparison,
): string {
  const { t } = context;
  return t(items.length > 0 ? 'weeks.basis' : 'weeks.tooFew', {
    least: LEAST_DAYS_TO_COMPARE,
    earlier: describeWeek(context, earlier.range),
    later: describeWeek(context, later.range),
    earlierDays: t('weeks.days', { count: earlier.daysLogged }),
    laterDays: t('weeks.days', { count: later.daysLogged }),
  });
}
