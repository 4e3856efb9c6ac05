import { KIND_NAMES, rulesOf } from '@sunpatch/rules/sync/kinds';
import { and, eq, isNull } from 'drizzle-orm';

import { requirePet } from '../../access/streams';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { releasePetPhotos, removePhotos } from '../photos/remove';
import { recordRemoval } from '../removals/record';
import { markDeleted } from '../sync/erase';
import { columnsOf, storageOf } from '../sync/registry';
import { nextRevision, openStream } from '../sync/streams';
import { streamMembers, streams } from '../sync/tables';

/** Ends a pet's stream for good and removes its records. Returns the members who held it. */
export async function endPetStream(tx: Queries, petId: string): Promise<string[]> {
  await tx.update(streams).set({ endedAt: NOW }).where(eq(streams.id, petId));
  for (const kind of KIND_NAMES.filter((name) => rulesOf(name).stream === 'pet')) {
    await tx.delete(storageOf(kind).table).where(eq(columnsOf(kind).petId!, petId));
  }
  const ended = await tx
    .update(streamMembers)
    .set({ endedAt: NOW })
    .where(and(eq(streamMembers.streamId, petId), isNull(streamMembers.endedAt)))
    .returning({ memberId: streamMembers.memberId });
  return ended.map(({ memberId }) => memberId);
}

// Only the owner's: what a carer wrote for themselves is theirs, and stays in their download.
async function eraseOwnRecordsAbout(tx: Queries, ownerId: string, petId: string): Promise<void> {
  const rev = await nextRevision(tx, ownerId);
  for (const kind of KIND_NAMES) {
    const columns = columnsOf(kind);
    if (!columns.userId || !columns.petId) continue;
    await markDeleted(tx, kind, and(eq(columns.userId, ownerId), eq(columns.petId, petId))!, rev);
  }
}

/** Final, and safe to repeat. */
export async function deletePet(parts: ServerParts, ownerId: string, petId: string): Promise<void> {
  const deleted = await parts.db.transaction(async (tx) => {
    // A pet that never arrived is ended too, in case its first write is still on its way.
    await openStream(tx, petId, ownerId);
    const [own] = await tx
      .select({ role: streamMembers.role, endedAt: streams.endedAt })
      .from(streams)
      .innerJoin(streamMembers, eq(streamMembers.streamId, streams.id))
      .where(and(eq(streams.id, petId), eq(streamMembers.memberId, ownerId)))
      .for('no key update', { of: streams });
    if (own?.role === 'owner' && own.endedAt) return null;

    await requirePet(tx, ownerId, petId, 'owner');
    const photoKeys = await releasePetPhotos(tx, ownerId, petId);
    await eraseOwnRecordsAbout(tx, ownerId, petId);
    return { photoKeys, holders: await endPetStream(tx, petId) };
  });
  if (!deleted) return;
  for (const memberId of deleted.holders) parts.events.emit('memberChanged', memberId);
  await recordRemoval(parts, { kind: 'pet', petId });
  await removePhotos(parts, deleted.photoKeys);
}
