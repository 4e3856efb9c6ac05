import type { Profile } from '@sunpatch/rules/accounts/profile';
import { Refusal } from '@sunpatch/rules/refusals';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { Database, Queries } from '../../db/connect';
import { takeTurn } from '../../db/locks';
import { readEpoch } from '../sync/epoch';
import { openStream } from '../sync/streams';
import { streams } from '../sync/tables';
import { belongedToDeletedAccount } from './deletedMarks';
import { profiles } from './tables';

type Previous = { memberId: string; epoch: string };

// An account made after the last backup is missing from a restored server. Under its old id,
// its devices can send everything back.
async function chooseId(tx: Queries, previous?: Previous): Promise<string> {
  if (!previous) return randomUUID();
  const epoch = await readEpoch(tx);
  const wasRestored = epoch.restoredAt !== null && epoch.id !== previous.epoch;
  const isFree = (await tx.$count(streams, eq(streams.id, previous.memberId))) === 0;
  const wasDeleted = await belongedToDeletedAccount(tx, previous.memberId);
  return wasRestored && isFree && !wasDeleted ? previous.memberId : randomUUID();
}

/** Throws `signed_out` if the account was deleted after the token was checked. */
export async function readOwnProfile(db: Queries, memberId: string): Promise<Profile> {
  const [profile] = await db.select().from(profiles).where(eq(profiles.id, memberId));
  if (!profile) throw Refusal.signedOut();
  return profile;
}

export function findOrCreateMember(
  db: Database,
  email: string,
  previous?: Previous,
): Promise<Profile> {
  return db.transaction(async (tx) => {
    await takeTurn(tx, `member:${email}`);
    const [known] = await tx.select().from(profiles).where(eq(profiles.email, email));
    if (known) return known;

    const id = await chooseId(tx, previous);
    const [created] = await tx.insert(profiles).values({ id, email }).returning();
    await openStream(tx, id, id);
    return created!;
  });
}
