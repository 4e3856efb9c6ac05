import { countDays, withinRange } from '../days';
import type { DayRange } from '../days';
import type { ScoredDay } from './kind';
import type { DayStatus } from './scoring';

export const TREND_SPANS = [7, 30, 90] as const;

export type TrendSpan = (typeof TREND_SPANS)[number];

export type Trend = {
  range: DayRange;
  /** The logged days, oldest first. A day without an entry is a gap, never a zero. */
  entries: ScoredDay[];
  daysInRange: number;
  hasEnoughDays: boolean;
  average: number | null;
  counts: Record<DayStatus, number>;
};

/** The mean to one decimal place, or null of nothing. */
export function averageOf(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return Math.round((values.reduce((sum, value) => sum + value, 0) * 10) / values.length) / 10;
}

export function trendOf(assessments: readonly ScoredDay[], range: DayRange): Trend {
  const entries = withinRange(assessments, range);
  const counts = { good: 0, monitor: 0, difficult: 0 };
  for (const { dayStatus } of entries) counts[dayStatus] += 1;
  return {
    range,
    entries,
    daysInRange: countDays(range),
    hasEnoughDays: entries.length >= 2,
    average: averageOf(entries.map(({ total }) => total)),
    counts,
  };
}
