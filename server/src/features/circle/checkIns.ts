import type { CheckIn } from '@sunpatch/rules/circle/kind';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { holdsStream } from '../../access/streams';
import { NOW } from '../../db/columns';
import type { Database } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { streamMembers } from '../sync/tables';
import { checkIns } from './tables';

const memberId = sql.placeholder('memberId');

const noteCheckIn = prepared((db) =>
  db
    .insert(checkIns)
    .values({ memberId })
    .onConflictDoUpdate({ target: checkIns.memberId, set: { syncedAt: NOW } })
    .prepare('note_check_in'),
);

const checkInsOfOthers = prepared((db) => {
  const other = alias(streamMembers, 'other');
  return db
    .selectDistinct({ memberId: checkIns.memberId, syncedAt: checkIns.syncedAt })
    .from(other)
    .innerJoin(streamMembers, holdsStream(memberId, other.streamId))
    .innerJoin(checkIns, eq(checkIns.memberId, other.memberId))
    .where(and(isNull(other.endedAt), ne(other.memberId, memberId)))
    .prepare('check_ins_of_others');
});

export async function checkIn(db: Database, callerId: string): Promise<void> {
  await noteCheckIn(db).execute({ memberId: callerId });
}

/** When each person who now shares a pet with the caller last synced. */
export function listCheckIns(db: Database, callerId: string): Promise<CheckIn[]> {
  return checkInsOfOthers(db).execute({ memberId: callerId });
}
