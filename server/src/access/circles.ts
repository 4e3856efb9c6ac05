import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq } from 'drizzle-orm';

import type { Queries } from '../db/connect';
import { streamMembers } from '../features/sync/tables';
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
