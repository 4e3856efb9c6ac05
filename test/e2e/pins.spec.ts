import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';

import { stamp } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { addTask, openPlan, row } from '../support/plan';
import { field, heading, press, tab } from '../support/screen';

const ITEM_TEXT = 'Save the out-of-hours number';

const getPinnedCard = (page) => page.getByTestId('pinned');

test('a checklist item is listed on Today while it is pinned', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  const page = await openApp(member);

  await openPlan(page, 'Checklist');
  await row(page, 'If things change suddenly').click();
  await press(page, `Pin ${ITEM_TEXT}`);
  await tab(page, 'Today').click();
  await expect(row(getPinnedCard(page), ITEM_TEXT)).toBeVisible();

  await tab(page, 'Plan').click();
  await press(page, `Unpin ${ITEM_TEXT}`);
  await tab(page, 'Today').click();
  await expect(getPinnedCard(page)).not.toContainText(ITEM_TEXT);
});

test('each pin opens its target', async ({ backend, openApp }) => {
  const { member, pet } = await createPetOwner(backend);
  const task = await addTask(member, { title: 'Order a ramp' });
  await member.write(`/pins/task/${task.id}`, {});
  await member.write(`/pins/resource/${ARTICLE_IDS.firstFewDays}`, {});
  await member.write(`/pins/checklist_item/${pet.id}:out-of-hours-number`, {});
  const page = await openApp(member);

  await row(getPinnedCard(page), 'Order a ramp').click();
  await expect(field(page, 'What needs doing')).toHaveValue('Order a ramp');
  await press(page, 'Back');
  await row(getPinnedCard(page), 'The first few days').click();
  await expect(heading(page, 'The first few days')).toBeVisible();
  await press(page, 'Back');
  await row(getPinnedCard(page), ITEM_TEXT).click();
  await expect(heading(page, ITEM_TEXT)).toBeVisible();
});

test('a pin whose task is deleted is not listed', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  const deletedTask = await addTask(member, { title: 'Deleted task' });
  const remainingTask = await addTask(member, { title: 'Remaining task' });
  await member.write(`/pins/task/${deletedTask.id}`, {});
  await member.write(`/pins/task/${remainingTask.id}`, {});
  await member.delete(`/tasks/${deletedTask.id}?updatedAt=${stamp()}`);
  const page = await openApp(member);

  await expect(getPinnedCard(page).getByRole('button')).toHaveText([/Remaining task/]);
});
