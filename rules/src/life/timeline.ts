import { compareText, localDay } from '../days';
import type { Day } from '../days';

type Dated = { takenOn: Day | null; createdAt: string };

/** A memory with no date of its own stands on the day that it was added. */
export function dayOfMemory({ takenOn, createdAt }: Dated): Day {
  return takenOn ?? localDay(new Date(createdAt));
}

export function newestFirst<Memory extends Dated>(memories: readonly Memory[]): Memory[] {
  return memories
    .map((memory) => ({ memory, day: dayOfMemory(memory) }))
    .sort(
      (a, b) => compareText(b.day, a.day) || compareText(b.memory.createdAt, a.memory.createdAt),
    )
    .map(({ memory }) => memory);
}
