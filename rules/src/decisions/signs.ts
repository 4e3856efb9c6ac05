import type { ScoredDay } from '../assessments/kind';
import { eachDay, lastDays, withinRange } from '../days';
import type { Day, DayRange } from '../days';
import type { WatchedDays } from './kinds';

/** The measurable part of a sign: so many `days` of a kind `within` a stretch. */
export type Threshold = { watches: WatchedDays; days: number; within: number };

export type SignNotice = { seenOn: Day; threshold: string };

type Sign = { [Field in keyof Threshold]?: Threshold[Field] | null };

export const LOW_WATCHED_SCORE = 3;

const DAYS_SEARCHED_FOR_EASING = 90;

export function thresholdOf({ watches, days, within }: Sign): Threshold | null {
  return watches && days && within ? { watches, days, within } : null;
}

function isWatched(watches: WatchedDays, { dayStatus, scores }: ScoredDay): boolean {
  if (watches === 'difficult') return dayStatus === 'difficult';
  if (watches === 'not_good') return dayStatus !== 'good';
  return scores[watches] <= LOW_WATCHED_SCORE;
}

/** How many days count towards a threshold in the stretch that ends on `day`. */
export function countWatched(
  { watches, within }: Threshold,
  entries: readonly ScoredDay[],
  day: Day,
): number {
  return withinRange(entries, lastDays(within, day)).filter((entry) => isWatched(watches, entry))
    .length;
}

/** Records that the member has been told. It covers the threshold only as it stands now. */
export function noticeOf({ watches, days, within }: Threshold, today: Day): SignNotice {
  return { seenOn: today, threshold: `${watches}:${days}:${within}` };
}

/** The days whose entries `isWorthSaying` reads. */
export function rangeToJudge({ within }: Threshold, today: Day): DayRange {
  return lastDays(DAYS_SEARCHED_FOR_EASING + within, today);
}

/**
 * A sign is said once for each time it is reached. To count as another time, things must have
 * eased in between, and the days that reach it must all be new since the member was told.
 */
export function isWorthSaying(
  threshold: Threshold,
  notice: SignNotice | undefined,
  entries: readonly ScoredDay[],
  today: Day,
): boolean {
  const isReached = (counted: readonly ScoredDay[], day: Day): boolean =>
    countWatched(threshold, counted, day) >= threshold.days;
  if (notice?.threshold !== noticeOf(threshold, today).threshold) return isReached(entries, today);

  const sinceTold = entries.filter(({ day }) => day > notice.seenOn);
  return (
    isReached(sinceTold, today) &&
    eachDay(lastDays(DAYS_SEARCHED_FOR_EASING, today)).some(
      (day) => day > notice.seenOn && !isReached(entries, day),
    )
  );
}
