import type { HeldPet } from '@/features/pets';

export const SignReachedCard = (_props: { pet: HeldPet }): null => null;
