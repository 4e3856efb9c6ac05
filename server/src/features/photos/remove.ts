import { PHOTO_SIZES } from '@sunpatch/rules/life/photos';
import { and, eq, gt, inArray, lte, not, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import { photoIsInUse } from '../../access/photos';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import type { RecurringJob } from '../feature';
import { memories, tributes } from '../life/tables';
import { pets } from '../pets/tables';
import { photoPath } from './files';
import { media } from './tables';

const PHOTOS_AT_ONCE = 8;

// More would keep the member waiting. Nobody can see the rest, and the next sweep takes them.
const MOST_DURING_A_REQUEST = 200;
// Keeps each statement far below the query timeout, however many photos are stored.
const SWEEP_BATCH_SIZE = 1_000;

async function release(tx: Queries, ...sources: SQLWrapper[]): Promise<string[]> {
  const released = await tx
    .update(media)
    .set({ keptUntil: media.createdAt })
    .where(sql`${media.key} in (${sql.join(sources, sql` union all `)})`)
    .returning({ key: media.key });
  return released.map(({ key }) => key);
}

function keysOfPets(tx: Queries, which: SQL): SQLWrapper[] {
  return [
    tx.select({ key: pets.photoKey }).from(pets).where(which),
    tx
      .select({ key: memories.photoKey })
      .from(memories)
      .innerJoin(pets, eq(pets.petId, memories.petId))
      .where(which),
  ];
}

/** Call it before deleting a pet's records, and pass the keys to `removePhotos` after the commit. */
export function releasePetPhotos(tx: Queries, ownerId: string, petId: string): Promise<string[]> {
  const cover = tx
    .select({ key: tributes.coverKey })
    .from(tributes)
    .where(and(eq(tributes.userId, ownerId), eq(tributes.petId, petId)));
  return release(tx, cover, ...keysOfPets(tx, eq(pets.petId, petId)));
}

/** Likewise for an account: what the member uploaded, and the photos of the pets that they own. */
export function releaseMemberPhotos(tx: Queries, memberId: string): Promise<string[]> {
  const own = tx.select({ key: media.key }).from(media).where(eq(media.uploaderId, memberId));
  return release(tx, own, ...keysOfPets(tx, eq(pets.ownerId, memberId)));
}

async function removeUnattached(
  { db, media: store }: ServerParts,
  candidateKeys: string[],
): Promise<void> {
  const unusedRows = await db
    .update(media)
    .set({ state: 'leaving' })
    .where(and(inArray(media.key, candidateKeys), lte(media.keptUntil, NOW), not(photoIsInUse())))
    .returning({ key: media.key });

  while (unusedRows.length > 0) {
    const keys = unusedRows.splice(-PHOTOS_AT_ONCE).map(({ key }) => key);
    const paths = keys.flatMap((key) => PHOTO_SIZES.map((size) => photoPath(key, size)));
    await Promise.all(paths.map((path) => store.delete(path)));
    await db.delete(media).where(and(inArray(media.key, keys), eq(media.state, 'leaving')));
  }
}

/** Removes the released photos that nothing holds any more. What fails is left to the sweep. */
export async function removePhotos(parts: ServerParts, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await removeUnattached(parts, keys.slice(0, MOST_DURING_A_REQUEST)).catch((fault: unknown) =>
    parts.log.warn({ fault }, 'photos left for the sweep'),
  );
}

export const sweepPhotos: RecurringJob = {
  name: 'sweep-photos',
  cron: '7,37 * * * *',
  async run(parts) {
    let lastKey: string | undefined;
    do {
      const rows = await parts.db
        .select({ key: media.key })
        .from(media)
        .where(lastKey ? gt(media.key, lastKey) : undefined)
        .orderBy(media.key)
        .limit(SWEEP_BATCH_SIZE);
      const keys = rows.map(({ key }) => key);
      await removeUnattached(parts, keys);
      lastKey = keys[SWEEP_BATCH_SIZE - 1];
    } while (lastKey);
  },
};
