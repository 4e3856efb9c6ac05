import { expect, test } from '../support/fixtures';
import {
  button,
  checkbox,
  dialog,
  field,
  goOffline,
  press,
  radio,
  shown,
  storedKeys,
} from '../support/screen';

const OPERATOR_EMAIL = 'hello@sunpatch.test';

const getProfile = async (member) => (await member.get('/me')).body;
const openProfileEditor = (page) => press(page, 'Settings', /^Edit your profile/);

async function saveProfile(page) {
  await press(page, 'Save');
  await shown(page, 'Your profile is saved').waitFor();
}

test('the profile editor saves the display name and stage', async ({ backend, openApp }) => {
  const member = await backend.member();
  const page = await openApp(member);
  await openProfileEditor(page);

  await field(page, 'Display name').fill(' Samira ');
  await radio(page, 'End of life').click();
  await saveProfile(page);

  expect(await getProfile(member)).toMatchObject({ displayName: 'Samira', stage: 'end_of_life' });
});

test.describe('a condition suggested from a pet', () => {
  let member, page;

  test.beforeEach(async ({ backend, openApp }) => {
    member = await backend.member();
    await member.addPet({ conditions: ['kidney_disease'] });
    page = await openApp(member);
    await openProfileEditor(page);
    await shown(page, 'From your pets: Kidney disease').waitFor();
    await checkbox(page, 'Cancer').click();
  });

  test('is not saved by default', async () => {
    await saveProfile(page);
    expect((await getProfile(member)).conditions).toEqual(['cancer']);
  });

  test('is saved after Add is pressed', async () => {
    await press(page, 'Add');
    await saveProfile(page);
    expect((await getProfile(member)).conditions).toEqual(['cancer', 'kidney_disease']);
  });
});

test('a profile edit that failed offline is restored after a restart', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.member());
  await openProfileEditor(page);
  await goOffline(page);
  await radio(page, 'Grieving').click();
  await press(page, 'Save');
  await shown(page, 'We can’t reach Sunpatch').waitFor();
  await expect.poll(() => storedKeys(page)).toContainEqual(expect.stringMatching(/draft.*profile/));

  await page.reload();
  await openProfileEditor(page);

  await expect(radio(page, 'Grieving')).toBeChecked();
});

test('the operator’s email is cached for an offline restart', async ({ backend, openApp }) => {
  const page = await openApp(await backend.member());
  await press(page, 'Settings');
  await expect
    .poll(() => storedKeys(page))
    .toContainEqual(expect.stringMatching(/copy\/operator$/));
  await goOffline(page);

  await page.reload();
  await press(page, 'Settings');

  await expect(shown(page, OPERATOR_EMAIL)).toBeVisible();
});

test('Sign out everywhere revokes the member’s other tokens', async ({ backend, openApp }) => {
  const member = await backend.member();
  const otherDevice = await backend.signIn(member.email);
  const page = await openApp(member);

  await press(page, 'Settings', 'Sign out everywhere');
  await press(dialog(page), 'Sign out');

  await field(page, 'Email').waitFor();
  expect((await otherDevice.get('/me')).status).toBe(401);
});

test('a device that is signed out remotely keeps its records', async ({ backend, openApp }) => {
  const member = await backend.member();
  await member.addPet();
  const page = await openApp(member);
  await shown(page, 'How is Biscuit today?').waitFor();

  await Promise.all([
    page.waitForResponse('**/auth/deleted'),
    member.post('/auth/sign-out-everywhere'),
  ]);
  await page.reload();

  await button(page, 'Sign in').waitFor();
  await expect(shown(page, 'How is Biscuit today?')).toBeVisible();
});

test('the profile card of a hidden member has the hidden label', async ({ backend, openApp }) => {
  const member = await backend.member();
  await backend.sql('update profiles set hidden = true where id = $1', [member.id]);
  const page = await openApp(member);
  await press(page, 'Settings');
  await expect(button(page, /^Edit your profile/)).toContainText('hidden by moderators');
});

test('a suspended member sees the suspension notice', async ({ backend, openApp }) => {
  const page = await openApp(await backend.member({ suspended: true }));
  await press(page, 'Settings');
  await expect(shown(page, 'Moderators have suspended your account.')).toBeVisible();
});
