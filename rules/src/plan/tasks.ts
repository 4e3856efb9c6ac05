import { endOfDay } from 'date-fns/endOfDay';

import { compareText } from '../days';
import type { PetStanding } from '../pets/pet';
import type { RecordOf } from '../sync/kinds';

export const TASK_GROUPS = ['overdue', 'today', 'later', 'done'] as const;

export type TaskGroup = (typeof TASK_GROUPS)[number];

export type Task = RecordOf<'task'>;

const NEXT_DUE_COUNT = 3;
const UNDATED = '9';

/** Those with no pet or a living one, earliest first and undated last. */
export function currentTasks<Each extends Task>(
  tasks: readonly Each[],
  pets: readonly PetStanding[],
): Each[] {
  const living = new Set(pets.filter(({ status }) => status === 'living').map(({ id }) => id));
  return tasks
    .filter(({ petId }) => !petId || living.has(petId))
    .sort(
      (a, b) =>
        compareText(a.dueAt ?? UNDATED, b.dueAt ?? UNDATED) ||
        compareText(a.createdAt, b.createdAt) ||
        compareText(a.id, b.id),
    );
}

export function nextDue<Each extends Task>(current: readonly Each[]): Each[] {
  return current.filter(({ done, dueAt }) => !done && dueAt).slice(0, NEXT_DUE_COUNT);
}

export function isOverdue({ done, dueAt }: Task, now: number): boolean {
  return !done && dueAt !== null && Date.parse(dueAt) < now;
}

export function groupTasks<Each extends Task>(
  current: readonly Each[],
  now: number,
): Record<TaskGroup, Each[]> {
  const tonight = endOfDay(now).toISOString();
  function groupOf(task: Task): TaskGroup {
    if (task.done) return 'done';
    if (!task.dueAt || task.dueAt > tonight) return 'later';
    return isOverdue(task, now) ? 'overdue' : 'today';
  }

  const groups: Record<TaskGroup, Each[]> = { overdue: [], today: [], later: [], done: [] };
  for (const task of current) groups[groupOf(task)].push(task);
  groups.done.sort((a, b) => compareText(b.updatedAt, a.updatedAt));
  return groups;
}
