import { expect, test } from '../support/fixtures';
import { exportPdf } from '../support/pdf';
import { createPetOwner } from '../support/petOwner';
import { button, goOffline, tab } from '../support/screen';

const LONG_NOTE = `${'On her blanket by the window, 窓のそばで. '.repeat(50)}The end.`;
const LONG_NOTE_ITEM_IDS = ['home-or-clinic', 'who-is-there', 'comforts'];

let page;

test.beforeEach(async ({ backend, openApp }) => {
  const { member, addRecord, putRecord } = await createPetOwner(backend, {
    name: '<u>Zoë</u>',
    vetName: 'Elm & Oak',
    vetPhone: '555 0142',
    outOfHoursPhone: '555 0199',
  });
  for (const itemId of LONG_NOTE_ITEM_IDS) {
    await putRecord(`checklist/${itemId}`, { done: true, note: LONG_NOTE });
  }
  await putRecord('checklist/keepsakes', { done: false, note: '<b>Her collar</b>' });
  await addRecord('signs', { text: 'Off her food', watches: 'appetite', days: 2, within: 7 });
  await addRecord('favourites', { text: 'The sunny step' });
  page = await openApp(member);
  await tab(page, 'Plan').click();
  await page.getByRole('button', { name: 'Our plan as a PDF' }).click();
  await button(page, 'Share as a PDF').waitFor();
});

test('an offline export contains the phone numbers, wishes and answers', async () => {
  await goOffline(page);
  const { text } = await exportPdf(page);
  for (const expectedText of [
    '<u>Zoë</u>',
    'Elm & Oak 555 0142 Out of hours 555 0199',
    'The sunny step',
    'Off her food 2 days with appetite at 3 or less',
    'Choose home or the clinic On her blanket by the window, 窓のそばで',
    '<b>Her collar</b>',
  ]) {
    expect(text).toContain(expectedText);
  }
});

test('long notes print in full without overflowing a page', async () => {
  const { text, pageTexts, plannedPageCount } = await exportPdf(page);
  expect(text.match(/The end\./g)).toHaveLength(LONG_NOTE_ITEM_IDS.length);
  expect(pageTexts).toHaveLength(plannedPageCount);
});

test('a section that is switched off is omitted', async () => {
  await page.getByRole('switch', { name: 'Favourite things' }).click();
  expect((await exportPdf(page)).text).not.toContain('The sunny step');
});

test('unanswered items are printed once their section is switched on', async () => {
  await page.getByRole('switch', { name: 'Still to think about' }).click();
  expect((await exportPdf(page)).text).toMatch(/Still to think about.*Agree who drives/);
});
