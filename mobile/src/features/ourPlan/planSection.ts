export type PlanItem = {
  text: string;
  /** The member's note on a checklist item, or a phone number. */
  answer?: string | null;
  detail?: string | null;
  /** Undefined for items that are not from the checklist. */
  isChecked?: boolean;
};

export type PlanSection = { id: string; title: string; items: PlanItem[] };

export const PHONE_SECTION_ID = 'phoneNumbers';

/** The checklist items with neither a tick nor a note. */
export const UNANSWERED_SECTION_ID = 'unanswered';
