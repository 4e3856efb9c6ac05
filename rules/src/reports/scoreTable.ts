import type { ScoredDay } from '../assessments/kind';
import { SCORE_ITEMS } from '../assessments/scoring';
import type { DayStatus, ScoreItem } from '../assessments/scoring';
import { toCsv } from '../csv';

export type ScoreTableWords = {
  columns: Record<'day' | 'pet' | 'total' | 'status' | 'note', string>;
  item: (item: ScoreItem) => string;
  status: (status: DayStatus) => string;
};

/** One header row, then one row for each logged day. */
export function scoreTableCsv(
  petName: string,
  entries: readonly ScoredDay[],
  words: ScoreTableWords,
): string {
  const { columns } = words;
  return toCsv([
    [
      columns.day,
      columns.pet,
      ...SCORE_ITEMS.map(words.item),
      columns.total,
      columns.status,
      columns.note,
    ],
    ...entries.map(({ day, scores, total, dayStatus, note }) => [
      day,
      petName,
      ...SCORE_ITEMS.map((item) => scores[item]),
      total,
      words.status(dayStatus),
      note,
    ]),
  ]);
}
