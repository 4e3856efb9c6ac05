import { randomUUID } from 'node:crypto';

import { daysAgo } from './callers';

export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

export const addTask = (member, task) =>
  member.write(`/tasks/${randomUUID()}`, { title: 'A task', remind: false, done: false, ...task });

export const markPetRemembered = (member, pet) =>
  member.write(`/pets/${pet.id}/passing`, { passedOn: daysAgo(3) });

/** A pressable row, by the start of its words. */
export const row = (scope, start) => scope.getByRole('button', { name: new RegExp(`^${start}`) });

export async function openPlan(page, section) {
  for (const name of ['Plan', section]) await page.getByRole('tab', { name, exact: true }).click();
}
