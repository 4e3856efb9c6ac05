import { localDay, shiftDay } from '@sunpatch/rules/days';
import { localInstant } from '@sunpatch/rules/plan/localInstant';
import { checklistPinId } from '@sunpatch/rules/plan/pins';
import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';

import type { Actor, Cast } from './cast';

type Progress = Record<string, { done: boolean; note?: string }>;

const FOR_BISCUIT: Progress = {
  'good-day': {
    done: true,
    note: 'Breakfast, a slow walk to the gate, and the afternoon asleep by the window.',
  },
  'favourite-things': { done: true, note: 'Toast crusts. Alex at the door. The patch of sun.' },
  'spare-them': { done: true, note: 'No nights alone in hospital.' },
  'who-decides': { done: true, note: 'Alex and I, together.' },
  'what-to-expect': { done: true },
  'pain-plan': { done: true, note: 'Panting at rest, or not settling at night.' },
  'who-drives': { done: true, note: 'Alex drives. The blanket is in the car.' },
  photos: { done: true },
  'home-or-clinic': { done: false, note: 'At home if we can. Ask how much notice they need.' },
};

const FOR_BRUNO: Progress = {
  'cremation-or-burial': { done: true },
  'kind-of-cremation': { done: true, note: 'Private. Some for the river, in the spring.' },
  keepsakes: { done: true, note: 'His collar and a paw print.' },
  'tell-vet': { done: true },
};

async function fillChecklist(member: Actor, petId: string, progress: Progress): Promise<void> {
  for (const [itemId, content] of Object.entries(progress)) {
    await member.write(`/pets/${petId}/checklist/${itemId}`, content);
  }
}

export async function seedPlan({ sam, tom }: Cast): Promise<void> {
  const petId = sam.idFor('biscuit');
  const inDays = (days: number, time: string): string =>
    localInstant(shiftDay(localDay(), days), time);

  await fillChecklist(sam, petId, FOR_BISCUIT);
  await fillChecklist(tom, tom.idFor('bruno'), FOR_BRUNO);

  for (const task of [
    { title: 'Ask about pain relief', petId, dueAt: inDays(0, '14:30') },
    { title: 'Collect kidney food', petId, dueAt: inDays(1, '10:00'), remind: true },
    { title: 'Put mats in the hall', petId, dueAt: inDays(2, '11:00') },
    { title: 'Blood test at the clinic', petId, dueAt: inDays(12, '09:20'), remind: true },
    { title: 'Frame the photo of Juniper' },
    { title: 'Order a ramp for the car', petId, dueAt: inDays(-3, '09:00'), done: true },
  ]) {
    await sam.write(`/tasks/${sam.idFor(task.title)}`, { remind: false, done: false, ...task });
  }

  await sam.write(
    `/pins/checklist_item/${checklistPinId({ petId, itemId: 'out-of-hours-number' })}`,
    {},
  );
  await sam.write(`/pins/resource/${ARTICLE_IDS.whenToCall}`, {});
}
