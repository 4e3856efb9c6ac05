import { ageOf } from '@sunpatch/rules/pets/lifespan';
import type { Lifespan } from '@sunpatch/rules/pets/lifespan';
import type { Pet } from '@sunpatch/rules/pets/pet';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';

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

/** Words a life as "April 2009 – January 2027", or as much of that as is known. */
export function useLifeSpan(): (life: Lifespan) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ birthDate, passedOn }) => {
    const [born, passed] = [birthDate, passedOn].map((day) => day && formats.day(day, 'month'));
    if (born && passed) return `${born} – ${passed}`;
    if (passed) return t('pets.passedIn', { when: passed });
    return born ? t('pets.bornIn', { when: born }) : '';
  };
}
