import { monthOf, shiftDay, withinRange } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';

import { useMemberSelector } from '@/services/store';
import { selectStoredMonths, useRecords } from '@/sync';
import type { Saved } from '@/sync';

// More than one, since a stored month may hold only later days, or only deleted ones.
const MONTHS_SEARCHED = 3;

/** The newest assessment before a day, however long ago it was. */
export function useLastEntry(petId: string, before: Day): Saved<'assessment'> | undefined {
  const months = useMemberSelector((state) => selectStoredMonths(state, 'assessment', petId));
  const first = months.filter((month) => month <= monthOf(before)).at(-MONTHS_SEARCHED);
  const range = { from: first ? `${first}-01` : '', to: shiftDay(before, -1) };
  return withinRange(useRecords('assessment', { petId, ...range }).records, range).at(-1);
}
