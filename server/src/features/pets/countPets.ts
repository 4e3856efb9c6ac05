import { and, eq, isNull, ne } from 'drizzle-orm';

import type { StreamRole } from '../../access/streams';
import type { Queries } from '../../db/connect';
import { streamMembers } from '../sync/tables';

/** Counts the pets for which `memberId` currently has `role`. */
export function countPets(tx: Queries, memberId: string, role: StreamRole): Promise<number> {
  return tx.$count(
    streamMembers,
    and(
      eq(streamMembers.memberId, memberId),
      eq(streamMembers.role, role),
      // A member's private stream has their id.
      ne(streamMembers.streamId, memberId),
      isNull(streamMembers.endedAt),
    ),
  );
}
