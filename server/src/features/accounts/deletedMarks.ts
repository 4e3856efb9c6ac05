import { eq } from 'drizzle-orm';
import { hash } from 'node:crypto';

import type { Queries } from '../../db/connect';
import { deletedMarks, sessions } from './tables';

/** Call it before the account's sessions go. */
export async function markAccountDeleted(tx: Queries, memberId: string): Promise<void> {
  const tokens = await tx
    .select({ hash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.memberId, memberId));
  await tx
    .insert(deletedMarks)
    .values([{ hash: hash('sha256', memberId) }, ...tokens])
    .onConflictDoNothing();
}

export async function belongedToDeletedAccount(db: Queries, idOrToken: string): Promise<boolean> {
  return (await db.$count(deletedMarks, eq(deletedMarks.hash, hash('sha256', idOrToken)))) > 0;
}
