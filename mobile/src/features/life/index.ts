import type { HeldPet } from '@/features/pets';

export const RememberedToday = (_props: { pet: HeldPet }): null => null;
export { PetLifeScreen } from './screens/PetLifeScreen';
