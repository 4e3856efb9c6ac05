import { useKept } from '@/services/storage/useKept';
import { useMemberSelector } from '@/services/store';

import { selectPets } from '../selectors';
import type { HeldPet } from '../selectors';

export function usePets(): HeldPet[] {
  return useMemberSelector(selectPets);
}

/** Undefined once the pet is deleted, or no longer shared with this member. */
export function usePet(petId: string | null | undefined): HeldPet | undefined {
  return usePets().find(({ id }) => id === petId);
}

/** The pet that Today, the calendar and the checklist show. */
export function useChosenPet(): [HeldPet | undefined, (petId: string) => void] {
  const pets = usePets();
  const [chosenId, choose] = useKept<string>('chosenPet');
  return [pets.find(({ id }) => id === chosenId) ?? pets[0], choose];
}
