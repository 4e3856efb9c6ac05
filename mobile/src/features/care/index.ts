import type { HeldPet } from '@/features/pets';

export const TodaysCare = (_props: { pet: HeldPet }): null => null;
