import { sql } from 'drizzle-orm';

import type { Queries } from './connect';

/** Makes transactions that take the same name run one after another, on every instance. */
export async function takeTurn(tx: Queries, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
