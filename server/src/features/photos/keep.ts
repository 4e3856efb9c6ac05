import { MOST_MEMBER_GIGABYTES, PHOTO_SIZES } from '@sunpatch/rules/life/photos';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, ne, sql, sum } from 'drizzle-orm';

import type { Queries } from '../../db/connect';
import { takeTurn } from '../../db/locks';
import type { ServerParts } from '../../parts';
import { PHOTO_TYPE, photoPath } from './files';
import type { ReceivedPhoto } from './receive';
import { media } from './tables';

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

/** Inserts the photo's row, or renews an earlier attempt's. True if the files are not yet stored. */
async function reservePhotoRow(
  tx: Queries,
  uploaderId: string,
  { key, files }: ReceivedPhoto,
): Promise<boolean> {
  // Serializes one member's uploads, which keeps the quota exact.
  await takeTurn(tx, `photo-quota:${uploaderId}`);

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
  if (!(await parts.db.transaction((tx) => reservePhotoRow(tx, uploaderId, photo)))) return;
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
