import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { addTask, inHours, markPetRemembered, row } from '../support/plan';
import { checkbox, field, press, shown } from '../support/screen';

async function openAppWithTask({ backend, openApp }, dueAt = inHours(30)) {
  const { member } = await createPetOwner(backend);
  await addTask(member, { title: 'Order a ramp', dueAt });
  return openApp(member);
}

test('Today lists the three earliest open tasks, overdue first', async ({ backend, openApp }) => {
  const { member, pet } = await createPetOwner(backend);
  const rememberedPet = await member.addPet({ name: 'Juniper' });
  await addTask(member, { title: 'Fourth', dueAt: inHours(72) });
  await addTask(member, { title: 'Third', dueAt: inHours(48) });
  await addTask(member, { title: 'Second', dueAt: inHours(24), petId: pet.id });
  await addTask(member, { title: 'First', dueAt: inHours(-24) });
  await addTask(member, { title: 'Completed', dueAt: inHours(-48), done: true });
  await addTask(member, { title: 'Hidden', dueAt: inHours(-48), petId: rememberedPet.id });
  await markPetRemembered(member, rememberedPet);
  const page = await openApp(member);

  await expect(page.getByTestId('coming-up').getByRole('button')).toHaveText([
    'See all',
    /^First.*Overdue/,
    /^Second/,
    /^Third/,
  ]);
});

test('completing a task can be undone', async ({ backend, openApp }) => {
  const page = await openAppWithTask({ backend, openApp });
  await checkbox(page, 'Order a ramp').click();
  await expect(row(page, 'Order a ramp')).toBeHidden();

  await press(page, 'Undo');
  await expect(checkbox(page, 'Order a ramp')).not.toBeChecked();
});

test('deleting a task can be undone', async ({ backend, openApp }) => {
  const page = await openAppWithTask({ backend, openApp });
  await row(page, 'Order a ramp').click();
  await press(page, 'Delete task');
  await expect(page.getByTestId('coming-up')).toContainText('No tasks are due.');

  await press(page, 'Undo');
  await expect(row(page, 'Order a ramp')).toBeVisible();
});

test('a title over the length limit is rejected without losing its text', async ({
  backend,
  openApp,
}) => {
  const page = await openAppWithTask({ backend, openApp });
  const title = 'x'.repeat(121);
  await row(page, 'Order a ramp').click();
  await field(page, 'What needs doing').fill(title);
  await press(page, 'Save');

  await expect(shown(page, 'Please use 120 characters or fewer.')).toBeVisible();
  await expect(field(page, 'What needs doing')).toHaveValue(title);
});

test('"Add to my calendar" shares an event that starts at dueAt', async ({ backend, openApp }) => {
  const page = await openAppWithTask({ backend, openApp }, '2099-05-04T13:30:00.000Z');
  await row(page, 'Order a ramp').click();
  const downloadEvent = page.waitForEvent('download');
  await row(page, 'Add to my calendar').click();

  const download = await downloadEvent;
  expect(await readFile(await download.path(), 'utf8')).toContain('DTSTART:20990504T133000Z');
});
