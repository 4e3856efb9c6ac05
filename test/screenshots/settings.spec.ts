import { capture, test } from '../support/gallery';
import { button, dialog, field, goOffline, heading, press, shown } from '../support/screen';

async function scrollAndCapture(page, locator, name) {
  await locator.scrollIntoViewIfNeeded();
  await capture(page, name);
}

test('Settings and its subscreens', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await press(page, 'Settings');
  await shown(page, 'hello@sunpatch.test').waitFor();
  await capture(page, 'settings');
  await scrollAndCapture(page, heading(page, 'Messages'), 'settings-middle');
  await scrollAndCapture(page, button(page, 'Delete account'), 'settings-bottom');

  await press(page, /^Privacy/);
  await capture(page, 'settings-privacy');
  await press(page, 'Back', 'Credits');
  await capture(page, 'settings-credits');
  await press(page, 'Back', 'Delete account');
  await capture(page, 'settings-delete');
  await press(page, 'Delete my account');
  await dialog(page).waitFor();
  await capture(page, 'settings-delete-confirm');
});

test('the download screen’s states', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await press(page, 'Settings', /^Download my data/);
  await shown(page, /about \d+ MB/).waitFor();
  await capture(page, 'settings-download');

  await page.route('**/me/export', () => {});
  await press(page, 'Download');
  await button(page, 'Stop').waitFor();
  await capture(page, 'settings-download-running');
  await press(page, 'Stop');
  await button(page, 'Stop').waitFor({ state: 'hidden' });

  await goOffline(page);
  await press(page, 'Download');
  await shown(page, 'We can’t reach').waitFor();
  await capture(page, 'settings-download-offline');
});

test('the profile with a long display name', async ({ openApp, backend }) => {
  const member = await backend.member({ displayName: 'Wilhelmina Featherstonehaugh' });
  await member.addPet({ conditions: ['kidney_disease', 'dementia'] });
  const page = await openApp(member);
  await press(page, 'Settings');
  await capture(page, 'settings-long-name');
  await press(page, /^Edit your profile/);
  await capture(page, 'settings-profile');
  await scrollAndCapture(page, button(page, 'Add'), 'settings-profile-suggestions');
});

test('the server’s web pages', async ({ openApp, backend }) => {
  const page = await openApp();
  for (const path of ['privacy', 'guidelines', 'delete-account']) {
    await page.goto(`${backend.url}/${path}`);
    await capture(page, `web-${path}`);
  }
  await field(page, 'The email you sign in with').fill('noor@example.com');
  await press(page, 'Send my code');
  await field(page, 'Six-digit code').waitFor();
  await capture(page, 'web-delete-code');
});
