import { randomUUID } from 'node:crypto';

import { scoresOf } from './callers';

/** Writes each of `notes` to one assessment from a separate device, so that only the last one wins. */
export async function addConflictingNotes(member, pet, day, notes) {
  for (const note of notes) {
    await member.write(`/pets/${pet.id}/assessments/${day}`, {
      scores: scoresOf(6),
      note,
      baseRev: 0,
      writerId: randomUUID(),
    });
  }
}
