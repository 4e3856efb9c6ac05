import { withinRange } from '../days';
import type { Day, DayRange } from '../days';
import type { RecordOf } from '../sync/kinds';
import { compareEntries } from './doses';
import type { WeightUnit } from './kinds';

export type MeasurePoint = { day: Day; value: number };

const KG_PER_LB = 0.45359237;

/** To about the precision that a home scale has. */
function weightIn(wanted: WeightUnit, weight: { value: number; unit: WeightUnit }): number {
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

/**
 * Splits `points` into at most `bucketCount` runs and keeps each run's minimum and maximum, so that
 * no peak is lost. The first and last points are always kept.
 */
export function downsamplePoints(
  points: readonly MeasurePoint[],
  bucketCount: number,
): MeasurePoint[] {
  const bucketSize = Math.ceil(points.length / bucketCount);
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let start = 0; start < points.length; start += bucketSize) {
    const bucket = points.slice(start, start + bucketSize).sort((a, b) => a.value - b.value);
    keptPoints.add(bucket[0]).add(bucket.at(-1));
  }
  return points.filter((point) => keptPoints.has(point));
}

/** Round values for a chart's side, lowest first, that take in every one of `values`. */
export function ticksAround(values: readonly number[]): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  // A tight scale would make a wobble of the scales look like a fall.
  const margin = Math.max((high - low) * 0.05, high * 0.025);
  const rough = (high - low + 2 * margin) / 4;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * [1, 2, 5, 10].find((each) => each * power >= rough)!;
  const first = Math.max(0, Math.floor((low - margin) / step));
  const last = Math.ceil((high + margin) / step);
  return Array.from({ length: last - first + 1 }, (_, index) =>
    Number(((first + index) * step).toPrecision(6)),
  );
}
