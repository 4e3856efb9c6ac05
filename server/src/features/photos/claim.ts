import { PHOTO_FIELDS } from '@sunpatch/rules/life/photos';
import type { PicturedKind } from '@sunpatch/rules/life/photos';
import { Refusal } from '@sunpatch/rules/refusals';
import type { Fields } from '@sunpatch/rules/sync/records';
import { and, inArray, sql } from 'drizzle-orm';

import { mayAttachPhoto } from '../../access/photos';
import type { Queries } from '../../db/connect';
import type { WriteAttempt } from '../sync/storedKind';
import { media } from './tables';

/**
 * Call it before storing keys in a record or a post. It refuses, naming `field`, unless every
 * photo is the member's own, and holds off the sweep until the write has had time to finish.
 */
export async function claimPhotos(
  db: Queries,
  memberId: string,
  keys: readonly string[],
  field: string,
): Promise<void> {
  const wanted = [...new Set(keys)];
  if (wanted.length === 0) return;
  const { rowCount } = await db
    .update(media)
    .set({ state: 'claimed', uploaderId: memberId, keptUntil: sql`now() + interval '10 minutes'` })
    .where(and(inArray(media.key, wanted), mayAttachPhoto(memberId)));
  if (rowCount === wanted.length) return;
  throw Refusal.ofField(field, 'We couldn’t find that photo. Please choose it again.');
}

/** Whoever may edit a record may keep the photo that it already holds. */
export async function claimPhotoOf<Kind extends PicturedKind>(
  kind: Kind,
  { db, memberId, content, stored }: WriteAttempt<Kind>,
): Promise<void> {
  const field = PHOTO_FIELDS[kind];
  const [key, held] = [content, stored].map((fields) => (fields as Fields | null)?.[field]);
  if (typeof key === 'string' && key !== held) await claimPhotos(db, memberId, [key], field);
}
