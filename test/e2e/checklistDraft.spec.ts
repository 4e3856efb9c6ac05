import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { openPlan, row } from '../support/plan';
import { field, press } from '../support/screen';

const ITEM_TEXT = 'Describe what a good day looks like';

test('a checklist row flags a note that was left unsaved', async ({ backend, openApp }) => {
  const { member } = await createPetOwner(backend);
  const page = await openApp(member);
  await openPlan(page, 'Checklist');
  await row(page, 'What matters most').click();
  await row(page, ITEM_TEXT).click();

  await field(page, 'Your note').fill('A nap in the sun');
  await press(page, 'Back');

  await expect(row(page, ITEM_TEXT)).toContainText('Finish your unsaved note');
});
