import { eq, sql } from 'drizzle-orm';

import type { Queries } from '../../db/connect';
import { streamMembers, streams } from './tables';

/** Opens a stream for its owner. Returns false, changing nothing, if the id was ever used. */
export async function openStream(tx: Queries, streamId: string, ownerId: string): Promise<boolean> {
  const opened = await tx.insert(streams).values({ id: streamId }).onConflictDoNothing();
  if (opened.rowCount === 0) return false;
  await tx.insert(streamMembers).values({ streamId, memberId: ownerId, role: 'owner' });
  return true;
}

/**
 * The revision for rows that this transaction changes in a stream. Take it before touching them:
 * it locks the stream until the commit, which is what keeps revisions in order.
 */
export async function nextRevision(tx: Queries, streamId: string): Promise<number> {
  const [stream] = await tx
    .update(streams)
    .set({ rev: sql`${streams.rev} + 1` })
    .where(eq(streams.id, streamId))
    .returning({ rev: streams.rev });
  return stream!.rev;
}
