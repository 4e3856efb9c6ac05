import type { Queries } from '../../db/connect';
import { syncEpoch } from './tables';

export async function readEpoch(db: Queries): Promise<typeof syncEpoch.$inferSelect> {
  const [epoch] = await db.select().from(syncEpoch);
  return epoch!;
}
