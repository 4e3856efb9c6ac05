import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';

import { eachDay, localDay, monthOf, noonOf, shiftDay } from '../days';
import type { Day, DayRange } from '../days';

export function monthRange(month: string): DayRange {
  const from = `${month}-01`;
  return { from, to: localDay(endOfMonth(noonOf(from))) };
}

export function shiftMonth(month: string, months: number): string {
  return monthOf(localDay(addMonths(noonOf(`${month}-01`), months)));
}

/**
 * The whole weeks that cover a month, so with days of the months beside it.
 * `weekStart` is 0 for Sunday.
 */
export function weeksOf(month: string, weekStart: number): Day[][] {
  const { from, to } = monthRange(month);
  const lead = (noonOf(from).getDay() - weekStart + 7) % 7;
  const weeks: Day[][] = [];
  for (let first = shiftDay(from, -lead); first <= to; first = shiftDay(first, 7)) {
    weeks.push(eachDay({ from: first, to: shiftDay(first, 6) }));
  }
  return weeks;
}
