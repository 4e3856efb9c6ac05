import { thresholdOf } from '@sunpatch/rules/decisions/signs';
import type { Pet } from '@sunpatch/rules/pets/pet';
import { useTranslation } from 'react-i18next';

import { useChecklist } from '@/features/checklist';
import type { ChecklistEntry } from '@/features/checklist';
import { describeThreshold, useFavourites, useJottings } from '@/features/decisions';
import { useFormats } from '@/hooks/useFormats';

import { PHONE_SECTION_ID, UNANSWERED_SECTION_ID } from '../planSection';
import type { PlanItem, PlanSection } from '../planSection';

function isAnswered({ progress }: ChecklistEntry): boolean {
  return Boolean(progress?.done || progress?.note);
}

function toPlanItem({ text, progress }: ChecklistEntry): PlanItem {
  return { text, answer: progress?.note, isChecked: progress?.done ?? false };
}

/** The plan's non-empty sections, or undefined while the checklist is loading. */
export function usePlanSections(pet: Pet): PlanSection[] | undefined {
  const { t } = useTranslation();
  const formats = useFormats();
  const checklist = useChecklist(pet);
  const { favourites, ready } = useFavourites(pet.id);
  const signs = useJottings('sign', pet.id);
  if (!checklist || !ready) return undefined;

  const phoneItems = [
    { text: pet.vetName ?? t('ourPlan.vet'), answer: pet.vetPhone },
    { text: t('help.outOfHours'), answer: pet.outOfHoursPhone },
  ].filter(({ answer }) => answer);

  const favouriteItems = favourites.map(({ text, spells: [latest] }): PlanItem => {
    if (!latest) return { text };
    const enjoyment = t(`whatMatters.enjoyment.${latest.enjoyment}`);
    const day = formats.day(latest.to, 'medium');
    return { text, detail: t('ourPlan.latestMark', { enjoyment, day }) };
  });

  const signItems = signs.map((sign): PlanItem => {
    const threshold = thresholdOf(sign);
    return { text: sign.text, detail: threshold && describeThreshold(t, threshold) };
  });

  const unansweredItems = checklist
    .flatMap(({ entries }) => entries)
    .filter((entry) => !isAnswered(entry))
    .map(toPlanItem);

  const sections: PlanSection[] = [
    { id: PHONE_SECTION_ID, title: t('ourPlan.phoneNumbers'), items: phoneItems },
    { id: 'favourites', title: t('whatMatters.favourites'), items: favouriteItems },
    { id: 'signs', title: t('whatMatters.signs'), items: signItems },
    ...checklist.map(({ id, title, entries }) => ({
      id,
      title,
      items: entries.filter(isAnswered).map(toPlanItem),
    })),
    { id: UNANSWERED_SECTION_ID, title: t('ourPlan.unanswered'), items: unansweredItems },
  ];
  return sections.filter(({ items }) => items.length > 0);
}
