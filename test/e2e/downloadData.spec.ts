import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { requireSuccess } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { button, field, goOffline, goOnline, press, shown } from '../support/screen';

const openDownloadScreen = (page) => press(page, 'Settings', /^Download my data/);

test('the zip includes a record that was saved offline', async ({ backend, openApp }) => {
  const page = await openApp(await backend.member());
  await press(page, 'Add your first pet');
  await goOffline(page);
  await field(page, 'Name').fill('Zoë');
  await field(page, 'Species').fill('Cat');
  await press(page, 'Save');
  await openDownloadScreen(page);
  await shown(page, 'One entry hasn’t reached your account yet').waitFor();
  await goOnline(page);

  const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Download')]);

  const zip = unzipSync(await readFile(await file.path()));
  expect(Buffer.from(zip['csv/pets.csv']).toString()).toContain('Zoë');
});

test('the screen warns that a draft is not in the zip', async ({ backend, openApp }) => {
  const page = await openApp(await backend.member());
  await press(page, 'Add your first pet');
  await field(page, 'Name').fill('Zoë');
  await press(page, 'Back');

  await openDownloadScreen(page);

  await expect(shown(page, 'isn’t saved or sent yet')).toBeVisible();
});

test('a rate-limited download shows the server’s message', async ({ backend, openApp }) => {
  const member = await backend.member();
  for (let count = 0; count < 20; count++) await requireSuccess(member.get('/me/export'));
  const page = await openApp(member);
  await openDownloadScreen(page);

  await press(page, 'Download');

  await expect(shown(page, 'You’ve downloaded several copies already')).toBeVisible();
});

test('Stop aborts the export request without an error message', async ({ backend, openApp }) => {
  const page = await openApp(await backend.member());
  await page.route('**/me/export', () => {});
  await openDownloadScreen(page);
  const [request] = await Promise.all([
    page.waitForRequest('**/me/export'),
    press(page, 'Download'),
  ]);

  await press(page, 'Stop');

  await expect.poll(() => request.failure()?.errorText).toBe('net::ERR_ABORTED');
  await expect(button(page, 'Stop')).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();
});
