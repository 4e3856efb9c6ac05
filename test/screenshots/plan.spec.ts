import { capture, test } from '../support/gallery';
import { changeNotifications, withNotifications } from '../support/notifications';
import { addTask, inHours, openPlan, row } from '../support/plan';
import { button, checkbox, field, goOffline, heading, press, shown, tab } from '../support/screen';

test('checklist screens', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await row(page, 'When to call the vet').scrollIntoViewIfNeeded();
  await capture(page, 'today-plan');
  await openPlan(page, 'Checklist');
  await row(page, 'Aftercare').waitFor();
  await capture(page, 'plan-checklist');
  await row(page, 'If things change suddenly').click();
  await row(page, 'Agree who drives').scrollIntoViewIfNeeded();
  await capture(page, 'plan-checklist-open');
  await row(page, 'Ask what you can do at home').click();
  await field(page, 'Your note').waitFor();
  await capture(page, 'plan-checklist-item');
});

test('after a death', async ({ openApp, samples }) => {
  const page = await openApp(samples.tom, { locale: 'en-GB' });
  await openPlan(page, 'Checklist');
  await row(page, 'Aftercare').click();
  await capture(page, 'plan-checklist-remembered');
  await tab(page, 'Resources').click();
  await capture(page, 'plan-resources-memorial');
  await row(page, 'The first few days').click();
  await capture(page, 'plan-article-memorial');
  await row(page, 'Talk to someone').click();
  await capture(page, 'help-grief');
});

test('articles and help', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await openPlan(page, 'Resources');
  await row(page, 'Noticing pain').waitFor();
  await capture(page, 'plan-resources');
  await row(page, 'When to call the vet').click();
  await capture(page, 'plan-article');
  await shown(page, 'Urgent signs, and who to call').scrollIntoViewIfNeeded();
  await capture(page, 'plan-article-end');
  await row(page, 'Get help now').click();
  await capture(page, 'help');
});

test('signed-out help screens', async ({ openApp }) => {
  const page = await openApp(null, { locale: 'de-DE' });
  await press(page, 'Get help now');
  await tab(page, 'For you').click();
  await capture(page, 'help-signed-out');
  await row(page, 'Somewhere else').click();
  await capture(page, 'help-regions');
});

test('tasks', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam, {
    prepare: withNotifications({ permission: 'refused' }),
  });
  await openPlan(page, 'Tasks');
  await heading(page, 'Later').waitFor();
  await capture(page, 'plan-tasks');
  await row(page, 'Collect kidney food').click();
  await capture(page, 'plan-task');
  await press(page, 'Back', 'Add a task');
  await page.getByRole('switch').click();
  await press(page, 'Save');
  await capture(page, 'plan-task-refused');
  await press(page, 'Back');
  await goOffline(page);
  await checkbox(page, 'Put mats in the hall').click();
  await button(page, 'Undo').waitFor();
  await capture(page, 'plan-tasks-offline');
});

test('reminders inside the app', async ({ openApp, backend }) => {
  const member = await backend.member();
  const pet = await member.addPet();
  await addTask(member, {
    title: 'Evening tablet',
    petId: pet.id,
    dueAt: inHours(-1),
    remind: true,
  });
  const page = await openApp(member, { prepare: withNotifications({ answer: 'refused' }) });
  await heading(page, 'Reminders').waitFor();
  await capture(page, 'reminders-due');
  await press(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily nudge' }).click();
  await row(page, 'Time of the nudge').scrollIntoViewIfNeeded();
  await capture(page, 'reminders-settings');
});

test('empty, error and not-found states', async ({ openApp, backend }) => {
  const prepare = (page) => page.route('**/resources', (route) => route.abort());
  const page = await openApp(await backend.member(), { prepare });
  await openPlan(page, 'Tasks');
  await heading(page, 'No tasks yet').waitFor();
  await capture(page, 'plan-tasks-empty');
  await tab(page, 'Resources').click();
  await button(page, 'Try again').waitFor();
  await capture(page, 'plan-not-fetched');
  await changeNotifications(page, { launchedBy: 'task/deleted-task-id' });
  await page.reload();
  await heading(page, 'This is no longer here').waitFor();
  await capture(page, 'plan-task-not-found');
});

test('long words on a small phone', async ({ openApp, backend }) => {
  const member = await backend.member();
  const pet = await member.addPet({
    name: 'Sir Bartholomew Wigglesworth the Third',
    vetName: 'Northumberland Street Veterinary Partnership',
    vetPhone: '+44 (0)20 7946 0958 ext. 214',
  });
  const title =
    'Ring the insurer about the ultrasound claim and ask whether hydrotherapy is covered';
  const task = await addTask(member, { title, petId: pet.id, dueAt: inHours(-30), remind: true });
  await member.write(`/pins/task/${task.id}`, {});
  const page = await openApp(member, { viewport: { width: 320, height: 640 } });
  await page.getByTestId('pinned').scrollIntoViewIfNeeded();
  await capture(page, 'plan-small-today');
  await openPlan(page, 'Checklist');
  await row(page, 'Talking with your vet').click();
  await capture(page, 'plan-small-checklist');
  await tab(page, 'Tasks').click();
  await heading(page, 'Overdue').waitFor();
  await capture(page, 'plan-small-tasks');
  await press(page, 'Get help now');
  await capture(page, 'plan-small-help');
});
