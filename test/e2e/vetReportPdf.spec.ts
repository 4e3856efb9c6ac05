import { SYMPTOMS } from '@sunpatch/rules/care/kinds';
import { CONDITIONS } from '@sunpatch/rules/conditions';

import { daysAgo, stamp } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { exportPdf } from '../support/pdf';
import { createPetOwner } from '../support/petOwner';
import { checkbox, dialog, field, goOffline, press, radio } from '../support/screen';

const FEBRUARY_14 = { timezoneId: 'UTC', now: '2026-02-14T12:00:00Z' };

async function openReport(openApp, member, options) {
  const page = await openApp(member, options);
  await press(page, 'Vet report');
  return page;
}

async function createOwnerWithTypicalData(backend) {
  const { member, addAssessment, addMedicine, addRecord } = await createPetOwner(backend, {
    breed: 'Beagle',
    birthDate: '2012-01-05',
    conditions: ['kidney_disease', 'arthritis'],
    timeZone: 'UTC',
  });
  for (const day of ['2026-02-02', '2026-02-03', '2026-02-04']) await addAssessment(day, 8);
  await addAssessment('2026-02-09', 6, { appetite: 4 });
  await addAssessment('2026-02-10', 6, { appetite: 3 });
  await addAssessment('2026-02-11', 6, { appetite: 2 });

  const medicine = await addMedicine({ name: 'Joint chew', amount: 'one', startsOn: '2026-02-10' });
  const dose = { medicineId: medicine.id, name: medicine.name, dueTime: '08:00', at: stamp() };
  await addRecord('doses/2026-02-10', { ...dose, outcome: 'given' });
  await addRecord('doses/2026-02-11', { ...dose, outcome: 'given' });
  await addRecord('doses/2026-02-12', { ...dose, outcome: 'refused' });

  await addRecord('weights/2026-02-01', { value: 11.4, unit: 'kg', at: '2026-02-01T09:00:00Z' });
  await addRecord('weights/2026-02-12', { value: 10.9, unit: 'kg', at: '2026-02-12T09:00:00Z' });
  await addRecord('breathing/2026-02-13', { rate: 24, at: '2026-02-13T09:00:00Z' });
  await addRecord('vet-questions', { text: 'Is he in pain at night?', asked: false });
  return member;
}

test('the first page contains the whole summary', async ({ backend, openApp }) => {
  const page = await openReport(openApp, await createOwnerWithTypicalData(backend), FEBRUARY_14);
  const [firstPage] = (await exportPdf(page)).pageTexts;

  for (const expectedText of [
    'January 16, 2026 – February 14, 2026',
    'Biscuit Dog · Beagle · 14 years · Kidney disease, Arthritis',
    '6 of 30 Days logged 47.5 of 70 Average total 3 Good 2 Monitor 1 Difficult',
    'higher is better',
    'A: Joint chew began Feb 10',
    'Appetite 8.0 3.0 −5.0',
    'Feb 11 Total 38 · Appetite 2',
    '10.9 kg on Feb 12 From 11.4 kg on Feb 1',
    '24 a minute on Feb 13',
    'Given Skipped Refused Missed Joint chew · one · Every day · 8:00 AM 2 0 1 2',
    '1. Is he in pain at night?',
    'Dr. Alice Villalobos',
  ]) {
    expect(firstPage).toContain(expectedText);
  }
});

test('the preview summarises the PDF’s data', async ({ backend, openApp }) => {
  const page = await openReport(openApp, await createOwnerWithTypicalData(backend), FEBRUARY_14);
  await expect(page.getByTestId('report-preview')).toContainText(
    /6 logged days.*Joint chew: 2 given, 1 refused, 2 missed.*10\.9 kg on Feb 12/,
  );
});

test('markup, formulas and non-Latin notes print as literal text', async ({ backend, openApp }) => {
  const name = '<i>Zoë</i> & "Co"';
  const notes = [
    '- skipped dinner',
    '=same as Monday',
    '<b>sore</b>',
    '食欲なし 🐾',
    'Хорошо спала',
  ];
  const { member, addAssessment } = await createPetOwner(backend, { name });
  for (const [index, note] of notes.entries()) await addAssessment(daysAgo(index + 1), 7, { note });

  const { text } = await exportPdf(await openReport(openApp, member));
  for (const expectedText of [name, ...notes]) expect(text).toContain(expectedText);
});

test('a question added offline is in a PDF exported offline', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  const page = await openReport(openApp, member);
  await goOffline(page);
  await press(page, 'Add a question');
  await field(page, 'Your question').fill('Can he have cheese?');
  await press(dialog(page), 'Save');

  expect((await exportPdf(page)).text).toContain('1. Can he have cheese?');
});

test('a question ticked as asked is omitted', async ({ backend, openApp }) => {
  const { member, addRecord } = await createPetOwner(backend);
  await addRecord('vet-questions', { text: 'Cheese?', asked: false });
  await addRecord('vet-questions', { text: 'Stairs?', asked: false });
  const page = await openReport(openApp, member);
  await checkbox(page, 'Asked: Cheese?').click();
  await expect(checkbox(page, 'Asked: Cheese?')).toBeChecked();

  expect((await exportPdf(page)).text.match(/\d\. \w+\?/g)).toEqual(['1. Stairs?']);
});

test.describe('with maximum-length text in every field', () => {
  const ASSESSMENT_COUNT = 175;
  const NOTE_COUNT = 25;
  const LIST_LENGTH = 14;
  const TEXT_SAMPLES = [
    'Up twice in the night and slow to settle. ',
    '夜中に二度起きた。',
    'WOBBLY MORNING ',
    'm',
    'a\n',
    'Ночью плохо спала ',
  ];
  let member;

  /** Repeats the sample at `index` to exactly `length` characters, ending with `suffix`. */
  function buildText(length, index, suffix = '') {
    const sample = TEXT_SAMPLES[index % TEXT_SAMPLES.length];
    return sample.repeat(length).slice(0, length - suffix.length) + suffix;
  }

  async function exportLongReport(openApp, locale = 'en-US') {
    const page = await openReport(openApp, member, { locale });
    await radio(page, 'Last 180 days').click();
    return exportPdf(page);
  }

  test.beforeAll(async ({ backend }) => {
    const owner = await createPetOwner(backend, {
      name: buildText(60, 1),
      species: buildText(60, 2),
      breed: buildText(60, 3),
      conditions: CONDITIONS,
    });
    for (let index = 0; index < ASSESSMENT_COUNT; index += 1) {
      const note = index < NOTE_COUNT ? buildText(500, index, ' noted') : null;
      await owner.addAssessment(daysAgo(index), index % 5, { note });
    }
    for (let index = 0; index < LIST_LENGTH; index += 1) {
      await owner.addMedicine({
        name: buildText(120, index, ' pill'),
        amount: buildText(120, index + 1),
        startsOn: daysAgo(index * 12),
        times: ['06:00', '12:00', '18:00', '23:00'],
      });
      await owner.addRecord('vet-questions', {
        text: buildText(300, index, ' why?'),
        asked: false,
      });
    }
    for (const [index, symptom] of SYMPTOMS.entries()) {
      const content = { symptom, note: buildText(500, index), at: stamp() };
      await owner.addRecord(`symptoms/${daysAgo(index + 1)}`, content);
    }
    member = owner.member;
  });

  for (const [paperName, locale, paperSize] of [
    ['Letter', 'en-US', { width: 612, height: 792 }],
    ['A4', 'en-GB', { width: 595, height: 842 }],
  ]) {
    test(`no page overflows ${paperName} paper`, async ({ openApp }) => {
      const pdf = await exportLongReport(openApp, locale);
      expect(pdf.paperSize).toEqual(paperSize);
      expect(pdf.pageTexts).toHaveLength(pdf.plannedPageCount);
    });
  }

  test('every record is printed exactly once', async ({ openApp }) => {
    const { text } = await exportLongReport(openApp);
    expect(text.match(/why\?/g)).toHaveLength(LIST_LENGTH);
    expect(text.match(/pill ·/g)).toHaveLength(LIST_LENGTH);
    expect(text.match(/pill began/g)).toHaveLength(LIST_LENGTH);
    expect(text.match(/noted/g)).toHaveLength(NOTE_COUNT);
    expect(text.match(/(\d+ ){8}Difficult/g)).toHaveLength(ASSESSMENT_COUNT);
  });

  test('the score table repeats its header on every page', async ({ openApp }) => {
    const { pageTexts } = await exportLongReport(openApp);
    const scorePages = pageTexts.slice(1).filter((text) => text.includes('Difficult'));
    expect(scorePages.length).toBeGreaterThan(1);
    for (const text of scorePages) expect(text).toContain('Appetite Hydration Hygiene');
  });
});
