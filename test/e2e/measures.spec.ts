import { pullRecords } from '../support/callers';
import { createPetFixture } from '../support/care';
import { expect, test } from '../support/fixtures';
import { putRecord } from '../support/sampleRecords';
import { dialog, field, pickMoment, press, radio, shown, tab } from '../support/screen';

test('a weight typed with a decimal comma is saved as a number', async ({ backend, openApp }) => {
  const { owner, browserOptions } = await createPetFixture(backend);
  const page = await openApp(owner, browserOptions);

  await press(page, 'Measures', 'Add a weight');
  await field(page, 'Weight').fill('4,2');
  await radio(page, 'kg').click();
  await press(page, 'Save');

  await expect.poll(() => pullRecords(owner, 'weight')).toMatchObject([{ value: 4.2, unit: 'kg' }]);
});

test('editing a weight’s day moves the entry instead of copying it', async ({
  backend,
  openApp,
}) => {
  const { owner, pet, browserOptions } = await createPetFixture(backend);
  await putRecord(owner, pet, 'weight');
  const page = await openApp(owner, browserOptions);
  await press(page, 'Measures');

  await page.getByRole('button', { name: /^Options for/ }).click();
  await press(dialog(page), 'Edit');
  await pickMoment(page, 'Day', '2025-12-20');
  await press(page, 'Save');

  await expect.poll(() => pullRecords(owner, 'weight')).toMatchObject([{ day: '2025-12-20' }]);
});

test('the breath timer saves twice the 30-second tap count', async ({ backend, openApp }) => {
  const { owner, browserOptions } = await createPetFixture(backend);
  const page = await openApp(owner, { ...browserOptions, now: Date.now() });
  await press(page, 'Measures');
  await tab(page, 'Breathing').click();

  await press(page, 'Count breaths', 'Start counting');
  await press(page, ...Array(4).fill('Tap for each breath'));
  await page.clock.fastForward(30_000);
  await shown(page, '4 breaths in 30 seconds').waitFor();
  await press(page, 'Save');

  await expect.poll(() => pullRecords(owner, 'breathing')).toMatchObject([{ rate: 8 }]);
});

test('a breathing rate above the vet’s limit is flagged', async ({ backend, openApp }) => {
  const { owner, pet, browserOptions } = await createPetFixture(backend);
  await putRecord(owner, pet, 'breathing', { rate: 36 });
  const page = await openApp(owner, browserOptions);
  await press(page, 'Measures');
  await tab(page, 'Breathing').click();

  await page.getByRole('button', { name: /^The limit your vet gave/ }).click();
  await field(page, 'Breaths a minute').fill('30');
  await press(page, 'Save');

  await expect(shown(page, '36 is above the limit of 30 that your vet gave.')).toBeVisible();
});

test('a symptom can be saved from free text alone', async ({ backend, openApp }) => {
  const { owner, browserOptions } = await createPetFixture(backend);
  const page = await openApp(owner, browserOptions);
  await press(page, 'Measures');
  await tab(page, 'Symptoms').click();

  await press(page, 'Note a symptom');
  await field(page, 'In your own words').fill('Hid under the bed');
  await press(page, 'Save');

  await expect(page.getByTestId('measure')).toContainText('Hid under the bed');
});
