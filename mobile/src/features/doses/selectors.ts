import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { comingDoseReminders } from '@sunpatch/rules/care/doseReminders';
import { localDay, shiftDay } from '@sunpatch/rules/days';

import { selectPets } from '@/features/pets';
import type { MemberState } from '@/services/store';
import { selectRecords } from '@/sync';

// Yesterday in the pet's home can be three days back on a phone across the date line.
const DAYS_BACK = 3;

export const selectDoseReminders = createSelector(
  [
    selectPets,
    (state: MemberState) => selectRecords(state, 'medicine'),
    (state: MemberState, now: number) =>
      selectRecords(state, 'dose', { from: shiftDay(localDay(new Date(now)), -DAYS_BACK) }),
    (_state: MemberState, now: number) => now,
    (_state: MemberState, _now: number, most: number) => most,
  ],
  (pets, medicines, doses, now, most) => comingDoseReminders({ pets, medicines, doses }, now, most),
  // The default would keep a list for every minute that passes.
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);
