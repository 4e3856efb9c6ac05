import { lastDays } from '@sunpatch/rules/days';
import { LONGEST_SIGN_WINDOW } from '@sunpatch/rules/decisions/kinds';
import { countWatched } from '@sunpatch/rules/decisions/signs';
import type { Threshold } from '@sunpatch/rules/decisions/signs';

import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/sync';

/** Counts a pet's days towards any threshold, as of today. */
export function useWatchedCount(petId: string): (threshold: Threshold) => number {
  const today = useToday();
  const { records } = useRecords('assessment', { petId, ...lastDays(LONGEST_SIGN_WINDOW, today) });
  return (threshold) => countWatched(threshold, records, today);
}
