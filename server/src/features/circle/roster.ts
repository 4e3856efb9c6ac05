import type { CircleRole } from '@sunpatch/rules/circle/kind';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { profiles } from '../accounts/tables';
import { nextRevision } from '../sync/streams';
import { circleMembers } from './tables';

function shownName(memberId: string): SQL<string | null> {
  return sql`(select ${profiles.displayName} from ${profiles} where ${profiles.id} = ${memberId} and not ${profiles.hidden})`;
}

/** Tells a pet's devices that someone now has this place in its circle. */
export async function listInCircle(
  tx: Queries,
  petId: string,
  memberId: string,
  role: CircleRole,
): Promise<void> {
  const rev = await nextRevision(tx, petId);
  const listed = { role, rev, name: shownName(memberId), updatedAt: NOW, deletedAt: null };
  await tx
    .insert(circleMembers)
    .values({ petId, memberId, createdAt: NOW, ...listed })
    .onConflictDoUpdate({ target: [circleMembers.petId, circleMembers.memberId], set: listed });
}

/** Call it once a change to a member's name, or the hiding of their profile, is committed. */
export async function renameInCircles(
  { db, events }: ServerParts,
  memberId: string,
): Promise<void> {
  const name = shownName(memberId);
  const isStale = and(
    eq(circleMembers.memberId, memberId),
    isNull(circleMembers.deletedAt),
    sql`${circleMembers.name} is distinct from ${name}`,
  );
  const stale = await db.select({ petId: circleMembers.petId }).from(circleMembers).where(isStale);

  for (const { petId } of stale) {
    await db.transaction(async (tx) => {
      const rev = await nextRevision(tx, petId);
      await tx
        .update(circleMembers)
        .set({ name, rev, updatedAt: NOW })
        .where(and(isStale, eq(circleMembers.petId, petId)));
    });
    events.emit('streamChanged', petId);
  }
}
