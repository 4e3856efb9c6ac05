import type { Day } from '../days';
import type { RecordOf } from '../sync/kinds';

export type PetStanding = { id: string; status: 'living' | 'remembered'; passedOn: Day | null };

/** A pet's record joined with its passing. */
export type Pet = RecordOf<'pet'> & PetStanding;

export function joinPassing<Row extends RecordOf<'pet'>>(
  record: Row,
  passing: { passedOn: Day | null } | null | undefined,
): Row & PetStanding {
  const passedOn = passing?.passedOn ?? null;
  return { ...record, id: record.petId, status: passedOn ? 'remembered' : 'living', passedOn };
}
