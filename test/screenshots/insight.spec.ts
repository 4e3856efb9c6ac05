import { writeFile } from 'node:fs/promises';

import { daysAgo } from '../support/callers';
import { capture, test } from '../support/gallery';
import { exportPdf } from '../support/pdf';
import { createPetOwner } from '../support/petOwner';
import {
  button,
  dialog,
  field,
  goOffline,
  goOnline,
  pickMoment,
  press,
  radio,
  tab,
} from '../support/screen';

// `npm test` runs this file too, and must not modify tracked files.
const IS_SCREENSHOTS_SCRIPT = process.env.npm_lifecycle_event === 'screenshots';

const pressRow = (page, name) => page.getByRole('button', { name }).click();

test('trends', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await press(page, 'Trends');
  await page.getByTestId('weeks').waitFor();
  await capture(page, 'trends');
  await tab(page, '90 days').click();
  await press(page, 'Change line');
  await capture(page, 'trends-lines');
  await radio(page, 'Appetite').click();
  await page.getByTestId('weeks').scrollIntoViewIfNeeded();
  await capture(page, 'trends-item');
  await press(page, 'Search notes');
  await field(page, 'Search notes').fill('morning');
  await capture(page, 'note-search');
});

test('vet report', async ({ openApp, samples }, { project }) => {
  const page = await openApp(samples.sam);
  await press(page, 'Vet report');
  await page.getByTestId('report-preview').waitFor();
  await capture(page, 'vet-report');
  await button(page, 'Add a question').scrollIntoViewIfNeeded();
  await capture(page, 'vet-report-questions');
  if (IS_SCREENSHOTS_SCRIPT && project.name === 'screenshots') {
    await writeFile('docs/sample-vet-report.pdf', (await exportPdf(page)).bytes);
  }
  await pickMoment(page, 'From', daysAgo(200));
  await capture(page, 'vet-report-invalid-range');
  await press(page, 'Add a question');
  await capture(page, 'vet-question');
});

test('what matters and our plan', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await tab(page, 'Plan').click();
  await pressRow(page, 'What matters to Biscuit');
  await button(page, 'Add a sign').waitFor();
  await capture(page, 'what-matters');
  await button(page, 'Add a sign').scrollIntoViewIfNeeded();
  await capture(page, 'what-matters-signs');
  await pressRow(page, 'Edit “When the hard days');
  await capture(page, 'sign-editor');
  await press(page, 'Back', 'Back');
  await pressRow(page, 'Our plan as a PDF');
  await capture(page, 'our-plan');
  await writeFile('screenshots/our-plan.pdf', (await exportPdf(page)).bytes);
});

test('keepsake', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await press(page, 'Biscuit, switch pet');
  await page.getByRole('radio', { name: 'Juniper' }).click();
  await press(page, 'Open Juniper’s tribute', 'Keepsake PDF');
  await button(page, 'Make the keepsake').waitFor();
  await capture(page, 'keepsake');

  await page.route(/\/media\/[^?]+$/, () => {}, { times: 1 });
  await press(page, 'Make the keepsake');
  await capture(page, 'keepsake-progress');
  await press(page, 'Stop');

  await goOffline(page);
  await press(page, 'Make the keepsake');
  await dialog(page).waitFor();
  await capture(page, 'keepsake-offline');

  await goOnline(page);
  await writeFile('screenshots/keepsake.pdf', (await exportPdf(page, 'Try again')).bytes);
});

test('empty states', async ({ openApp, backend }) => {
  const page = await openApp((await createPetOwner(backend)).member);
  await press(page, 'Trends');
  await capture(page, 'trends-empty');
  await press(page, 'Search notes');
  await capture(page, 'note-search-empty');
  await press(page, 'Back', 'Back', 'Vet report');
  await capture(page, 'vet-report-empty');
  await press(page, 'Back');
  await tab(page, 'Plan').click();
  await pressRow(page, 'Our plan as a PDF');
  await button(page, 'Back to the checklist').waitFor();
  await capture(page, 'our-plan-empty');
  await press(page, 'Back to the checklist');
  await pressRow(page, 'What matters to Biscuit');
  await capture(page, 'what-matters-empty');
});

test('reached sign', async ({ openApp, backend }) => {
  const { member, addRecord, addAssessment } = await createPetOwner(backend, {
    vetName: 'Elm Vets',
    vetPhone: '555 0142',
  });
  const threshold = { watches: 'difficult', days: 3, within: 7 };
  await addRecord('signs', { text: 'When he stops bouncing back.', ...threshold });
  for (const offset of [1, 2, 4]) await addAssessment(daysAgo(offset), 4);
  const page = await openApp(member);
  await page.getByTestId('sign-reached').waitFor();
  await capture(page, 'today-sign-reached');
});
