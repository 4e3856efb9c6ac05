import { joinPassing } from '@sunpatch/rules/pets/pet';
import type { Pet } from '@sunpatch/rules/pets/pet';
import { Refusal } from '@sunpatch/rules/refusals';
import type { RecordOf } from '@sunpatch/rules/sync/kinds';
import { eq } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { holdsStream } from '../../access/streams';
import type { Queries } from '../../db/connect';
import { recordJson } from '../sync/recordJson';
import { streamMembers } from '../sync/tables';
import { passings, pets } from './tables';

export type PetReply = Pet & { passing: RecordOf<'passing'> | null };

/** The pets that a member owns or cares for. */
export async function listPets(db: Queries, memberId: string, where?: SQL): Promise<PetReply[]> {
  const rows = await db
    .select({
      pet: recordJson<RecordOf<'pet'>>(pets),
      passing: recordJson<PetReply['passing']>(passings),
    })
    .from(pets)
    .innerJoin(streamMembers, holdsStream(memberId, pets.petId))
    .leftJoin(passings, eq(passings.petId, pets.petId))
    .where(where)
    .orderBy(pets.createdAt, pets.petId);
  return rows.map(({ pet, passing }) => ({ ...joinPassing(pet, passing), passing }));
}

export async function readPet(db: Queries, memberId: string, petId: string): Promise<PetReply> {
  const [pet] = await listPets(db, memberId, eq(pets.petId, petId));
  if (!pet) throw Refusal.notFound('that pet');
  return pet;
}
