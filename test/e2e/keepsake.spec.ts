import { expect, test } from '../support/fixtures';
import { exportPdf } from '../support/pdf';
import { createPetOwner } from '../support/petOwner';
import { drawPhoto, uploadPhoto } from '../support/photos';
import { button, dialog, goOffline, goOnline, press } from '../support/screen';

const EXPORT_BUTTON = 'Make the keepsake';
const PHOTO_COUNT = 4;
const PARAGRAPH_COUNT = 60;
const TRIBUTE = `${'She knew the sun. ひなたが好きだった。\n\n'.repeat(PARAGRAPH_COUNT)}<b>Thank you</b>`;
const LONG_CAPTION = `${'Всегда рядом, always close by. '.repeat(60)}The end.`;
const FULL_SIZE_PHOTO_URL = /\/media\/[^?]+$/;

let page;

test.beforeEach(async ({ backend, openApp }) => {
  const { member, addRecord, putRecord } = await createPetOwner(backend, {
    name: 'Zoë <3',
    birthDate: '2009-04-12',
  });
  const addPhoto = async (size) => uploadPhoto(member, await drawPhoto(size));
  await putRecord('passing', { passedOn: '2026-01-05' });
  await putRecord('tribute', {
    body: TRIBUTE,
    coverKey: await addPhoto({ width: 400, height: 300 }),
  });
  await addRecord('milestones', { title: 'Came home', date: '2009-06-20', yearlyReminder: false });
  for (const { size, ...memory } of [
    { takenOn: '2020-05-01', caption: LONG_CAPTION, size: { width: 300, height: 400 } },
    { takenOn: '2010-05-01', caption: 'In the <shoebox>', size: { width: 300, height: 400 } },
    { takenOn: '2015-05-01', caption: null, size: { width: 900, height: 200 } },
  ]) {
    await addRecord('memories', { ...memory, kind: 'photo', photoKey: await addPhoto(size) });
  }
  await addRecord('memories', { kind: 'text', caption: 'She supervised every meal.' });

  page = await openApp(member);
  await press(page, 'Open Zoë <3’s tribute', 'Keepsake PDF');
});

test('the cover shows the name and life span', async () => {
  const { pageTexts } = await exportPdf(page, EXPORT_BUTTON);
  expect(pageTexts[0]).toBe('Zoë <3 April 2009 – January 2026');
});

test('the tribute is followed by the dates, then the memories oldest first', async () => {
  expect((await exportPdf(page, EXPORT_BUTTON)).text).toMatch(
    /<b>Thank you<\/b>.*Born.*June 20, 2009 Came home.*Passed away.*In the <shoebox>.*May 1, 2015.*Всегда рядом.*The end\..*She supervised every meal\./,
  );
});

test('a tribute of several pages prints every paragraph', async () => {
  const { text } = await exportPdf(page, EXPORT_BUTTON);
  expect(text.match(/ひなたが好きだった/g)).toHaveLength(PARAGRAPH_COUNT);
});

test('a long caption stays on one page with its date', async () => {
  const { pageTexts } = await exportPdf(page, EXPORT_BUTTON);
  expect(pageTexts).toContainEqual(expect.stringContaining(`${LONG_CAPTION} May 1, 2020`));
});

test('the progress bar counts loaded photos', async () => {
  const pendingRoutes = [];
  await page.route(FULL_SIZE_PHOTO_URL, (route) => pendingRoutes.push(route));
  await press(page, EXPORT_BUTTON);
  await expect.poll(() => pendingRoutes).toHaveLength(1);
  await pendingRoutes[0].continue();

  await expect(page.getByRole('progressbar', { name: 'Gathering photos: 1 of 4' })).toBeVisible();
});

test('Stop restores the export button', async () => {
  await page.route(FULL_SIZE_PHOTO_URL, () => {});
  await press(page, EXPORT_BUTTON, 'Stop');
  await expect(button(page, EXPORT_BUTTON)).toBeEnabled();
});

test.describe('when photo downloads fail', () => {
  test.beforeEach(async () => {
    await goOffline(page);
    await press(page, EXPORT_BUTTON);
    await dialog(page).waitFor();
  });

  test('a sheet lists the missing photos', async () => {
    await expect(dialog(page)).toContainText(/A photo from May 1, 2010\s*In the <shoebox>/);
  });

  test('continuing prints a label for each missing photo', async () => {
    const { text } = await exportPdf(page, 'Make it without those photos');
    expect(text.match(/A photo belongs here/g)).toHaveLength(3);
  });

  test('retrying after a reconnect embeds every photo', async () => {
    await goOnline(page);
    expect((await exportPdf(page, 'Try again')).imageCount).toBe(PHOTO_COUNT);
  });
});
