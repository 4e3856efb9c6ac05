/** The seven items of Dr. Alice Villalobos's HHHHHMM scale. Higher is always better. */
export const SCORE_ITEMS = [
  'pain',
  'appetite',
  'hydration',
  'hygiene',
  'happiness',
  'mobility',
  'more_good_days',
] as const;

export const DAY_STATUSES = ['good', 'monitor', 'difficult'] as const;

export type ScoreItem = (typeof SCORE_ITEMS)[number];
export type Scores = Record<ScoreItem, number>;
export type DayStatus = (typeof DAY_STATUSES)[number];

export const TOP_SCORE = 10;
export const TOP_TOTAL = TOP_SCORE * SCORE_ITEMS.length;
export const GOOD_FROM = 50;
export const MONITOR_FROM = 35;

const LOW_SCORE = 2;
const LOW_PAIN_COMFORT = 3;
const ONE_STEP_DOWN = { good: 'monitor', monitor: 'difficult', difficult: 'difficult' } as const;

/** The status that a total gives before any step down. */
export function bandOf(total: number): DayStatus {
  if (total >= GOOD_FROM) return 'good';
  return total >= MONITOR_FROM ? 'monitor' : 'difficult';
}

/** The items that lower the day's status. */
export function lowItems(scores: Scores): ScoreItem[] {
  return SCORE_ITEMS.filter((item) => scores[item] <= LOW_SCORE);
}

/** The items worth a call to the vet, which a good total can hide. */
export function itemsToRaise(scores: Scores): ScoreItem[] {
  return SCORE_ITEMS.filter(
    (item) => scores[item] <= (item === 'pain' ? LOW_PAIN_COMFORT : LOW_SCORE),
  );
}

export function scoreDay(scores: Scores): { total: number; dayStatus: DayStatus } {
  const total = SCORE_ITEMS.reduce((sum, item) => sum + scores[item], 0);
  const band = bandOf(total);
  return { total, dayStatus: lowItems(scores).length > 0 ? ONE_STEP_DOWN[band] : band };
}
