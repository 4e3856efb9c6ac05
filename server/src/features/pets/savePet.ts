import { MOST_PETS } from '@sunpatch/rules/limits';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../../db/connect';
import { takeTurn } from '../../db/locks';
import type { ServerParts } from '../../parts';
import { openStream } from '../sync/streams';
import { streams } from '../sync/tables';
import { writeRecord } from '../sync/write';
import type { MemberWrite } from '../sync/write';
import { countPets } from './countPets';

function openPetStream(db: Database, petId: string, ownerId: string): Promise<boolean> {
  return db.transaction(async (tx) => {
    await takeTurn(tx, `pets:${ownerId}`);
    if (!(await openStream(tx, petId, ownerId))) return false;
    if ((await countPets(tx, ownerId, 'owner')) > MOST_PETS) {
      throw new Refusal('conflict', `An account can hold up to ${MOST_PETS} pets.`);
    }
    return true;
  });
}

/** Writes a pet, first opening its stream if the id is new. */
export async function savePet(
  parts: ServerParts,
  petId: string,
  write: MemberWrite,
): Promise<void> {
  const isNew = await openPetStream(parts.db, petId, write.memberId);
  try {
    await writeRecord(parts, write);
  } catch (error) {
    // A pet that was refused must not use up one of the member's places.
    const unused = and(eq(streams.id, petId), eq(streams.rev, 0), isNull(streams.endedAt));
    if (isNew && error instanceof Refusal) await parts.db.delete(streams).where(unused);
    throw error;
  }
}
