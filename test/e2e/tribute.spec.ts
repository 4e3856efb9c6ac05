import { daysAgo, pullRecords } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { choosePhotos, drawPhoto, uploadPhoto } from '../support/photos';
import { button, field, goOffline, goOnline, press, shown, storedKeys } from '../support/screen';

let member, tributePath, page, bodyInput;
test.beforeEach(async ({ backend }) => {
  member = await backend.member();
  const pet = await member.addPet({ name: 'Juniper' });
  await member.write(`/pets/${pet.id}/passing`, { passedOn: daysAgo(3) });
  tributePath = `/pets/${pet.id}/tribute`;
});

async function openTribute(openApp) {
  page = await openApp(member);
  bodyInput = field(page, 'Juniper’s tribute');
  await press(page, 'Open Juniper’s tribute');
}

async function restartApp() {
  await page.reload();
  await press(page, 'Open Juniper’s tribute');
}

async function fetchTribute() {
  const [tribute = {}] = await pullRecords(member, 'tribute');
  return tribute;
}

test.describe('an empty tribute', () => {
  test.beforeEach(({ openApp }) => openTribute(openApp));

  test('text typed immediately before a restart is restored', async () => {
    await goOffline(page);
    await bodyInput.pressSequentially('She came home in a shoeb');
    // A reload aborts IndexedDB writes in flight. This read queues behind those already issued.
    await storedKeys(page);
    await restartApp();
    await expect(bodyInput).toHaveValue('She came home in a shoeb');
  });

  test('typing continues unaffected across an autosave', async () => {
    await bodyInput.pressSequentially('She knew ');
    await expect.poll(fetchTribute).toMatchObject({ body: 'She knew' });
    await page.keyboard.type('the sun.');
    await expect.poll(fetchTribute).toMatchObject({ body: 'She knew the sun.', otherVersions: [] });
  });

  test('the Another button shows the next writing prompt', async () => {
    await press(page, 'Would a prompt help?');
    await shown(page, 'How did you and Juniper find each other?').waitFor();
    await press(page, 'Another');
    await expect(shown(page, 'an ordinary good day with Juniper')).toBeVisible();
  });

  test('text rejected for its length survives a restart', async () => {
    const oversizedText = 'Thank you. '.repeat(920);
    await bodyInput.fill(oversizedText);
    await shown(page, 'Please use 10,000 characters or fewer.').waitFor();
    await restartApp();
    await expect(bodyInput).toHaveValue(oversizedText);
  });

  test('the losing text of a conflict between two devices can be restored', async () => {
    await goOffline(page);
    await member.write(tributePath, { body: 'From the tablet', baseRev: 0 });
    await bodyInput.fill('From the phone');
    await shown(page, 'Pending').waitFor();
    await goOnline(page);

    await press(page, 'Use this version');

    await expect(bodyInput).toHaveValue('From the tablet');
    await expect
      .poll(fetchTribute)
      .toMatchObject({ body: 'From the tablet', otherVersions: [{ text: 'From the phone' }] });
  });

  test('a failed cover upload can be retried after a restart', async () => {
    await goOffline(page);
    await choosePhotos(page, 'Choose a cover photo', [await drawPhoto()]);
    await shown(page, "Couldn't upload photo – try again").waitFor();
    await restartApp();
    await goOnline(page);

    await press(page, 'Try again');

    await expect.poll(fetchTribute).toMatchObject({ coverKey: expect.any(String) });
  });
});

test.describe('a tribute with a body and a cover', () => {
  const body = 'Seventeen years of warm laundry.';
  test.beforeEach(async ({ openApp }) => {
    await member.write('/preferences/guidelines_read', { enabled: true });
    await member.write(tributePath, { body, coverKey: await uploadPhoto(member) });
    await openTribute(openApp);
  });

  test('Share as a post prefills the post form', async () => {
    await press(page, 'Share as a post');
    await expect(field(page, 'Title')).toHaveValue('Remembering Juniper');
    await expect(page.getByRole('textbox').last()).toHaveValue(body);
    await expect(button(page, 'Remove photo 1')).toBeVisible();
  });

  test('removing the cover keeps the body', async () => {
    await press(page, 'Cover photo options', 'Remove photo');
    await press(page.getByRole('alertdialog'), 'Remove photo');
    await expect.poll(fetchTribute).toMatchObject({ body, coverKey: null });
  });

  test('an offline edit syncs after another device deleted the cover', async ({ backend }) => {
    await goOffline(page);
    await member.write(tributePath, { body, coverKey: null });
    await backend.sql('delete from media where uploader_id = $1', [member.id]);
    await bodyInput.fill('Dear Juniper');
    await shown(page, 'Pending').waitFor();

    await goOnline(page);

    await expect.poll(fetchTribute).toMatchObject({ body: 'Dear Juniper', coverKey: null });
  });
});
