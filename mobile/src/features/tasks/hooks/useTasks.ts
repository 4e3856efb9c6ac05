import { createSelector } from '@reduxjs/toolkit';
import { currentTasks } from '@sunpatch/rules/plan/tasks';

import { selectPets } from '@/features/pets';
import { useMemberSelector } from '@/services/store';
import type { MemberState } from '@/services/store';
import { selectRecords } from '@/sync';
import type { Saved } from '@/sync';

export type SavedTask = Saved<'task'>;

const selectTasks = createSelector(
  [(state: MemberState) => selectRecords(state, 'task'), selectPets],
  (tasks, pets) => currentTasks(tasks, pets),
);

/** Earliest first, without those of a remembered pet. */
export function useTasks(): SavedTask[] {
  return useMemberSelector(selectTasks);
}
