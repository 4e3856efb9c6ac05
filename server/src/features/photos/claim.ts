import { PHOTO_FIELDS } from '@sunpatch/rules/life/photos';
import type { PicturedKind } from '@sunpatch/rules/life/photos';
import { Refusal } from '@sunpatch/rules/refusals';
import type { Fields } from '@sunpatch/rules/sync/records';
import { and, inArray, sql } from 'drizzle-orm';

import { mayAttachPhoto } from '../../access/photos';
import type { Queries } from '../../db/connect';
import { predatesRestore } from '../sync/epoch';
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

/** Inserts a claimable row with no files, unless `key` already has a row. */
async function insertPlaceholderRow(db: Queries, key: string): Promise<void> {
  await db
    .insert(media)
    .values({ key, state: 'stray', bytes: 0, keptUntil: sql`now() + interval '10 minutes'` })
    .onConflictDoNothing();
}

/** Claims the photo key in `content`. An unchanged key needs no claim, so any editor may keep it. */
export async function claimRecordPhoto<Kind extends PicturedKind>(
  kind: Kind,
  { db, memberId, content, stored, updatedAt }: WriteAttempt<Kind>,
): Promise<void> {
  const field = PHOTO_FIELDS[kind];
  const key = (content as Fields | null)?.[field];
  const storedKey = (stored as Fields | null)?.[field];
  if (typeof key !== 'string' || key === storedKey) return;
  // A restore can lose the photo of a record that a device resends. The record must still be stored.
  if (await predatesRestore(db, updatedAt)) await insertPlaceholderRow(db, key);
  await claimPhotos(db, memberId, [key], field);
}
