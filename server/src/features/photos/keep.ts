import { MOST_MEMBER_GIGABYTES, PHOTO_SIZES } from '@sunpatch/rules/life/photos';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, ne, sql, sum } from 'drizzle-orm';

import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { spendAllowance } from '../allowances/spend';
import type { Allowance } from '../allowances/spend';
import { PHOTO_TYPE, photoPath } from './files';
import type { ReceivedPhoto } from './receive';
import { media } from './tables';

const UPLOADS: Allowance = {
  name: 'uploads',
  most: 1_000,
  hours: 1,
  refusal: (wait) => `That is a lot of photos at once. Please try again in ${wait}.`,
};

const IN_AN_HOUR = sql`now() + interval '1 hour'`;
const IN_A_WEEK = sql`now() + interval '7 days'`;

async function assertWithinQuota(tx: Queries, uploaderId: string): Promise<void> {
  const [held] = await tx
    .select({ bytes: sum(media.bytes).mapWith(Number) })
    .from(media)
    .where(and(eq(media.uploaderId, uploaderId), ne(media.state, 'leaving')));
  if (held!.bytes <= MOST_MEMBER_GIGABYTES * 1024 ** 3) return;
  throw new Refusal(
    'too_large',
    `Your photos have reached the limit of ${MOST_MEMBER_GIGABYTES} GB. Deleting some makes room within the hour.`,
  );
}

/** Makes the photo's row, or renews the one that an earlier try made. True if its files are still to write. */
async function reserve(
  tx: Queries,
  uploaderId: string,
  { key, files }: ReceivedPhoto,
): Promise<boolean> {
  // This also makes one member's uploads take turns, which keeps the quota exact.
  await spendAllowance(tx, UPLOADS, uploaderId);
  const bytes = files.full.length + files.thumb.length;
  const [row] = await tx
    .insert(media)
    .values({ key, uploaderId, bytes, state: 'arriving', keptUntil: IN_AN_HOUR })
    .onConflictDoUpdate({
      target: media.key,
      set: {
        bytes: sql`greatest(${media.bytes}, ${bytes})`,
        keptUntil: sql`greatest(${media.keptUntil}, ${IN_AN_HOUR})`,
      },
      setWhere: and(eq(media.uploaderId, uploaderId), ne(media.state, 'leaving')),
    })
    .returning({ state: media.state });
  if (!row) throw new Refusal('conflict', 'That photo’s id is taken. Please choose it again.');
  if (row.state !== 'arriving') return false;
  await assertWithinQuota(tx, uploaderId);
  return true;
}

/** Stores an upload. Safe to repeat: the picture under a key never changes once it is whole. */
export async function keepPhoto(
  parts: ServerParts,
  uploaderId: string,
  photo: ReceivedPhoto,
): Promise<void> {
  if (!(await parts.db.transaction((tx) => reserve(tx, uploaderId, photo)))) return;
  await Promise.all(
    PHOTO_SIZES.map((size) =>
      parts.media.put(photoPath(photo.key, size), photo.files[size], { contentType: PHOTO_TYPE }),
    ),
  );
  await parts.db
    .update(media)
    .set({ state: 'uploaded', keptUntil: IN_A_WEEK })
    .where(and(eq(media.key, photo.key), eq(media.state, 'arriving')));
}
