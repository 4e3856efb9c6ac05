import type { KeepsakeDate, KeepsakeMemory } from '@sunpatch/rules/keepsakes/contents';
import type { EmbeddedPhoto } from '@sunpatch/rules/keepsakes/photoBudget';

/** The contents of one PDF. */
export type Volume = {
  petName: string;
  lifeSpan: string | null;
  /** Starts at 1. Null when the keepsake has a single volume. */
  number: number | null;
  coverKey: string | null;
  tribute: string | null;
  dates: KeepsakeDate[];
  memories: KeepsakeMemory[];
};

/** `photo` is null if the memory has no `photoKey`, or if its download failed. */
export type LoadedMemory = KeepsakeMemory & { photo: EmbeddedPhoto | null };

export type LoadedVolume = Omit<Volume, 'memories'> & {
  coverPhoto: EmbeddedPhoto | null;
  memories: LoadedMemory[];
};
