import { addDose, addMedicine, createCircleFixture } from '../support/care';
import { getDoseList, openMedicineEditor } from '../support/careScreens';
import { addCarer } from '../support/circle';
import { capture, test } from '../support/gallery';
import { putRecord } from '../support/sampleRecords';
import { dialog, field, goOffline, pickMoment, press, shown } from '../support/screen';

test('care circle management by the owner', async ({ backend, openApp }) => {
  const { owner, carer, pet, browserOptions } = await createCircleFixture(backend);
  await addCarer(backend, owner, pet, 'Maximiliana Featherstonehaugh');
  await carer.post('/check-ins');
  const page = await openApp(owner, browserOptions);

  await press(page, 'Care circle', 'Invite someone');
  await page.getByTestId('invite-code').waitFor();
  await capture(page, 'circle-invite');
  await press(dialog(page), 'Close');
  await shown(page, 'Codes not used yet').waitFor();
  await capture(page, 'circle-owner');
  await press(page, 'Hand Biscuit to a carer');
  await capture(page, 'circle-hand-over');
});

test('joining a care circle', async ({ backend, openApp }) => {
  const page = await openApp(await backend.member());

  await press(page, 'Join with a code');
  await field(page, 'Invitation code').fill('AAAA-BBBB-CCCC');
  await press(page, 'Join the circle');
  await shown(page, 'That code doesn’t work.').waitFor();
  await capture(page, 'circle-join');
});

test('a double dose on an offline carer’s device', async ({ backend, openApp }) => {
  const { owner, carer, pet, today, browserOptions } = await createCircleFixture(backend);
  const medicine = await addMedicine(
    owner,
    pet,
    { times: ['07:00'] },
    { name: 'Phosphate binder powder, chicken flavour', amount: 'Stirred into wet food, as shown' },
  );
  for (const member of [owner, carer]) {
    await addDose(member, medicine, today, '07:00', { at: new Date().toISOString() });
  }
  await owner.post('/check-ins');
  const page = await openApp(carer, browserOptions);

  await shown(page, 'Last synced').waitFor();
  await capture(page, 'circle-double-dose');
  await goOffline(page);
  await shown(page, 'Your entries aren’t reaching Sam').waitFor();
  await getDoseList(page).evaluate((element) => element.scrollIntoView());
  await capture(page, 'circle-doses-offline');
  await press(page, 'Care circle');
  await capture(page, 'circle-carer-offline');
  await press(page, 'Back', 'Medicines');
  await capture(page, 'circle-carer-medicines');
});

test('rescheduling a dose that is already recorded', async ({ backend, openApp }) => {
  const { owner, carer, medicine, today, browserOptions } = await createCircleFixture(backend);
  await addDose(carer, medicine, today, '08:00');
  const page = await openApp(owner, browserOptions);

  await openMedicineEditor(page);
  await pickMoment(page, 'Time 1', '09:00');
  await shown(page, 'Delete this medicine').scrollIntoViewIfNeeded();
  await capture(page, 'care-medicine-edit');
  await press(page, 'Save');
  await shown(page, 'Start the new times').waitFor();
  await capture(page, 'care-medicine-reschedule');
});

test('read-only care history of a remembered pet', async ({ backend, openApp }) => {
  const { owner, carer, pet, today, browserOptions } = await createCircleFixture(backend);
  await putRecord(carer, pet, 'weight');
  await putRecord(owner, pet, 'passing', { passedOn: today });
  const page = await openApp(carer, browserOptions);
  await page.getByRole('button', { name: /^Care history/ }).click();

  await press(page, 'Measures');
  await page.getByTestId('measure').waitFor();
  await capture(page, 'care-remembered-measures');
  await press(page, 'Back', 'Medicines');
  await capture(page, 'care-remembered-medicines');
  await press(page, 'Dose history');
  await shown(page, 'Not recorded').first().waitFor();
  await capture(page, 'care-remembered-doses');
});
