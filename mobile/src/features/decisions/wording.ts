import type { WatchedDays } from '@sunpatch/rules/decisions/kinds';
import { LOW_WATCHED_SCORE } from '@sunpatch/rules/decisions/signs';
import type { Threshold } from '@sunpatch/rules/decisions/signs';
import type { TFunction } from 'i18next';

/** "3 difficult days" */
export function describeWatched(t: TFunction, watches: WatchedDays, count: number): string {
  if (watches === 'difficult' || watches === 'not_good') {
    return t(`signs.counted.${watches}`, { count });
  }
  const item = t(`scoreItems.${watches}.name`).toLowerCase();
  return t('signs.counted.item', { count, item, score: LOW_WATCHED_SCORE });
}

export function describeThreshold(t: TFunction, { watches, days, within }: Threshold): string {
  return t('signs.threshold', { days: describeWatched(t, watches, days), within });
}
