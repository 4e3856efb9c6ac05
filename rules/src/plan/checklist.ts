import type { PetStanding } from '../pets/pet';

const BEFORE = ['what_matters', 'vet', 'sudden_change', 'time_together', 'the_day'] as const;
const AFTER = ['aftercare', 'afterwards'] as const;

export const CHECKLIST_SECTIONS = [...BEFORE, ...AFTER] as const;

export type ChecklistSection = (typeof CHECKLIST_SECTIONS)[number];

export type ChecklistItem = {
  /** Referenced by checklist progress and pins, so it must never change. */
  id: string;
  section: ChecklistSection;
  text: string;
  why: string;
  /** The `id` of a related `Resource`. */
  articleId: string | null;
  order: number;
};

/** After a death, what is still to be done comes first. */
export function sectionsFor(status: PetStanding['status']): readonly ChecklistSection[] {
  return status === 'remembered' ? [...AFTER, ...BEFORE] : CHECKLIST_SECTIONS;
}

/** Whether `section` precedes a death that has already happened. */
export function isSectionObsolete(
  section: ChecklistSection,
  status: PetStanding['status'],
): boolean {
  return status === 'remembered' && BEFORE.some((id) => id === section);
}
