import type { ScoredDay } from '../assessments/kind';
import { SCORE_ITEMS } from '../assessments/scoring';
import type { ScoreItem } from '../assessments/scoring';
import { averageOf } from '../assessments/trend';
import { lastDays, shiftDay, withinRange } from '../days';
import type { Day, DayRange } from '../days';

export const LEAST_DAYS_TO_COMPARE = 3;

const WEEK = 7;

type Pair<Value> = { earlier: Value; later: Value };

export type WeekComparison = Pair<{ range: DayRange; daysLogged: number }> & {
  /** Each item's two averages. Empty when either week has too few days to stand on. */
  items: (Pair<number> & { item: ScoreItem })[];
};

/** A range, lengthened if need be to hold the two weeks that end with it. */
export function withBothWeeks({ from, to }: DayRange): DayRange {
  const fortnight = lastDays(2 * WEEK, to);
  return from < fortnight.from ? { from, to } : fortnight;
}

/** The seven days that end on `lastDay`, beside the seven before them. */
export function compareWeeks(assessments: readonly ScoredDay[], lastDay: Day): WeekComparison {
  const ranges = [lastDays(WEEK, shiftDay(lastDay, -WEEK)), lastDays(WEEK, lastDay)] as const;
  const earlier = withinRange(assessments, ranges[0]);
  const later = withinRange(assessments, ranges[1]);
  const isFair = Math.min(earlier.length, later.length) >= LEAST_DAYS_TO_COMPARE;
  const average = (week: ScoredDay[], item: ScoreItem): number =>
    averageOf(week.map(({ scores }) => scores[item]))!;

  return {
    earlier: { range: ranges[0], daysLogged: earlier.length },
    later: { range: ranges[1], daysLogged: later.length },
    items: (isFair ? SCORE_ITEMS : []).map((item) => ({
      item,
      earlier: average(earlier, item),
      later: average(later, item),
    })),
  };
}
