import { createSelector } from '@reduxjs/toolkit';
import { compareText } from '@sunpatch/rules/days';
import { joinPassing } from '@sunpatch/rules/pets/pet';
import type { PetStanding } from '@sunpatch/rules/pets/pet';

import type { MemberState } from '@/services/store';
import { selectRecords } from '@/sync';
import type { Saved } from '@/sync';

/** A pet that the member owns or cares for. */
export type HeldPet = Saved<'pet'> & PetStanding & { isOwn: boolean };

/** Living pets first, each group in the order they were added. */
export const selectPets = createSelector(
  [
    (state: MemberState) => selectRecords(state, 'pet'),
    (state: MemberState) => selectRecords(state, 'passing'),
    (state: MemberState) => state.session.profile.id,
  ],
  (pets, passings, memberId): HeldPet[] =>
    pets
      .map((pet) => {
        const passing = passings.find(({ petId }) => petId === pet.petId);
        return {
          ...joinPassing(pet, passing),
          isOwn: pet.ownerId === memberId,
          pending: pet.pending ?? passing?.pending,
          refusal: pet.refusal ?? passing?.refusal,
        };
      })
      .sort((a, b) => compareText(a.status, b.status) || compareText(a.createdAt, b.createdAt)),
);
