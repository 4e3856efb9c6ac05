import { addDose, createCircleFixture, createMedicineFixture } from '../support/care';
import { getDoseList } from '../support/careScreens';
import { expect, test } from '../support/fixtures';
import { allowNotifications, scheduled } from '../support/notifications';
import { button, dialog, field, press, shown, storedKeys, tab } from '../support/screen';

test('a member joins by pasting the owner’s shared message', async ({ backend, openApp }) => {
  const { owner, browserOptions } = await createMedicineFixture(backend);
  const ownerPage = await openApp(owner, browserOptions);
  await ownerPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(ownerPage, 'Care circle', 'Invite someone', 'Send the code');
  await press(dialog(ownerPage), 'Close');
  const message = await ownerPage.evaluate(() => navigator.clipboard.readText());
  const inviteePage = await openApp(await backend.member({ displayName: 'Alex' }), browserOptions);

  await press(inviteePage, 'Join with a code');
  await field(inviteePage, 'Invitation code').fill(message);
  await press(inviteePage, 'Join the circle');

  await expect(getDoseList(inviteePage)).toContainText('Tablet');
  await expect(ownerPage.getByTestId('circle-person')).toHaveText([/Sam/, /Alex/]);
});

test('removing a carer clears the pet from their device', async ({ backend, openApp }) => {
  const { owner, carer, pet, browserOptions } = await createCircleFixture(backend);
  const carerPage = await openApp(carer, { ...browserOptions, prepare: allowNotifications });
  await expect.poll(scheduled(carerPage)).not.toEqual([]);
  const ownerPage = await openApp(owner, browserOptions);

  await press(ownerPage, 'Care circle', 'Remove Alex');
  await press(dialog(ownerPage), 'Remove');

  await expect(shown(carerPage, 'You’re no longer in Biscuit’s circle.')).toBeVisible();
  await expect.poll(scheduled(carerPage)).toEqual([]);
  expect((await storedKeys(carerPage)).filter((key) => key.includes(pet.id))).toEqual([]);
});

test('a carer who leaves loses the pet', async ({ backend, openApp }) => {
  const { carer, browserOptions } = await createCircleFixture(backend);
  const page = await openApp(carer, browserOptions);

  await press(page, 'Care circle', 'Leave this circle');
  await press(dialog(page), 'Leave');

  await expect(button(page, 'Add your first pet')).toBeVisible();
});

test('a deleted carer’s dose is attributed to “Deleted member”', async ({ backend, openApp }) => {
  const { owner, carer, medicine, today, browserOptions } = await createCircleFixture(backend);
  await addDose(carer, medicine, today, '08:00');
  const page = await openApp(owner, browserOptions);
  await expect(getDoseList(page)).toContainText('Given by Alex');

  await carer.delete('/me');

  await expect(getDoseList(page)).toContainText('Given by Deleted member');
});

test('an owner can transfer the pet from the account deletion screen', async ({
  backend,
  openApp,
}) => {
  const { owner, carer, browserOptions } = await createCircleFixture(backend);
  const page = await openApp(owner, browserOptions);
  await getDoseList(page).waitFor();
  await press(page, 'Settings');
  await page.getByRole('button', { name: /^Delete account/ }).click();

  await page.getByRole('button', { name: /^Hand Biscuit over to a carer/ }).click();
  await page.getByRole('button', { name: /Alex$/ }).click();
  await press(dialog(page), 'Hand over');

  await expect
    .poll(async () => (await carer.get('/pets')).body.items)
    .toMatchObject([{ ownerId: carer.id }]);
});

test('an owner recording a passing is told of the carer’s sync delay', async ({
  backend,
  openApp,
}) => {
  const { owner, browserOptions } = await createCircleFixture(backend);
  const page = await openApp(owner, browserOptions);
  await tab(page, 'Pets').click();
  await page.getByRole('button', { name: /^Biscuit.*Living/ }).click();

  await press(page, 'Edit Biscuit');
  await page.getByRole('button', { name: /^Mark as passed away/ }).click();

  await expect(dialog(page)).toContainText('Alex’s phone learns of this when it next syncs');
});
