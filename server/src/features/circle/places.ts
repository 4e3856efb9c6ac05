import { MOST_PETS } from '@sunpatch/rules/limits';
import { and, eq, isNull } from 'drizzle-orm';

import type { StreamRole } from '../../access/streams';
import type { Queries } from '../../db/connect';
import { countPets } from '../pets/countPets';
import { streamMembers } from '../sync/tables';

const isPresent = isNull(streamMembers.endedAt);

export function countCarers(tx: Queries, petId: string): Promise<number> {
  return tx.$count(
    streamMembers,
    and(eq(streamMembers.streamId, petId), eq(streamMembers.role, 'carer'), isPresent),
  );
}

/** Whether a member can take on one more pet in a role. */
export async function hasRoomForPet(
  tx: Queries,
  memberId: string,
  role: StreamRole,
): Promise<boolean> {
  return (await countPets(tx, memberId, role)) < MOST_PETS;
}
