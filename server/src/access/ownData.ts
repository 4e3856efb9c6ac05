import { and, eq, inArray, or } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Queries } from '../db/connect';
import { pets } from '../features/pets/tables';
import { streamMembers } from '../features/sync/tables';
import { holdsStream } from './streams';
import type { StreamRole } from './streams';

export type HeldPets = { id: string; name: string; role: StreamRole }[];

export function petsHeldBy(db: Queries, memberId: string): Promise<HeldPets> {
  return db
    .select({ id: pets.petId, name: pets.name, role: streamMembers.role })
    .from(pets)
    .innerJoin(streamMembers, holdsStream(memberId, pets.petId));
}

/**
 * Matches the synced records that go into a member's download: their private ones, all of their
 * own pets', and those that they wrote for a pet they still care for.
 */
export function downloadableRecords(
  memberId: string,
  held: HeldPets,
  stream: 'pet' | 'member',
  { userId, petId, authorId }: Record<string, PgColumn>,
): SQL {
  if (stream === 'member') return eq(userId!, memberId);
  const heldAs = (role: StreamRole): SQL =>
    inArray(
      petId!,
      held.filter((pet) => pet.role === role).map(({ id }) => id),
    );
  return or(heldAs('owner'), and(heldAs('carer'), eq(authorId!, memberId)))!;
}
