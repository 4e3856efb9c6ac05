import { expect, test } from '../support/fixtures';
import { allowNotifications, banner, notifications, scheduled } from '../support/notifications';
import { openPet } from '../support/petScreens';
import { createPetOwner } from '../support/petOwner';
import { addTask, inHours, row } from '../support/plan';
import { checkbox, field, goOffline, pickMoment, press } from '../support/screen';

const NEW_YORK_DEVICE = { prepare: allowNotifications, timezoneId: 'America/New_York' };

async function openAppWithReminder({ backend, openApp }) {
  const { member } = await createPetOwner(backend);
  await addTask(member, { title: 'Pill', dueAt: '2099-05-04T20:00:00.000Z', remind: true });
  const page = await openApp(member, NEW_YORK_DEVICE);
  await expect.poll(scheduled(page, 'title')).toEqual(['Pill']);
  return page;
}

test('an edited task has one reminder after three launches', async ({ backend, openApp }) => {
  const page = await openAppWithReminder({ backend, openApp });
  await page.reload();
  await row(page, 'Pill').waitFor();
  await page.reload();
  await row(page, 'Pill').click();
  await field(page, 'What needs doing').fill('Morning pill');
  await pickMoment(page, 'Time', '09:00');
  await press(page, 'Save');

  await expect
    .poll(scheduled(page))
    .toMatchObject([{ title: 'Morning pill', at: '2099-05-04T13:00:00.000Z' }]);
});

test('completing a task offline cancels its reminder', async ({ backend, openApp }) => {
  const page = await openAppWithReminder({ backend, openApp });
  await goOffline(page);
  await checkbox(page, 'Pill').click();

  await expect.poll(scheduled(page)).toEqual([]);
});

test('deleting a task offline cancels its reminder', async ({ backend, openApp }) => {
  const page = await openAppWithReminder({ backend, openApp });
  await goOffline(page);
  await row(page, 'Pill').click();
  await press(page, 'Delete task');

  await expect.poll(scheduled(page)).toEqual([]);
});

for (const { day, time, expectedInstant } of [
  { day: '2027-03-14', time: '02:30', expectedInstant: '2027-03-14T07:30:00.000Z' },
  { day: '2027-11-07', time: '01:30', expectedInstant: '2027-11-07T05:30:00.000Z' },
]) {
  test(`a reminder at ${day} ${time} in New York fires once`, async ({ backend, openApp }) => {
    const { member } = await createPetOwner(backend);
    const page = await openApp(member, { ...NEW_YORK_DEVICE, now: `${day}T00:00:00Z` });
    await press(page, 'Add a task');
    await field(page, 'What needs doing').fill('Pill');
    await pickMoment(page, 'Due date', day);
    await pickMoment(page, 'Time', time);
    await page.getByRole('switch', { name: 'Remind me' }).click();
    await press(page, 'Save');
    await expect.poll(scheduled(page, 'at')).toEqual([expectedInstant]);

    await page.clock.setSystemTime(expectedInstant);
    await banner(page).waitFor();
    await page.clock.fastForward('02:00:00');
    await expect(row(page, 'Pill.*Overdue')).toBeVisible();
    expect(await notifications(page)).toMatchObject({
      scheduled: [],
      delivered: [{ at: expectedInstant }],
    });
  });
}

test('a February 29 milestone is scheduled in leap and non-leap years', async ({
  backend,
  openApp,
}) => {
  const { member, addRecord } = await createPetOwner(backend);
  await addRecord('milestones', {
    title: 'Adoption day',
    yearlyReminder: true,
    date: '2024-02-29',
    updatedAt: '2024-03-01T00:00:00.000Z',
  });
  const page = await openApp(member, { ...NEW_YORK_DEVICE, now: '2027-01-21T17:00:00Z' });

  await expect
    .poll(scheduled(page, 'at'))
    .toEqual(['2027-02-28T14:00:00.000Z', '2028-02-29T14:00:00.000Z']);
});

test('recording a passing offline cancels the pet’s reminders', async ({ backend, openApp }) => {
  const { member, pet, addRecord } = await createPetOwner(backend, { birthDate: '2012-06-02' });
  await addTask(member, { title: 'Pill', petId: pet.id, dueAt: inHours(5), remind: true });
  await addRecord('milestones', { title: 'Birthday', yearlyReminder: true, date: '2012-06-02' });
  const page = await openApp(member, NEW_YORK_DEVICE);
  await expect.poll(scheduled(page, 'title')).toEqual(expect.arrayContaining(['Pill', 'Birthday']));

  await goOffline(page);
  await openPet(page, 'Biscuit');
  await press(page, 'Edit Biscuit', 'Mark as passed away', 'Remember Biscuit');
  await expect.poll(scheduled(page)).toEqual([]);
});
