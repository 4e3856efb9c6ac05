import { daysAgo } from '../support/callers';
import { addConflictingNotes } from '../support/conflicts';
import { capture, test } from '../support/gallery';
import { createPetOwner } from '../support/petOwner';
import { button, field, heading, press } from '../support/screen';

test('unsent entries', async ({ backend, openApp }) => {
  const { member, addAssessment } = await createPetOwner(backend);
  await addAssessment(daysAgo(1), 6);
  const page = await openApp(member);
  await press(page, 'Log today', 'Start from last entry');
  await field(page, 'Note (optional)').fill('Ate half his breakfast by hand.');
  await backend.sql('update profiles set suspended = true where id = $1', [member.id]);
  await press(page, 'Save', 'Done');
  await button(page, 'Review').waitFor();
  await capture(page, 'today-unsent');
  await press(page, 'Review');
  await heading(page, 'Day’s scores').waitFor();
  await capture(page, 'unsent-entries');
});

test('an expired session', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  const page = await openApp(member);
  await button(page, 'Log today').waitFor();
  await backend.sql('delete from sessions where member_id = $1', [member.id]);
  await page.reload();
  await button(page, 'Sign in').waitFor();
  await capture(page, 'today-session-expired');
  await press(page, 'Sign in');
  await capture(page, 'sign-in-again');
  await press(page, 'Send my code');
  await field(page, 'Six-digit code').waitFor();
  await capture(page, 'sign-in-again-code');
});

test('another version of a note', async ({ backend, openApp }) => {
  const { member, pet } = await createPetOwner(backend);
  await addConflictingNotes(member, pet, daysAgo(0), [
    'Slept under the table all afternoon.',
    'Ate half his breakfast by hand.',
  ]);
  const page = await openApp(member);
  await button(page, 'Dismiss').scrollIntoViewIfNeeded();
  await capture(page, 'other-version');
});

test('the error boundary', async ({ backend, openApp }) => {
  const { member, addAssessment } = await createPetOwner(backend);
  // Launch does not read a month this old, so Trends reads it from storage on demand.
  await addAssessment(daysAgo(80), 6);
  const page = await openApp(member);
  await button(page, 'Log today').waitFor();
  await page.reload();
  await press(page, 'Trends');
  await page.evaluate(() => {
    // React logs the error that the boundary catches, and a logged error fails the test.
    console.error = () => {};
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('Simulated read failure', 'UnknownError');
    };
  });
  await page.getByText('90 days').click();
  await heading(page, 'Something went wrong').waitFor();
  await capture(page, 'error-boundary');
});
