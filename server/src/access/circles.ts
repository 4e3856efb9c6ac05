import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, sql } from 'drizzle-orm';

import type { Queries } from '../db/connect';
import { streamMembers } from '../features/sync/tables';
import { blockedEitherWay } from './blocks';
import { requirePet } from './streams';

/** A member's place with a pet, present or ended. */
export async function findPlace(
  db: Queries,
  memberId: string,
  petId: string,
): Promise<typeof streamMembers.$inferSelect | undefined> {
  const [place] = await db
    .select()
    .from(streamMembers)
    .where(and(eq(streamMembers.memberId, memberId), eq(streamMembers.streamId, petId)));
  return place;
}

export async function mayShareCircle(
  db: Queries,
  ownerId: string,
  inviteeId: string,
): Promise<boolean> {
  const blocked = await db.execute(sql`select 1 where ${blockedEitherWay(ownerId, inviteeId)}`);
  return blocked.rowCount === 0;
}

/** The owner may remove anyone else, and a carer themselves, again if the first reply was lost. */
export async function assertMayEndCarer(
  db: Queries,
  callerId: string,
  petId: string,
  carerId: string,
): Promise<void> {
  const isLeaving = callerId === carerId;
  if (isLeaving && (await findPlace(db, callerId, petId))?.role === 'carer') return;
  await requirePet(db, callerId, petId, 'owner');
  if (isLeaving) {
    throw new Refusal('conflict', 'An owner can leave only after handing the pet to a carer.');
  }
}
