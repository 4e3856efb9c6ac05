import { countDays } from '../days';
import type { Day, DayRange } from '../days';

export const MOST_REPORT_DAYS = 180;

export type RangeProblem = 'reversed' | 'future' | 'tooLong';

export function findRangeProblem(range: DayRange, today: Day): RangeProblem | null {
  if (range.from > range.to) return 'reversed';
  if (range.to > today) return 'future';
  return countDays(range) > MOST_REPORT_DAYS ? 'tooLong' : null;
}
