// Nothing here asks who is calling, and each step is safe to repeat, so a restore can replay them.

import { and, eq, isNull } from 'drizzle-orm';

import { holdsStream } from '../../access/streams';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import { pets } from '../pets/tables';
import { clearAuthor, markDeleted } from '../sync/erase';
import { nextRevision } from '../sync/streams';
import { streamMembers, streams } from '../sync/tables';
import { listInCircle } from './roster';
import { circleMembers, invites } from './tables';

/** Makes changes to one circle, and the pet's deletion, take turns. Take it before judging any. */
export async function lockCircle(tx: Queries, petId: string): Promise<void> {
  await tx.select().from(streams).where(eq(streams.id, petId)).for('no key update');
}

export async function findOwner(tx: Queries, petId: string): Promise<string | undefined> {
  const [pet] = await tx.select({ ownerId: pets.ownerId }).from(pets).where(eq(pets.petId, petId));
  return pet?.ownerId;
}

export async function admitCarer(tx: Queries, petId: string, memberId: string): Promise<void> {
  const place = { role: 'carer', endedAt: null } as const;
  await tx
    .insert(streamMembers)
    .values({ streamId: petId, memberId, ...place })
    .onConflictDoUpdate({ target: [streamMembers.memberId, streamMembers.streamId], set: place });
  await listInCircle(tx, petId, (await findOwner(tx, petId))!, 'owner');
  await listInCircle(tx, petId, memberId, 'carer');
}

/** False if the member was not one of the pet's carers. */
export async function endCarer(tx: Queries, petId: string, memberId: string): Promise<boolean> {
  await lockCircle(tx, petId);
  const ended = await tx
    .update(streamMembers)
    .set({ endedAt: NOW })
    .where(and(holdsStream(memberId, petId), eq(streamMembers.role, 'carer')));
  if (ended.rowCount === 0) return false;
  await listInCircle(tx, petId, memberId, 'former');
  return true;
}

/** Makes a member the pet's owner, and its owner a carer. False if there was nothing to change. */
export async function passOwnership(
  tx: Queries,
  petId: string,
  newOwnerId: string,
): Promise<boolean> {
  await lockCircle(tx, petId);
  const oldOwnerId = await findOwner(tx, petId);
  const hasAccount = (await tx.$count(streamMembers, holdsStream(newOwnerId, newOwnerId))) > 0;
  if (!oldOwnerId || oldOwnerId === newOwnerId || !hasAccount) return false;

  // A restored backup may be older than the day they joined.
  await admitCarer(tx, petId, newOwnerId);
  for (const [memberId, role] of [
    [oldOwnerId, 'carer'],
    [newOwnerId, 'owner'],
  ] as const) {
    await tx.update(streamMembers).set({ role }).where(holdsStream(memberId, petId));
    await listInCircle(tx, petId, memberId, role);
  }
  const rev = await nextRevision(tx, petId);
  await tx.update(pets).set({ ownerId: newOwnerId, rev }).where(eq(pets.petId, petId));
  await tx.delete(invites).where(eq(invites.petId, petId));
  return true;
}

/**
 * Removes a deleted account's name and author id from every circle, and keeps its entries.
 * Returns the ids of the pets whose streams changed.
 */
export async function anonymizeInCircles(tx: Queries, memberId: string): Promise<string[]> {
  const isListed = and(eq(circleMembers.memberId, memberId), isNull(circleMembers.deletedAt));
  const rows = await tx.select().from(circleMembers).where(isListed).orderBy(circleMembers.petId);

  for (const { petId } of rows) {
    const rev = await nextRevision(tx, petId);
    await markDeleted(tx, 'circleMember', and(isListed, eq(circleMembers.petId, petId))!, rev);
    await clearAuthor(tx, petId, memberId);
  }
  return rows.map(({ petId }) => petId);
}
