import { Refusal } from '@sunpatch/rules/refusals';
import { eq } from 'drizzle-orm';

import type { Database } from '../../db/connect';
import { sessions } from '../accounts/tables';
import { deviceTokens } from './tables';

/** A session has one token, and a token belongs to whoever signed in on that device last. */
export async function saveDevice(
  db: Database,
  device: typeof deviceTokens.$inferInsert,
): Promise<void> {
  await db.transaction(async (tx) => {
    // Holding the session's row makes a sign-out, or a second registration, wait.
    const [session] = await tx
      .select()
      .from(sessions)
      .where(eq(sessions.tokenHash, device.sessionHash))
      .for('update');
    if (!session) throw Refusal.signedOut();

    await tx.delete(deviceTokens).where(eq(deviceTokens.sessionHash, device.sessionHash));
    await tx
      .insert(deviceTokens)
      .values(device)
      .onConflictDoUpdate({ target: deviceTokens.token, set: device });
  });
}
