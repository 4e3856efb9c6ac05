import { capture, test } from '../support/gallery';
import {
  button,
  dialog,
  enterCode,
  field,
  goOffline,
  heading,
  press,
  shown,
} from '../support/screen';

test('joining', async ({ openApp, backend }) => {
  const page = await openApp();
  await field(page, 'Email').waitFor();
  await capture(page, 'welcome');
  await field(page, 'Email').fill('new@example.com');
  await press(page, 'Send my code');
  await field(page, 'Six-digit code').fill('12');
  await press(page, 'Sign in');
  await capture(page, 'welcome-code');
  await enterCode(page, backend, 'new@example.com');
  await field(page, 'Display name').fill('Noor');
  await capture(page, 'introduction');
  await press(page, 'Continue');
  await button(page, 'Add your first pet').waitFor();
  await capture(page, 'today-empty');
});

test('the daily loop', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await heading(page, 'How is Biscuit today?').waitFor();
  await capture(page, 'today');
  await press(page, 'Biscuit, switch pet');
  await capture(page, 'pet-switch');
  await press(dialog(page), 'Close');

  await goOffline(page);
  await press(
    page,
    'Log today',
    'Raise Comfort from pain',
    'Raise Comfort from pain',
    'Raise Appetite',
  );
  await capture(page, 'assessment');
  await press(page, 'Start from last entry');
  await page.getByRole('slider', { name: 'Appetite' }).press('Home');
  await press(page, 'Save');
  await dialog(page).waitFor();
  await capture(page, 'assessment-result');
  await press(page, 'Done');
  await shown(page, 'You’re offline').first().waitFor();
  await capture(page, 'today-offline');
  await press(page, 'Calendar');
  await capture(page, 'calendar');
});
