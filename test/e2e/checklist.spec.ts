import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { markPetRemembered, openPlan, row } from '../support/plan';
import { checkbox, dialog, field, goOffline, heading, press, shown } from '../support/screen';

const ITEM_TEXT = 'Describe what a good day looks like';

test('progress is stored per pet', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  await member.addPet({ name: 'Juniper' });
  const page = await openApp(member);
  await openPlan(page, 'Checklist');
  await row(page, 'What matters most').click();
  await checkbox(page, ITEM_TEXT).click();
  await expect(row(page, 'What matters most')).toContainText('1 of 6');

  await shown(page, 'For Biscuit').click();
  await shown(dialog(page), 'Juniper').click();
  await expect(row(page, 'What matters most')).toContainText('0 of 6');
});

test('a remembered pet with no progress has only Aftercare and Afterwards', async ({
  backend,
  openApp,
}) => {
  const { member, pet } = await createPetOwner(backend);
  await markPetRemembered(member, pet);
  const page = await openApp(member);
  await openPlan(page, 'Checklist');

  const sections = page.getByRole('button', { expanded: false });
  await expect(sections).toHaveText([/Aftercare/, /Afterwards/]);
});

test('an earlier section lists only the items with progress after a passing', async ({
  backend,
  openApp,
}) => {
  const { member, pet } = await createPetOwner(backend);
  const page = await openApp(member);
  await openPlan(page, 'Checklist');
  await row(page, 'What matters most').click();
  await checkbox(page, ITEM_TEXT).click();

  await markPetRemembered(member, pet);

  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(checkbox(page, ITEM_TEXT)).toBeChecked();
});

test('a note over the length limit is rejected without losing its text', async ({
  backend,
  openApp,
}) => {
  const { member } = await createPetOwner(backend);
  const page = await openApp(member);
  const note = 'x'.repeat(2_001);
  await openPlan(page, 'Checklist');
  await row(page, 'What matters most').click();
  await row(page, ITEM_TEXT).click();
  await field(page, 'Your note').fill(note);
  await press(page, 'Save');

  await expect(shown(page, 'Please use 2,000 characters or fewer.')).toBeVisible();
  await expect(field(page, 'Your note')).toHaveValue(note);
});

test('an article that was never opened is readable after an offline restart', async ({
  backend,
  openApp,
}) => {
  const { member } = await createPetOwner(backend);
  const page = await openApp(member);
  await heading(page, 'Pinned').waitFor();
  await goOffline(page);
  await page.reload();

  await openPlan(page, 'Resources');
  await row(page, 'Noticing pain').click();
  await expect(shown(page, 'We expect pain to make a noise.')).toBeVisible();
});
