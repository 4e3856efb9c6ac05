import { randomUUID } from 'node:crypto';

import { NOW } from '../../db/columns';
import type { ServerParts } from '../../parts';
import { emailedCodes, sessions } from '../accounts/tables';
import { endCarer, findOwner, passOwnership } from '../circle/membership';
import { invites } from '../circle/tables';
import { deleteAccount } from '../ownData/deleteAccount';
import { deletePet } from '../pets/deletePet';
import { sweepPhotos } from '../photos/remove';
import { registerStrayPhotos } from '../photos/strays';
import { readRemovals } from '../removals/read';
import type { Lines } from '../removals/read';
import type { Removal } from '../removals/record';
import { appliedRemovals } from '../removals/tables';
import { streams, syncEpoch } from '../sync/tables';

async function deletePetAgain(parts: ServerParts, petId: string): Promise<void> {
  const ownerId = await findOwner(parts.db, petId);
  if (ownerId) return deletePet(parts, ownerId, petId);
  // It is newer than the backup, and a phone that never heard of its deletion would send it back.
  await parts.db.insert(streams).values({ id: petId, endedAt: NOW }).onConflictDoNothing();
}

function replay(parts: ServerParts, removal: Removal): Promise<unknown> {
  switch (removal.kind) {
    case 'account':
      return deleteAccount(parts, removal);
    case 'pet':
      return deletePetAgain(parts, removal.petId);
    case 'carer':
      return parts.db.transaction((tx) => endCarer(tx, removal.petId, removal.memberId));
    case 'handover':
      return parts.db.transaction((tx) => passOwnership(tx, removal.petId, removal.memberId));
  }
}

/**
 * Makes a restored backup fit to serve, and returns the removals that it had missed. They come
 * from the media store and from `log`, the lines that the server logged. Safe to repeat.
 */
export async function afterRestore(parts: ServerParts, log: Lines = []): Promise<Removal[]> {
  const { db } = parts;
  const applied = new Set((await db.select().from(appliedRemovals)).map(({ id }) => id));
  const missed = (await readRemovals(parts.media, log)).filter(({ id }) => !applied.has(id));

  await db.transaction(async (tx) => {
    await tx.update(syncEpoch).set({ id: randomUUID(), restoredAt: NOW });
    // Any of these may have been used or withdrawn since the backup.
    for (const table of [sessions, emailedCodes, invites]) await tx.delete(table);
  });
  for (const removal of missed) {
    await replay(parts, removal);
    await db.insert(appliedRemovals).values({ id: removal.id });
  }
  await registerStrayPhotos(parts);
  await sweepPhotos.run(parts);
  return missed;
}
