import type { PetStanding } from '@sunpatch/rules/pets/pet';
import { isSectionObsolete, sectionsFor } from '@sunpatch/rules/plan/checklist';
import type { ChecklistItem, ChecklistSection } from '@sunpatch/rules/plan/checklist';
import { useTranslation } from 'react-i18next';

import { useGuidance } from '@/features/guidance';
import { useRecords } from '@/sync';
import type { Saved } from '@/sync';

export type ChecklistEntry = ChecklistItem & {
  petId: string;
  progress?: Saved<'checklistProgress'>;
};

export type SectionProgress = {
  id: ChecklistSection;
  title: string;
  entries: ChecklistEntry[];
  doneCount: number;
  /** When true, `entries` has only the items with saved progress. */
  isObsolete: boolean;
};

/** Returns the checklist with the member's progress for `petId`, or undefined until it is loaded. */
export function useChecklist({
  id: petId,
  status,
}: Pick<PetStanding, 'id' | 'status'>): SectionProgress[] | undefined {
  const { t } = useTranslation();
  const { checklist } = useGuidance();
  const { records } = useRecords('checklistProgress', { petId });
  if (!checklist) return undefined;

  const progressByItemId = new Map(records.map((record) => [record.itemId, record]));
  const sections = sectionsFor(status).map((id) => {
    const isObsolete = isSectionObsolete(id, status);
    const entries = checklist
      .filter(({ section }) => section === id)
      .map((item) => ({ ...item, petId, progress: progressByItemId.get(item.id) }))
      .filter(({ progress }) => !isObsolete || progress !== undefined);
    const doneCount = entries.filter(({ progress }) => progress?.done).length;
    return { id, title: t(`checklist.sections.${id}`), entries, doneCount, isObsolete };
  });
  return sections.filter(({ entries }) => entries.length > 0);
}
