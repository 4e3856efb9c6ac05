import { Refusal } from '@sunpatch/rules/refusals';
import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Queries } from './connect';
import { takeTurn } from './locks';

/**
 * Whether this member has already made the row with this id, as when a reply was lost. Requests
 * with one id take turns from here to the end of the transaction.
 */
export async function isRetry(
  tx: Queries,
  table: PgTable & { id: PgColumn },
  maker: PgColumn,
  { id, memberId }: { id: string; memberId: string },
): Promise<boolean> {
  await takeTurn(tx, `make:${id}`);
  const [made] = await tx.select({ maker }).from(table).where(eq(table.id, id));
  if (made && made.maker !== memberId) throw new Refusal('conflict', 'That id is already in use.');
  return made !== undefined;
}
