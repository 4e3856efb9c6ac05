import type { ScoredDay } from '@sunpatch/rules/assessments/kind';
import type { MeasurePoint } from '@sunpatch/rules/care/measures';
import { DOSE_COUNT_KEYS, findLowestItems } from '@sunpatch/rules/reports/vetReport';
import type { ReportedMedicine, VetReport } from '@sunpatch/rules/reports/vetReport';

import type { TextContext } from '@/features/trends';

/** `lines` is empty when nothing was recorded. */
type Observation = { kind: 'weight' | 'breathing' | 'symptoms'; lines: string[] };

/** Example: "Total 33 · Appetite 2, Mobility 1". */
export function describeLowDay({ t }: TextContext, { total, scores }: ScoredDay): string {
  const items = findLowestItems(scores).map(
    (item) => `${t(`scoreItems.${item}.name`)}\u00A0${scores[item]}`,
  );
  return t('report.lowDay', { total, items: items.join(', ') });
}

/** Example: "Joint chew: 11 given, 1 missed". Zero counts other than `given` are omitted. */
export function describeDoses({ t }: TextContext, { name, tally }: ReportedMedicine): string {
  const counts = DOSE_COUNT_KEYS.filter((key) => key === 'given' || tally[key] > 0).map(
    (key) => `${tally[key]} ${t(`report.doseCounts.${key}`).toLowerCase()}`,
  );
  return `${name}: ${counts.join(', ')}`;
}

function describeSeries(
  { t, formats }: TextContext,
  points: MeasurePoint[],
  formatValue: (value: number) => string,
): string[] {
  const formatPoint = ({ day, value }: MeasurePoint): { day: string; value: string } => ({
    day: formats.day(day, 'short'),
    value: formatValue(value),
  });
  const values = points.map(({ value }) => value);
  const count = points.length;
  const lines: string[] = [];
  if (count >= 1) lines.push(t('report.lastReading', formatPoint(points.at(-1)!)));
  if (count >= 2) lines.push(t('report.firstReading', formatPoint(points[0]!)));
  if (count >= 3) {
    lines.push(
      t('report.readingRange', { count, min: Math.min(...values), max: Math.max(...values) }),
    );
  }
  return lines;
}

function describeSymptoms({ t }: TextContext, { symptoms }: VetReport): string[] {
  if (symptoms.length === 0) return [];
  const countsByName = new Map<string, number>();
  for (const { symptom } of symptoms) {
    const name = t(`symptoms.${symptom}`);
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  }
  const descriptions = [...countsByName]
    .sort(([, countA], [, countB]) => countB - countA)
    .map(([symptom, count]) => t('report.symptomCount', { symptom, count }));
  return [descriptions.join(', ')];
}

/** Summarises weight, breathing and symptoms. The preview shows only the first line of each. */
export function describeObservations(context: TextContext, report: VetReport): Observation[] {
  const { weight, breathing } = report;
  const formatWeight = (value: number): string => `${value} ${weight.unit}`;
  const formatBreathingRate = (value: number): string => context.t('report.breaths', { value });
  return [
    { kind: 'weight', lines: describeSeries(context, weight.points, formatWeight) },
    { kind: 'breathing', lines: describeSeries(context, breathing, formatBreathingRate) },
    { kind: 'symptoms', lines: describeSymptoms(context, report) },
  ];
}
