import { compareText } from '../days';
import type { Day } from '../days';
import { newestFirst } from '../life/timeline';
import type { RecordOf } from '../sync/kinds';

export type KeepsakeMemory = Pick<
  RecordOf<'memory'>,
  'photoKey' | 'caption' | 'takenOn' | 'createdAt'
>;

export type KeepsakeDate = { date: Day; title: string };

// A volume's photos share one size budget, so more photos would each print at too low a resolution.
const MAX_PHOTOS_PER_VOLUME = 100;
const MAX_MEMORIES_PER_VOLUME = 200;

export function getPhotoKeys(memories: readonly KeepsakeMemory[]): string[] {
  return memories.flatMap(({ photoKey }) => photoKey ?? []);
}

/** Sorts `memories` oldest first and splits them into volumes. Returns at least one volume. */
export function splitIntoVolumes(memories: readonly KeepsakeMemory[]): KeepsakeMemory[][] {
  let volume: KeepsakeMemory[] = [];
  let photoCount = 0;
  const volumes = [volume];
  for (const memory of newestFirst(memories).reverse()) {
    const exceedsPhotoLimit = memory.photoKey !== null && photoCount === MAX_PHOTOS_PER_VOLUME;
    if (exceedsPhotoLimit || volume.length === MAX_MEMORIES_PER_VOLUME) {
      volume = [];
      photoCount = 0;
      volumes.push(volume);
    }
    volume.push(memory);
    if (memory.photoKey !== null) photoCount += 1;
  }
  return volumes;
}

/** Merges both lists in date order. A milestone replaces a `lifeEvents` entry on the same date. */
export function mergeDates(
  milestones: readonly KeepsakeDate[],
  lifeEvents: readonly { date: Day | null; title: string }[],
): KeepsakeDate[] {
  const milestoneDates = new Set(milestones.map(({ date }) => date));
  const otherEvents = lifeEvents.flatMap(({ date, title }) =>
    date && !milestoneDates.has(date) ? { date, title } : [],
  );
  return [...otherEvents, ...milestones].sort((a, b) => compareText(a.date, b.date));
}
