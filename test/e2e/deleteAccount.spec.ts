import { sharePet } from '../support/circle';
import { writePost } from '../support/community';
import { expect, test } from '../support/fixtures';
import {
  button,
  dialog,
  field,
  goOffline,
  goOnline,
  heading,
  press,
  shown,
  storedKeys,
} from '../support/screen';

const ERASE_WORDS_LABEL = 'Also erase my posts, comments and sent messages';
const DELETED_NOTICE = 'Your account is deleted';

const openDeleteScreen = (page) => press(page, 'Settings', 'Delete account');

async function confirmDeletion(page) {
  await press(page, 'Delete my account');
  await press(dialog(page), 'Delete for good');
}

async function expectDeviceErased(page) {
  await expect(shown(page, DELETED_NOTICE)).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);
}

test('a confirmed deletion erases local storage', async ({ backend, openApp }) => {
  const member = await backend.member();
  await member.addPet();
  const page = await openApp(member);
  await openDeleteScreen(page);

  await confirmDeletion(page);

  await expectDeviceErased(page);
});

test('the erase switch deletes the member’s posts', async ({ backend, openApp }) => {
  const [member, reader] = [await backend.member(), await backend.member()];
  const post = await writePost(member, { title: 'Warm food helped' });
  const page = await openApp(member);
  await openDeleteScreen(page);

  await page.getByRole('switch', { name: ERASE_WORDS_LABEL }).click();
  await confirmDeletion(page);

  await shown(page, DELETED_NOTICE).waitFor();
  expect((await reader.get(`/posts/${post.id}`)).status).toBe(404);
});

test('a deletion that fails offline keeps local storage', async ({ backend, openApp }) => {
  const page = await openApp(await backend.member());
  await openDeleteScreen(page);
  await goOffline(page);
  const expectedKeys = await storedKeys(page);

  await confirmDeletion(page);

  await expect(shown(page, 'We can’t reach Sunpatch')).toBeVisible();
  expect(await storedKeys(page)).toEqual(expect.arrayContaining(expectedKeys));
});

test('a deletion whose response is lost erases local storage', async ({ backend, openApp }) => {
  const page = await openApp(await backend.member());
  await page.route(/\/me\?eraseWords=/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openDeleteScreen(page);

  await confirmDeletion(page);

  await expectDeviceErased(page);
});

test('a device that was offline during the deletion is erased on reconnect', async ({
  backend,
  openApp,
}) => {
  const member = await backend.member();
  const page = await openApp(member);
  await button(page, 'Add your first pet').waitFor();
  await goOffline(page);
  await member.delete('/me');

  await goOnline(page);

  await expectDeviceErased(page);
});

test('the screen links to the ownership transfer of a shared pet', async ({ backend, openApp }) => {
  const [owner, carer] = [await backend.member(), await backend.member({ displayName: 'Alex' })];
  await sharePet(owner, await owner.addPet(), carer);
  const page = await openApp(owner);
  await openDeleteScreen(page);

  await press(page, /^Hand Biscuit over/);

  await expect(shown(page, 'Alex')).toBeVisible();
});

test('the web form deletes an account with the emailed code', async ({ backend, openApp }) => {
  const member = await backend.member();
  const page = await openApp();
  await page.goto(`${backend.url}/delete-account`);

  await field(page, 'The email you sign in with').fill(member.email);
  await press(page, 'Send my code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(backend.lastCode(member.email));
  await press(page, 'Delete my account for good');

  await heading(page, DELETED_NOTICE).waitFor();
  expect((await member.get('/me')).status).toBe(401);
});
