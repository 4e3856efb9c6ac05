import { withinRange } from '../days';
import type { Day, DayRange } from '../days';
import type { RecordOf } from '../sync/kinds';
import { compareEntries } from './doses';
import type { WeightUnit } from './kinds';

export type MeasurePoint = { day: Day; value: number };

const KG_PER_LB = 0.45359237;

/** To about the precision that a home scale has. */
export function weightIn(wanted: WeightUnit, weight: { value: number; unit: WeightUnit }): number {
  if (weight.unit === wanted) return weight.value;
  const value = wanted === 'kg' ? weight.value * KG_PER_LB : weight.value / KG_PER_LB;
  return Number(value.toPrecision(value < 100 ? 3 : 4));
}

/** Every weighing in a range, oldest first, in the unit of the newest. */
export function weightSeries(
  weights: readonly RecordOf<'weight'>[],
  range: DayRange,
): { unit: WeightUnit; points: MeasurePoint[] } {
  const entries = withinRange(weights, range).sort(compareEntries);
  const unit = entries.at(-1)?.unit ?? 'kg';
  return {
    unit,
    points: entries.map((entry) => ({ day: entry.day, value: weightIn(unit, entry) })),
  };
}

/** Every count in a range, oldest first, in breaths a minute. */
export function breathingSeries(
  counts: readonly RecordOf<'breathing'>[],
  range: DayRange,
): MeasurePoint[] {
  return withinRange(counts, range)
    .sort(compareEntries)
    .map(({ day, rate }) => ({ day, value: rate }));
}
