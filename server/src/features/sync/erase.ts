import { contentOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import { and, isNull, sql } from 'drizzle-orm';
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
