import type { ScoredDay } from '../assessments/kind';
import { GOOD_FROM, MONITOR_FROM, SCORE_ITEMS, TOP_TOTAL } from '../assessments/scoring';
import { countDays, daysBetween } from '../days';
import type { Day, DayRange } from '../days';

export const TREND_LINES = ['total', ...SCORE_ITEMS] as const;

export type TrendLine = (typeof TREND_LINES)[number];

export const TOTAL_TICKS = [0, MONITOR_FROM, GOOD_FROM, TOP_TOTAL];

export const TOTAL_BANDS = [
  { from: 0, to: MONITOR_FROM, tone: 'difficult' },
  { from: MONITOR_FROM, to: GOOD_FROM, tone: 'monitor' },
  { from: GOOD_FROM, to: TOP_TOTAL, tone: 'good' },
] as const;

const MOST_LETTERS_ACROSS = 11;

export function pointsOf(
  entries: readonly ScoredDay[],
  line: TrendLine,
): { day: Day; value: number }[] {
  return entries.map(({ day, total, scores }) => ({
    day,
    value: line === 'total' ? total : scores[line],
  }));
}

export type Lettered<Mark> = Mark & { letter: string; leads: boolean };

/**
 * Gives marks, oldest first, the letters that tie a chart to its key. Marks too close to be
 * labelled apart share a letter, which is drawn on the one that `leads`.
 */
export function letterMarks<Mark extends { day: Day }>(
  marks: readonly Mark[],
  range: DayRange,
): Lettered<Mark>[] {
  const leastGap = countDays(range) / MOST_LETTERS_ACROSS;
  const leaders: Day[] = [];
  return marks.map((mark) => {
    const last = leaders.at(-1);
    const leads = !last || daysBetween(last, mark.day) >= leastGap;
    if (leads) leaders.push(mark.day);
    return { ...mark, leads, letter: String.fromCharCode(64 + leaders.length) };
  });
}
