import type { PIN_TARGETS } from './kinds';

export type PinTarget = (typeof PIN_TARGETS)[number];

export type ChecklistPlace = { petId: string; itemId: string };

/** The checklist is kept for each pet, so its pins name both. */
export function checklistPinId({ petId, itemId }: ChecklistPlace): string {
  return `${petId}:${itemId}`;
}

export function checklistPlaceOf(targetId: string): ChecklistPlace {
  const [petId = '', itemId = ''] = targetId.split(':');
  return { petId, itemId };
}
