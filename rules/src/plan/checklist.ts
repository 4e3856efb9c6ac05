import type { PetStanding } from '../pets/pet';

const BEFORE = ['what_matters', 'vet', 'sudden_change', 'time_together', 'the_day'] as const;
const AFTER = ['aftercare', 'afterwards'] as const;

export const CHECKLIST_SECTIONS = [...BEFORE, ...AFTER] as const;

export type ChecklistSection = (typeof CHECKLIST_SECTIONS)[number];

export type ChecklistItem = {
  /** Members' ticks, notes and pins hang on it, so it never changes. */
  id: string;
  section: ChecklistSection;
  text: string;
  why: string;
  order: number;
};

/** After a death, what is still to be done comes first. */
export function sectionsFor(status: PetStanding['status']): readonly ChecklistSection[] {
  return status === 'remembered' ? [...AFTER, ...BEFORE] : CHECKLIST_SECTIONS;
}
