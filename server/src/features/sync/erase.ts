import { contentOf, KIND_NAMES, rulesOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import type { Queries } from '../../db/connect';
import { columnsOf, storageOf } from './registry';

/** Deletes records of one stream on the server's own account, leaving markers for its devices. */
export async function markDeleted(
  tx: Queries,
  kind: KindName,
  where: SQL,
  rev: number,
): Promise<void> {
  const { updatedAt, deletedAt } = columnsOf(kind);
  const stamp = sql`greatest(now(), ${updatedAt} + interval '1 millisecond')`;
  await tx
    .update(storageOf(kind).table)
    .set({
      ...contentOf(kind, {}),
      otherVersions: [],
      writerId: null,
      updatedAt: stamp,
      deletedAt: stamp,
      rev,
    })
    .where(and(where, isNull(deletedAt!)));
}

/** Clears `authorId` from a pet's records. Revisions are unchanged, so no device downloads them again. */
export async function clearAuthor(db: Queries, petId: string, authorId: string): Promise<void> {
  for (const kind of KIND_NAMES.filter((name) => rulesOf(name).stream === 'pet')) {
    const columns = columnsOf(kind);
    await db
      .update(storageOf(kind).table)
      .set({ authorId: null, writerId: null })
      .where(and(eq(columns.petId!, petId), eq(columns.authorId!, authorId)));
  }
}
