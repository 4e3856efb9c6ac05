import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, isNull } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import type { Queries } from '../db/connect';
import { streamMembers } from '../features/sync/tables';

export type StreamRole = typeof streamMembers.$inferSelect.role;

/** Matches the `streamMembers` row that lets a member into a stream now. */
export function holdsStream(memberId: string | SQLWrapper, streamId: string | SQLWrapper): SQL {
  return and(
    eq(streamMembers.memberId, memberId),
    eq(streamMembers.streamId, streamId),
    isNull(streamMembers.endedAt),
  )!;
}

export function assertRole(role: StreamRole | undefined, least: StreamRole): asserts role {
  if (!role) throw Refusal.notFound('that pet');
  if (least === 'owner' && role !== 'owner') {
    throw new Refusal('forbidden', 'Only the pet’s owner can do that.');
  }
}

/** A pet is not found by anyone but its owner and carers. */
export async function requirePet(
  db: Queries,
  memberId: string,
  petId: string,
  least: StreamRole = 'carer',
): Promise<StreamRole> {
  const [held] = await db
    .select({ role: streamMembers.role })
    .from(streamMembers)
    .where(holdsStream(memberId, petId));
  // A member's own stream has their id, and is no pet.
  const role = petId === memberId ? undefined : held?.role;
  assertRole(role, least);
  return role;
}
