import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import { daysAgo, scoresOf } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { button, pickMoment, press, shown } from '../support/screen';

const CSV_BUTTON = 'Share as a spreadsheet (CSV)';
const PDF_BUTTON = 'Share as a PDF';

async function exportCsv(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, CSV_BUTTON)]);
  const rows = parse(await readFile(await download.path()), { bom: true, columns: true });
  return { fileName: download.suggestedFilename(), rows, dates: rows.map((row) => row.Date) };
}

test('a 30-day export of 10 assessments has 10 dated rows', async ({ backend, openApp }) => {
  const { member, addAssessment } = await createPetOwner(backend);
  const expectedDates = [27, 24, 21, 18, 15, 12, 9, 6, 3, 0].map(daysAgo);
  for (const day of [daysAgo(31), ...expectedDates]) await addAssessment(day, 8);
  const page = await openApp(member);
  await press(page, 'Vet report');

  expect((await exportCsv(page)).dates).toEqual(expectedDates);
});

test('a row has the pet, scores, total, status and note', async ({ backend, openApp }) => {
  const { member, addAssessment } = await createPetOwner(backend, { name: 'Zoë' });
  await addAssessment(daysAgo(1), 8, { appetite: 5, note: '食欲なし 🐾' });
  const page = await openApp(member);
  await press(page, 'Vet report');

  expect((await exportCsv(page)).rows).toMatchObject([
    {
      Pet: 'Zoë',
      'Appetite (0-10, higher is better)': '5',
      'Total (0-70)': '53',
      Status: 'Good',
      Note: '食欲なし 🐾',
    },
  ]);
});

for (const { scenario, dates, ...clock } of [
  {
    scenario: 'on a device moved from Los Angeles to Auckland',
    timezoneId: 'Pacific/Auckland',
    now: '2026-01-17T09:00:00+13:00',
    dates: ['2026-01-15'],
  },
  {
    scenario: 'across a daylight saving change',
    timezoneId: 'America/New_York',
    now: '2026-03-09T22:30:00-04:00',
    dates: ['2026-03-07', '2026-03-08', '2026-03-09'],
  },
]) {
  test(`rows keep their dates ${scenario}`, async ({ backend, openApp }) => {
    const owner = await createPetOwner(backend, { timeZone: 'America/Los_Angeles' });
    for (const day of dates) await owner.addAssessment(day, 8);
    const page = await openApp(owner.member, clock);
    await press(page, 'Vet report');

    expect((await exportCsv(page)).dates).toEqual(dates);
  });
}

test('a range over 180 days is rejected', async ({ backend, openApp }) => {
  const { member, addAssessment } = await createPetOwner(backend);
  await addAssessment(daysAgo(1), 8);
  const page = await openApp(member);
  await press(page, 'Vet report');
  await pickMoment(page, 'From', daysAgo(180));

  await expect(shown(page, 'A report can cover up to 180 days.')).toBeVisible();
  await expect(button(page, CSV_BUTTON)).toBeDisabled();
  await expect(button(page, PDF_BUTTON)).toBeDisabled();
});

test('a remembered pet’s default range ends on the date of death', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  const juniper = await member.addPet({ name: 'Juniper' });
  await member.logDay(juniper, '2025-05-01', scoresOf(4));
  await member.write(`/pets/${juniper.id}/passing`, { passedOn: '2025-05-02' });
  const page = await openApp(member);
  await press(page, 'Vet report', 'Biscuit, switch pet');
  await page.getByRole('radio', { name: 'Juniper' }).click();

  expect((await exportCsv(page)).fileName).toBe('Juniper 2025-04-03 to 2025-05-02.csv');
});
