import { pullRecords } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { openPet } from '../support/petScreens';
import { button, dialog, field, goOffline, press, shown, storedKeys } from '../support/screen';

let member, page;
test.beforeEach(async ({ openApp, backend }) => {
  member = await backend.member();
  await member.addPet();
  page = await openApp(member);
  await openPet(page, 'Biscuit');
  await press(page, 'Edit Biscuit');
});

function fetchPets() {
  return pullRecords(member, 'pet');
}

async function listDraftKeys() {
  return (await storedKeys(page)).filter((key) => key.includes('/draft/'));
}

test('saving the form keeps vet numbers that were saved while it was open', async () => {
  await field(page, 'Breed (optional)').fill('Beagle');
  await shown(page, 'Vet’s phone numbers').click();
  await field(page, 'Phone number').fill('020 7946 0958');
  await press(page, 'Save');
  await field(page, 'Breed (optional)').waitFor();

  await press(page, 'Save');

  await expect.poll(fetchPets).toMatchObject([{ breed: 'Beagle', vetPhone: '020 7946 0958' }]);
});

test('deletes a pet after a confirmation that lists the affected records', async () => {
  await press(page, 'Delete Biscuit’s records');
  await expect(dialog(page)).toContainText('photos, memories, dates and tribute');

  await press(page, 'Delete for good');

  await expect(button(page, 'Add your first pet')).toBeVisible();
  expect(await fetchPets()).toEqual([]);
});

test('deleting a pet removes its drafts', async () => {
  await field(page, 'Breed (optional)').fill('Beagle');
  await expect.poll(listDraftKeys).toHaveLength(1);

  await press(page, 'Delete Biscuit’s records', 'Delete for good');

  await expect.poll(listDraftKeys).toEqual([]);
});

test('deleting a pet offline fails with a connection error', async () => {
  await goOffline(page);
  await press(page, 'Delete Biscuit’s records', 'Delete for good');
  await expect(shown(page, 'We can’t reach Sunpatch')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Biscuit');
});
