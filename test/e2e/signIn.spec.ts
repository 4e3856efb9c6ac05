import { daysAgo, scoresOf } from '../support/callers';
import { expect, test } from '../support/fixtures';
import {
  button,
  dialog,
  enterCode,
  field,
  goOffline,
  goOnline,
  heading,
  press,
  shown,
  signInAs,
  storedKeys,
} from '../support/screen';

async function withUnsentDay({ backend, openApp }) {
  const member = await backend.member();
  const pet = await member.addPet();
  await member.logDay(pet, daysAgo(1), scoresOf(7));
  const page = await openApp(member);
  await button(page, 'Log today').waitFor();
  await goOffline(page);
  await press(page, 'Log today', 'Start from last entry', 'Save', 'Done');
  return { member, pet, page };
}

test('someone new gets a code, is told of a wrong one, gives a name and reaches Today', async ({
  backend,
  openApp,
}) => {
  const page = await openApp();
  await backend.forgetCodeLimits();
  await field(page, 'Email').fill(' Noor@Example.COM ');
  await field(page, 'Email').press('Enter');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(
    backend.lastCode('noor@example.com') === '000000' ? '111111' : '000000',
  );
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('That code doesn’t match');

  await press(page, 'Send a new code');
  await expect(shown(page, 'A new code is on its way.')).toBeVisible();
  await field(page, 'Six-digit code').fill(
    backend.lastCode('noor@example.com').replace(/^.../, ' $& '),
  );
  await press(page, 'Sign in');
  await field(page, 'Display name').fill('🐕‍🦺'.repeat(31));
  await press(page, 'Continue');
  await expect(shown(page, 'Please use 30 characters or fewer.')).toBeVisible();
  await field(page, 'Display name').fill('🐕‍🦺'.repeat(30));
  await press(page, 'Continue');
  await expect(button(page, 'Add your first pet')).toBeVisible();
});

test('an unreachable server keeps the email and offers to try again', async ({ openApp }) => {
  const page = await openApp();
  await field(page, 'Email').fill('kept@example.com');
  await goOffline(page);
  await press(page, 'Send my code');
  await expect(page.getByRole('alert')).toContainText('We can’t reach Sunpatch');
  await expect(field(page, 'Email')).toHaveValue('kept@example.com');
  await goOnline(page);
  await press(page, 'Try again');
  await expect(field(page, 'Six-digit code')).toBeVisible();
});

test('a token left over from an earlier install leads to Welcome', async ({ backend, openApp }) => {
  const { token } = await backend.member();
  const prepare = (page) =>
    page.addInitScript((kept) => localStorage.setItem('sunpatch-dev/token', kept), token);
  await expect(field(await openApp(null, { prepare }), 'Email')).toBeVisible();
});

test('until the first sync succeeds, the app does not claim that there are no pets', async ({
  backend,
  openApp,
}) => {
  const member = await backend.member();
  await member.addPet();
  const page = await openApp(member, {
    prepare: (blank) => blank.route('**/sync', (route) => route.abort()),
  });
  await expect(heading(page, 'We can’t fetch your records yet')).toBeVisible();
  await expect(button(page, 'Add your first pet')).toHaveCount(0);
  await page.unroute('**/sync');
  await expect(heading(page, 'How is Biscuit today?')).toBeVisible();
});

test('an ended token pauses syncing, and signing in again sends what waited', async ({
  backend,
  openApp,
}) => {
  const { member, pet, page } = await withUnsentDay({ backend, openApp });
  await backend.sql('delete from sessions where member_id = $1', [member.id]);
  await goOnline(page);
  await press(page, 'Sign in', 'Send my code');
  await enterCode(page, backend, member.email);
  await expect
    .poll(() => backend.sql('select total from assessments where pet_id = $1', [pet.id]))
    .toHaveLength(2);
  await expect(heading(page, 'Biscuit’s day is logged')).toBeVisible();
});

test('signing out offline asks about unsent entries, and leaves nothing for the next member', async ({
  backend,
  openApp,
}) => {
  const { page } = await withUnsentDay({ backend, openApp });
  await press(page, 'Settings', 'Sign out');
  await expect(dialog(page)).toContainText('One entry hasn’t reached your account yet');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Sign out')).toBeFocused();
  await press(page, 'Sign out', 'Sign out anyway');
  await expect(field(page, 'Email')).toBeVisible();
  expect(await storedKeys(page)).toEqual([]);

  await goOnline(page);
  await signInAs(page, backend, (await backend.member()).email);
  await expect(button(page, 'Add your first pet')).toBeVisible();
});
