import { shallowEqual } from 'react-redux';

import { selectIsShared } from '@/features/circle';
import { selectPets } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { useMemberSelector } from '@/services/store';

/** The member's own pets that have a carer, and so could be handed over. */
export function useSharedOwnPets(): HeldPet[] {
  return useMemberSelector(
    (state) => selectPets(state).filter(({ id, isOwn }) => isOwn && selectIsShared(state, id)),
    shallowEqual,
  );
}
