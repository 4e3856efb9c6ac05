import { instantAtHome } from '@sunpatch/rules/care/homeClock';
import { shiftDay } from '@sunpatch/rules/days';

import { pullRecords } from '../support/callers';
import { addDose, addMedicine, createMedicineFixture, createPetFixture } from '../support/care';
import {
  EVENING_DOSE,
  getDoseList,
  MORNING_DOSE,
  openMedicineEditor,
} from '../support/careScreens';
import { expect, test } from '../support/fixtures';
import { allowNotifications, scheduled } from '../support/notifications';
import { button, dialog, field, pickMoment, press, shown } from '../support/screen';

const toIsoInstant = (pet, day, time) =>
  new Date(instantAtHome(pet.timeZone, { day, time })).toISOString();

test('a new medicine’s doses are listed on Today', async ({ backend, openApp }) => {
  const { owner, browserOptions } = await createPetFixture(backend);
  const page = await openApp(owner, browserOptions);

  await press(page, 'Medicines', 'Add a medicine or routine');
  await field(page, 'Medicine or routine').fill(' Tablet ');
  await field(page, 'Amount (optional)').fill('½ with food');
  await pickMoment(page, 'Time 1', '20:00');
  await pickMoment(page, 'Another time', '08:00');
  await press(page, 'Save');
  await page.getByTestId('medicine').waitFor();
  await press(page, 'Back');

  await expect(getDoseList(page)).toContainText(/8:00\sAM.*½ with food.*8:00\sPM.*½ with food/);
});

test('one tap records a dose as given by the member', async ({ backend, openApp }) => {
  const { owner, today, browserOptions } = await createMedicineFixture(backend);
  const page = await openApp(owner, browserOptions);

  await press(page, `Mark given: ${MORNING_DOSE}`);

  await expect
    .poll(() => pullRecords(owner, 'dose'))
    .toMatchObject([{ outcome: 'given', day: today, dueTime: '08:00', authorId: owner.id }]);
});

test('Undo reopens a dose for another outcome', async ({ backend, openApp }) => {
  const { owner, browserOptions } = await createMedicineFixture(backend);
  const page = await openApp(owner, browserOptions);

  await press(page, `Skipped: ${MORNING_DOSE}`, `Undo: ${MORNING_DOSE}`);
  await press(page, `Refused: ${MORNING_DOSE}`);

  await expect.poll(() => pullRecords(owner, 'dose')).toMatchObject([{ outcome: 'refused' }]);
});

test('the time of a recorded dose can be corrected', async ({ backend, openApp }) => {
  const { owner, pet, today, browserOptions } = await createMedicineFixture(backend);
  const page = await openApp(owner, browserOptions);
  await press(page, `Mark given: ${MORNING_DOSE}`);

  await page.getByRole('button', { name: `Edit: ${MORNING_DOSE}` }).click();
  await pickMoment(page, 'Time', '08:10');
  await press(page, 'Save');

  await expect
    .poll(() => pullRecords(owner, 'dose'))
    .toMatchObject([{ at: toIsoInstant(pet, today, '08:10') }]);
});

test('an as-needed dose is recorded with a null dueTime', async ({ backend, openApp }) => {
  const { owner, pet, browserOptions } = await createPetFixture(backend);
  await addMedicine(owner, pet, { repeat: 'as_needed', times: [] });
  const page = await openApp(owner, browserOptions);

  await press(page, 'Record a dose: Tablet');

  await expect
    .poll(() => pullRecords(owner, 'dose'))
    .toMatchObject([{ outcome: 'given', dueTime: null }]);
});

test('a dose entered in the history is recorded at its due time', async ({ backend, openApp }) => {
  const { owner, pet, today, browserOptions } = await createMedicineFixture(backend);
  const page = await openApp(owner, browserOptions);

  await press(page, 'Dose history');
  await press(page.getByTestId('day-of-doses'), `Mark given: ${EVENING_DOSE}`);

  await expect
    .poll(() => pullRecords(owner, 'dose'))
    .toMatchObject([{ at: toIsoInstant(pet, shiftDay(today, -1), '20:00') }]);
});

test('recording a dose cancels its reminder', async ({ backend, openApp }) => {
  const { owner, pet, today, browserOptions } = await createMedicineFixture(backend);
  const page = await openApp(owner, { ...browserOptions, prepare: allowNotifications });
  const dueAt = toIsoInstant(pet, today, '20:00');
  await expect.poll(scheduled(page, 'at')).toContain(dueAt);

  await press(page, `Skipped: ${EVENING_DOSE}`);

  await expect.poll(scheduled(page, 'at')).not.toContain(dueAt);
});

test('a recorded time can be moved from tomorrow, without a repeat today', async ({
  backend,
  openApp,
}) => {
  const { owner, medicine, today, browserOptions } = await createMedicineFixture(backend);
  await addDose(owner, medicine, today, '08:00');
  const page = await openApp(owner, browserOptions);

  await openMedicineEditor(page);
  await pickMoment(page, 'Time 1', '09:00');
  await press(page, 'Save');
  await dialog(page)
    .getByRole('button', { name: /^Tomorrow/ })
    .click();

  await expect(page.getByTestId('medicine')).toContainText(/9:00\sAM/);
  await press(page, 'Back');
  await expect(getDoseList(page).getByTestId('dose')).toHaveCount(2);
});

test('stopping a medicine leaves only its recorded doses', async ({ backend, openApp }) => {
  const { owner, medicine, today, browserOptions } = await createMedicineFixture(backend);
  await addDose(owner, medicine, today, '08:00');
  const page = await openApp(owner, browserOptions);

  await openMedicineEditor(page);
  await press(page, 'Stop giving this');
  await shown(page, 'No longer given').waitFor();
  await press(page, 'Back');

  await expect(getDoseList(page).getByTestId('dose')).toHaveText([/Given · /]);
});

test('reminders follow the home time zone on a device elsewhere', async ({ backend, openApp }) => {
  const { owner, pet, today } = await createMedicineFixture(backend);
  const page = await openApp(owner, { timezoneId: 'Asia/Kathmandu', prepare: allowNotifications });

  await expect.poll(scheduled(page, 'at')).toContain(toIsoInstant(pet, today, '20:00'));
});

test('a lapsed dose is recorded at its due time after confirmation', async ({
  backend,
  openApp,
}) => {
  const owner = await backend.member();
  await addMedicine(owner, await owner.addPet({ timeZone: 'UTC' }));
  const page = await openApp(owner, { timezoneId: 'UTC', now: '2026-03-06T20:05:00Z' });

  await press(page, `Mark given: ${MORNING_DOSE}`);
  await press(dialog(page), 'Save');

  await expect
    .poll(() => pullRecords(owner, 'dose'))
    .toMatchObject([{ at: '2026-03-06T08:00:00.000Z' }]);
});

test('a late-evening dose stays on Today after midnight', async ({ backend, openApp }) => {
  const owner = await backend.member();
  await addMedicine(owner, await owner.addPet({ timeZone: 'UTC' }), { times: ['23:00'] });
  const page = await openApp(owner, { timezoneId: 'UTC', now: '2026-03-06T00:20:00Z' });

  await expect(button(page, 'Mark given: Tablet, Yesterday, 11:00 PM')).toBeVisible();
});

test('Today links to another pet that has a dose due', async ({ backend, openApp }) => {
  const { owner, pet, browserOptions } = await createPetFixture(backend);
  await addMedicine(owner, await owner.addPet({ name: 'Olive', timeZone: pet.timeZone }));
  const page = await openApp(owner, browserOptions);

  await press(page, 'Show Olive');

  await expect(button(page, `Mark given: ${MORNING_DOSE}`)).toBeVisible();
});
