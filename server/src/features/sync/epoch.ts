import type { Queries } from '../../db/connect';
import { syncEpoch } from './tables';

export async function readEpoch(db: Queries): Promise<typeof syncEpoch.$inferSelect> {
  const [epoch] = await db.select().from(syncEpoch);
  return epoch!;
}

/** Whether a write stamped `updatedAt` is older than the last restore, and so may be a re-upload. */
export async function predatesRestore(db: Queries, updatedAt: string): Promise<boolean> {
  const { restoredAt } = await readEpoch(db);
  return restoredAt !== null && updatedAt < restoredAt;
}
