import { addMedicine } from '../support/care';
import { capture, test } from '../support/gallery';
import {
  button,
  checkbox,
  dialog,
  field,
  heading,
  pickMoment,
  press,
  radio,
  shown,
  tab,
} from '../support/screen';

const toTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test('medicines and doses', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await shown(page, 'Last synced').waitFor();
  await toTop(page.getByTestId('todays-doses'));
  await capture(page, 'care-doses');
  await press(page, 'Dose history');
  await capture(page, 'care-dose-history');
  await page.getByRole('button', { name: /Edit: Kidney tablet/ }).click();
  await capture(page, 'care-dose-sheet');
  await press(dialog(page), 'Close');
  await press(page, 'Back', 'Medicines');
  await capture(page, 'care-medicines');
  await page.getByRole('button', { name: /^Home time zone/ }).click();
  await field(page, 'Search for a city').fill('lo');
  await capture(page, 'care-home-zone');
  await press(page, 'Back', 'Add a medicine or routine');
  await capture(page, 'care-medicine-new');
  await radio(page, 'Chosen days').click();
  await checkbox(page, 'Mon').click();
  await checkbox(page, 'Thu').click();
  await pickMoment(page, 'Time 1', '07:30');
  await toTop(shown(page, 'How often'));
  await capture(page, 'care-medicine-weekdays');
});

test('measures', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await press(page, 'Measures');
  await heading(page, 'Weight in kg').waitFor();
  await capture(page, 'care-weight');
  await press(page, 'Add a weight');
  await field(page, 'Weight').fill('11,2');
  await capture(page, 'care-weight-new');
  await press(page, 'Back');
  await tab(page, 'Breathing').click();
  await heading(page, 'Breaths a minute').waitFor();
  await capture(page, 'care-breathing');
  await press(page, 'Count breaths');
  await capture(page, 'care-breathing-ready');
  await press(page, 'Start counting', 'Tap for each breath', 'Tap for each breath');
  await capture(page, 'care-breathing-count');
  await press(page, 'Back');
  await tab(page, 'Symptoms').click();
  await shown(page, 'Vomiting').waitFor();
  await capture(page, 'care-symptoms');
  await press(page, 'Note a symptom');
  await capture(page, 'care-symptom-new');
});

test('a pet with nothing recorded', async ({ openApp, samples }) => {
  const page = await openApp(samples.marta, { viewport: { width: 320, height: 640 } });
  for (const screen of ['Medicines', 'Measures', 'Care circle']) {
    await press(page, screen);
    await capture(page, `care-empty-${screen.split(' ').at(-1).toLowerCase()}`);
    await press(page, 'Back');
  }
  await press(page, 'Measures');
  await tab(page, 'Breathing').click();
  await capture(page, 'care-empty-breathing');
  await page.getByRole('button', { name: /^The limit your vet gave/ }).click();
  await button(dialog(page), 'Save').waitFor();
  await capture(page, 'care-breathing-limit');
});

test('a lapsed dose', async ({ backend, openApp }) => {
  const owner = await backend.member();
  await addMedicine(owner, await owner.addPet({ timeZone: 'UTC' }));
  const page = await openApp(owner, { timezoneId: 'UTC', now: '2026-03-06T20:05:00Z' });
  await button(page, 'Mark given: Tablet, 8:00 PM').scrollIntoViewIfNeeded();
  await capture(page, 'doses-lapsed');
});

test('an ambiguous weight', async ({ backend, openApp }) => {
  const owner = await backend.member();
  await owner.addPet();
  const page = await openApp(owner);
  await press(page, 'Measures', 'Add a weight');
  await field(page, 'Weight').fill('1,200');
  await capture(page, 'weight-ambiguous');
});
