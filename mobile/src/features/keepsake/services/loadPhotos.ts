import { getPhotoKeys } from '@sunpatch/rules/keepsakes/contents';
import {
  COVER_BUDGET,
  encodeWithinBudget,
  MEMORY_PHOTOS_BUDGET,
} from '@sunpatch/rules/keepsakes/photoBudget';
import type { EmbeddedPhoto } from '@sunpatch/rules/keepsakes/photoBudget';
import { Refusal } from '@sunpatch/rules/refusals';
import pLimit from 'p-limit';

import type { LoadedMemory, LoadedVolume, Volume } from '../types';

export type LoadProgress = { loadedCount: number; totalCount: number };

type LoadOptions = {
  encodePhoto: (photoKey: string, longestSide: number) => Promise<EmbeddedPhoto>;
  /** After an abort, no further photo is read and `onProgress` is not called. */
  signal: AbortSignal;
  onProgress: (progress: LoadProgress) => void;
};

// Each photo is fully decoded, so this also bounds memory use.
const MAX_CONCURRENT_PHOTOS = 3;

export function isPhotoMissing({ photoKey, photo }: LoadedMemory): boolean {
  return photoKey !== null && photo === null;
}

export function isCoverMissing({ coverKey, coverPhoto }: LoadedVolume): boolean {
  return coverKey !== null && coverPhoto === null;
}

function ignoreUnreachable(error: unknown): null {
  if (error instanceof Refusal && error.code === 'unreachable') return null;
  throw error;
}

/** Encodes the volume's photos as data URIs. A photo that cannot be downloaded becomes null. */
export async function loadPhotos(
  volume: Volume,
  { encodePhoto, signal, onProgress }: LoadOptions,
): Promise<LoadedVolume> {
  const memoryPhotoCount = getPhotoKeys(volume.memories).length;
  const totalCount = memoryPhotoCount + (volume.coverKey ? 1 : 0);
  let loadedCount = 0;
  if (totalCount > 0) onProgress({ loadedCount, totalCount });

  async function loadPhoto(photoKey: string | null, budget: number): Promise<EmbeddedPhoto | null> {
    if (!photoKey || signal.aborted) return null;
    const photo = await encodeWithinBudget(budget, (side) => encodePhoto(photoKey, side)).catch(
      ignoreUnreachable,
    );
    loadedCount += 1;
    if (!signal.aborted) onProgress({ loadedCount, totalCount });
    return photo;
  }

  // The cover loads first, because a memory with the same key would download to the same file.
  const coverPhoto = await loadPhoto(volume.coverKey, COVER_BUDGET);
  const limit = pLimit(MAX_CONCURRENT_PHOTOS);
  const photoBudget = MEMORY_PHOTOS_BUDGET / Math.max(1, memoryPhotoCount);
  const memories = await Promise.all(
    volume.memories.map(async (memory) => ({
      ...memory,
      photo: await limit(() => loadPhoto(memory.photoKey, photoBudget)),
    })),
  );
  return { ...volume, coverPhoto, memories };
}
