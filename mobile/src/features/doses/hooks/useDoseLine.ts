import type { Dose } from '@sunpatch/rules/care/doses';
import type { Day } from '@sunpatch/rules/days';
import { useTranslation } from 'react-i18next';

import { useAuthorName } from '@/features/circle';
import type { HeldPet } from '@/features/pets';
import { useHomeClock } from '@/hooks/useHomeClock';

/** Describes a record as "Given by Alex · 8:04 AM", with its day unless that is `seenOn`. */
export function useDoseLine(pet: HeldPet): (dose: Dose, seenOn?: Day) => string {
  const { t } = useTranslation();
  const clock = useHomeClock(pet.timeZone);
  const authorOf = useAuthorName(pet.id);

  return ({ outcome, at, authorId }, seenOn) => {
    const words = { outcome: t(`doses.outcomes.${outcome}`), when: clock.when(at, seenOn) };
    const author = authorOf(authorId);
    return author === null ? t('doses.line', words) : t('doses.lineBy', { ...words, author });
  };
}
