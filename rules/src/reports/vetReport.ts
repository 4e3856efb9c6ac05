import type { ScoredDay } from '../assessments/kind';
import { itemsToRaise, SCORE_ITEMS } from '../assessments/scoring';
import type { ScoreItem } from '../assessments/scoring';
import { trendOf } from '../assessments/trend';
import type { Trend } from '../assessments/trend';
import { compareEntries, tallyDoses } from '../care/doses';
import type { CareLog, DoseTally } from '../care/doses';
import { breathingSeries, weightSeries } from '../care/measures';
import type { MeasurePoint } from '../care/measures';
import { currentMedicines, medicineMarks, scheduleOn } from '../care/medicines';
import type { Medicine, MedicineMark } from '../care/medicines';
import { withinRange } from '../days';
import type { DayRange } from '../days';
import { inWrittenOrder } from '../decisions/order';
import type { RecordOf } from '../sync/kinds';
import { letterMarks } from '../trends/lines';
import type { Lettered } from '../trends/lines';
import { compareWeeks } from '../trends/weeks';
import type { WeekComparison } from '../trends/weeks';

/** One pet's records. Records outside the report's range are ignored. */
export type ReportSources = CareLog & {
  assessments: readonly ScoredDay[];
  weights: readonly RecordOf<'weight'>[];
  breathing: readonly RecordOf<'breathing'>[];
  symptoms: readonly RecordOf<'symptom'>[];
  questions: readonly RecordOf<'vetQuestion'>[];
};

export const DOSE_COUNT_KEYS = ['given', 'skipped', 'refused', 'missed'] as const;

export type ReportedMedicine = Pick<Medicine, 'name' | 'amount' | 'schedule'> & {
  tally: DoseTally;
};

/** The data shared by the on-screen preview and the PDF. */
export type VetReport = {
  trend: Trend;
  weeks: WeekComparison;
  /** Difficult days and days with a low item, newest first. */
  lowDays: ScoredDay[];
  /** The medicines in use on the range's last day. */
  medicines: ReportedMedicine[];
  marks: Lettered<MedicineMark>[];
  weight: ReturnType<typeof weightSeries>;
  breathing: MeasurePoint[];
  symptoms: RecordOf<'symptom'>[];
  /** The questions not yet marked as asked, oldest first. */
  questions: string[];
};

function isLowDay({ dayStatus, scores }: ScoredDay): boolean {
  return dayStatus === 'difficult' || itemsToRaise(scores).length > 0;
}

/** The items at or below their warning threshold or, if there are none, those with the minimum score. */
export function findLowestItems(scores: ScoredDay['scores']): ScoreItem[] {
  const flaggedItems = itemsToRaise(scores);
  if (flaggedItems.length > 0) return flaggedItems;
  const minScore = Math.min(...SCORE_ITEMS.map((item) => scores[item]));
  return SCORE_ITEMS.filter((item) => scores[item] === minScore);
}

export function buildVetReport(sources: ReportSources, range: DayRange, now: number): VetReport {
  const trend = trendOf(sources.assessments, range);
  return {
    trend,
    weeks: compareWeeks(sources.assessments, range.to),
    lowDays: trend.entries.filter(isLowDay).reverse(),
    medicines: currentMedicines(sources.medicines, range.to).map((medicine) => ({
      name: medicine.name,
      amount: medicine.amount,
      schedule: scheduleOn(medicine, range.to),
      tally: tallyDoses(sources, medicine, range, now),
    })),
    marks: letterMarks(medicineMarks(sources.medicines, range), range),
    weight: weightSeries(sources.weights, range),
    breathing: breathingSeries(sources.breathing, range),
    symptoms: withinRange(sources.symptoms, range).sort(compareEntries),
    questions: inWrittenOrder(sources.questions)
      .filter(({ asked }) => !asked)
      .map(({ text }) => text),
  };
}

export function isReportEmpty(report: VetReport): boolean {
  const { trend, medicines, weight, breathing, symptoms, questions } = report;
  const lists = [trend.entries, medicines, weight.points, breathing, symptoms, questions];
  return lists.every((list) => list.length === 0);
}
