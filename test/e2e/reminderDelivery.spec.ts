import { expect, test } from '../support/fixtures';
import {
  allowNotifications,
  banner,
  changeNotifications,
  notifications,
  scheduled,
  withNotifications,
} from '../support/notifications';
import { createPetOwner } from '../support/petOwner';
import { addTask, inHours, markPetRemembered, row } from '../support/plan';
import { button, field, press, shown } from '../support/screen';

const denyNotifications = withNotifications({ permission: 'refused' });

async function createOwnerWithTask(backend, overrides) {
  const { member } = await createPetOwner(backend);
  const task = await addTask(member, {
    title: 'Pill',
    dueAt: inHours(5),
    remind: true,
    ...overrides,
  });
  return { member, task };
}

test('permission is not requested at launch', async ({ backend, openApp }) => {
  const { member } = await createOwnerWithTask(backend);
  const page = await openApp(member);
  await button(page, 'Allow notifications').waitFor();

  expect((await notifications(page)).permission).toBe('unasked');
});

test('saving the first reminder registers the device', async ({ backend, openApp }) => {
  const { member } = await createOwnerWithTask(backend, { remind: false });
  const page = await openApp(member);
  await row(page, 'Pill').click();
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await press(page, 'Save');

  await expect
    .poll(() => backend.sql('select platform from device_tokens where user_id = $1', [member.id]))
    .toEqual([{ platform: 'web' }]);
});

test('tapping a notification opens its task', async ({ backend, openApp }) => {
  const { member, task } = await createOwnerWithTask(backend);
  const page = await openApp(member, { prepare: allowNotifications, now: Date.now() });
  await expect.poll(scheduled(page, 'title')).toEqual(['Pill']);
  await page.clock.setSystemTime(task.dueAt);
  await banner(page).click();

  await expect(field(page, 'What needs doing')).toHaveValue('Pill');
});

test('a passing withdraws only that pet’s delivered notifications', async ({
  backend,
  openApp,
}) => {
  const { member, pet } = await createPetOwner(backend);
  const dueAt = inHours(5);
  await addTask(member, { title: 'Pill', petId: pet.id, dueAt, remind: true });
  await addTask(member, { title: 'Call Jo', petId: null, dueAt, remind: true });
  const page = await openApp(member, { prepare: allowNotifications, now: Date.now() });
  const getDelivered = async () => (await notifications(page)).delivered;
  await expect.poll(scheduled(page)).toHaveLength(2);
  await page.clock.setSystemTime(dueAt);
  await expect.poll(getDelivered).toHaveLength(2);

  await markPetRemembered(member, pet);

  await expect.poll(getDelivered).toMatchObject([{ title: 'Call Jo' }]);
});

test('a notification that cold-starts the app opens its task', async ({ backend, openApp }) => {
  const { member, task } = await createOwnerWithTask(backend);
  const page = await openApp(member, { prepare: allowNotifications });
  await row(page, 'Pill').waitFor();
  await changeNotifications(page, { launchedBy: `task/${task.id}` });
  await page.reload();

  await expect(field(page, 'What needs doing')).toHaveValue('Pill');
});

test('with permission denied, a due reminder is listed on Today until dismissed', async ({
  backend,
  openApp,
}) => {
  const { member } = await createOwnerWithTask(backend, { dueAt: inHours(-1) });
  const page = await openApp(member, { prepare: denyNotifications });
  await expect(page.getByTestId('due-reminders')).toContainText('Pill');

  await press(page, 'Dismiss Pill');
  await expect(page.getByTestId('due-reminders')).toBeHidden();
});

test('with permission denied, the reminder switch shows the in-app-only notice', async ({
  backend,
  openApp,
}) => {
  const { member } = await createOwnerWithTask(backend);
  const page = await openApp(member, { prepare: denyNotifications });
  await row(page, 'Pill').click();

  await expect(shown(page, 'reminders show only inside Sunpatch')).toBeVisible();
});

test('memorial anniversaries are scheduled only after opting in', async ({ backend, openApp }) => {
  const { member, pet } = await createPetOwner(backend);
  await markPetRemembered(member, pet);
  const page = await openApp(member, { prepare: allowNotifications });
  await shown(page, 'Remembered').waitFor();
  await press(page, 'Settings');
  expect((await notifications(page)).scheduled).toEqual([]);

  await page.getByRole('switch', { name: 'Memorial anniversaries' }).click();
  await expect.poll(scheduled(page, 'title')).toContain('Thinking of Biscuit');
});
