import { ageOf } from '@sunpatch/rules/pets/lifespan';
import type { Pet } from '@sunpatch/rules/pets/pet';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';

/** Describes a pet as "Beagle · 14 years". */
export function usePetLine(): (pet: Pet) => string {
  const { t } = useTranslation();
  const today = useToday();
  return (pet) => {
    const age = ageOf(pet, today);
    const sort = pet.breed ?? pet.species;
    return age ? `${sort} · ${t(`pets.${age.unit}`, { count: age.count })}` : sort;
  };
}
