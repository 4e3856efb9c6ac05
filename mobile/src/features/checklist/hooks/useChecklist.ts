import type { PetStanding } from '@sunpatch/rules/pets/pet';
import { sectionsFor } from '@sunpatch/rules/plan/checklist';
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
};

/** The checklist with this member's ticks and notes for a pet. Undefined until the device has it. */
export function useChecklist({
  id: petId,
  status,
}: Pick<PetStanding, 'id' | 'status'>): SectionProgress[] | undefined {
  const { t } = useTranslation();
  const { checklist } = useGuidance();
  const { records } = useRecords('checklistProgress', { petId });
  if (!checklist) return undefined;

  const progressOf = new Map(records.map((record) => [record.itemId, record]));
  return sectionsFor(status).map((id) => {
    const entries = checklist
      .filter(({ section }) => section === id)
      .map((item) => ({ ...item, petId, progress: progressOf.get(item.id) }));
    const doneCount = entries.filter(({ progress }) => progress?.done).length;
    return { id, title: t(`checklist.sections.${id}`), entries, doneCount };
  });
}
