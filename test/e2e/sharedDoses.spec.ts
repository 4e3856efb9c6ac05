import { addDose, createCircleFixture } from '../support/care';
import { EVENING_DOSE, getDoseList, MORNING_DOSE } from '../support/careScreens';
import { expect, test } from '../support/fixtures';
import { allowNotifications, scheduled } from '../support/notifications';
import { putRecord } from '../support/sampleRecords';
import { goOffline, goOnline, press, shown } from '../support/screen';

test('two browsers see each other’s doses live', async ({ backend, openApp }) => {
  const { owner, carer, browserOptions } = await createCircleFixture(backend);
  const ownerPage = await openApp(owner, browserOptions);
  const carerPage = await openApp(carer, browserOptions);

  await press(carerPage, `Mark given: ${MORNING_DOSE}`);
  await expect(getDoseList(ownerPage)).toContainText('Given by Alex');
  await press(ownerPage, `Refused: ${EVENING_DOSE}`);
  await expect(getDoseList(carerPage)).toContainText('Refused by Sam');
});

test('a dose given twice while offline is shown to both members', async ({ backend, openApp }) => {
  const { owner, carer, browserOptions } = await createCircleFixture(backend);
  const pages = [await openApp(owner, browserOptions), await openApp(carer, browserOptions)];
  for (const page of pages) {
    await getDoseList(page).waitFor();
    await goOffline(page);
    await press(page, `Mark given: ${MORNING_DOSE}`);
    await shown(page, 'Pending').waitFor();
  }

  for (const page of pages) await goOnline(page);

  for (const page of pages) {
    await expect(page.getByTestId('double-dose')).toContainText(
      /Biscuit may have had Tablet twice.*Given by Sam.*Given by Alex/,
    );
  }
});

test('a double dose is announced on a screen other than Today', async ({ backend, openApp }) => {
  const { owner, carer, medicine, today, browserOptions } = await createCircleFixture(backend);
  const page = await openApp(owner, browserOptions);
  await press(page, `Mark given: ${MORNING_DOSE}`, 'Measures');

  await addDose(carer, medicine, today, '08:00');

  await press(page, 'Show me');
  await expect(shown(page, 'If it was given more than once, please call your vet.')).toBeVisible();
});

test('acknowledging a double dose keeps both records listed', async ({ backend, openApp }) => {
  const { owner, carer, medicine, today, browserOptions } = await createCircleFixture(backend);
  for (const member of [owner, carer]) await addDose(member, medicine, today, '08:00');
  const page = await openApp(carer, browserOptions);

  await press(page, 'I’ve seen this');

  await expect(page.getByTestId('double-dose')).toBeHidden();
  await expect(shown(getDoseList(page), /^Given by (Sam|Alex)/)).toHaveCount(2);
});

test('the dose list shows when the other member last synced', async ({ backend, openApp }) => {
  const { owner, carer, browserOptions } = await createCircleFixture(backend);
  const carerPage = await openApp(carer, browserOptions);
  await expect(getDoseList(carerPage)).toContainText('Sam · Not synced yet');
  await expect.poll(async () => (await owner.get('/check-ins')).body.items).toHaveLength(1);

  const ownerPage = await openApp(owner, browserOptions);

  await expect(getDoseList(ownerPage)).toContainText(/Alex · Last synced at \d+:\d\d\sPM/);
});

const SYNC_FAILURES = [
  {
    cause: 'the device is offline',
    expectedReason: 'this phone is offline',
    breakSync: ({ page }) => goOffline(page),
  },
  {
    cause: 'the session has expired',
    expectedReason: 'you need to sign in again',
    breakSync: ({ backend, carer }) =>
      backend.sql('delete from sessions where member_id = $1', [carer.id]),
  },
  {
    cause: 'the account is suspended',
    expectedReason: 'your account is suspended',
    breakSync: ({ backend, carer }) =>
      backend.sql('update profiles set suspended = true, rev = rev + 1 where id = $1', [carer.id]),
  },
  {
    cause: 'the server rejects the dose',
    expectedReason: 'some couldn’t be sent',
    breakSync: ({ page }) => failDoseWrites(page, 403, 'forbidden'),
  },
  {
    cause: 'the server fails',
    expectedReason: 'syncing isn’t working just now',
    breakSync: ({ page }) => failDoseWrites(page, 500, 'server_fault'),
  },
];

function failDoseWrites(page, status, code) {
  return page.route('**/doses/**', (route) =>
    route.fulfill({ status, json: { error: { code, message: 'That didn’t work.' } } }),
  );
}

for (const { cause, expectedReason, breakSync } of SYNC_FAILURES) {
  test(`the dose list warns of undelivered entries if ${cause}`, async ({ backend, openApp }) => {
    const { carer, browserOptions } = await createCircleFixture(backend);
    const page = await openApp(carer, browserOptions);
    await getDoseList(page).waitFor();

    await breakSync({ page, backend, carer });
    await press(page, `Mark given: ${MORNING_DOSE}`);

    await expect(getDoseList(page)).toContainText(
      `Your entries aren’t reaching Sam, because ${expectedReason}.`,
    );
  });
}

test('a carer’s device schedules doses at most 48 hours ahead', async ({ backend, openApp }) => {
  const { carer, browserOptions } = await createCircleFixture(backend);
  const page = await openApp(carer, { ...browserOptions, prepare: allowNotifications });

  // The fixture has two doses a day.
  await expect.poll(scheduled(page)).toHaveLength(4);
});

test('a passing cancels an offline carer’s reminders at the next sync', async ({
  backend,
  openApp,
}) => {
  const { owner, carer, pet, today, browserOptions } = await createCircleFixture(backend);
  const page = await openApp(carer, { ...browserOptions, prepare: allowNotifications });
  await getDoseList(page).waitFor();
  await goOffline(page);
  await putRecord(owner, pet, 'passing', { passedOn: today });
  await expect.poll(scheduled(page, 'title')).toContain('Time for Biscuit’s medicine');

  await goOnline(page);

  await expect.poll(scheduled(page)).toEqual([]);
});
