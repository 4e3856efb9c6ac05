import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Day } from '@sunpatch/rules/days';
import { dayOfMemory, newestFirst } from '@sunpatch/rules/life/timeline';

import type { Saved } from '@/sync';

export type Memory = Saved<'memory'>;

/** One memory, or up to `MAX_PHOTOS_PER_ROW` uncaptioned photos of the same day. */
export type TimelineRow = { day: Day; isFirstOfDay: boolean; memories: [Memory, ...Memory[]] };

const MAX_PHOTOS_PER_ROW = 3;

function isPhotoOnly({ caption, otherVersions, refusal }: Memory): boolean {
  return !caption && otherVersions.length === 0 && !refusal;
}

function canAppendToRow(row: TimelineRow, memory: Memory): boolean {
  return (
    row.memories.length < MAX_PHOTOS_PER_ROW && isPhotoOnly(row.memories[0]) && isPhotoOnly(memory)
  );
}

/** Groups `memories` into rows, newest day first. Memoised on the array's identity. */
export const buildTimelineRows = weakMapMemoize((memories: readonly Memory[]): TimelineRow[] => {
  const rows: TimelineRow[] = [];
  for (const memory of newestFirst(memories)) {
    const day = dayOfMemory(memory);
    const lastRow = rows[rows.length - 1];
    const isSameDay = lastRow?.day === day;
    if (isSameDay && canAppendToRow(lastRow, memory)) {
      lastRow.memories.push(memory);
    } else {
      rows.push({ day, isFirstOfDay: !isSameDay, memories: [memory] });
    }
  }
  return rows;
});
