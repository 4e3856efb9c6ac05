import { daysAgo } from '../support/callers';
import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import {
  button,
  dialog,
  field,
  goOffline,
  goOnline,
  press,
  radio,
  shown,
  tab,
} from '../support/screen';

const FAVOURITE_FIELD = 'What do they love?';
const SIGN = { text: 'When he stops bouncing back', watches: 'difficult', days: 3, within: 7 };

const getNotice = (page) => page.getByTestId('sign-reached');

async function openWhatMatters(openApp, member) {
  const page = await openApp(member);
  await tab(page, 'Plan').click();
  await page.getByRole('button', { name: 'What matters to Biscuit' }).click();
  return page;
}

function selectRows(backend, table, member) {
  return backend.sql(`select * from ${table} where user_id = $1 and deleted_at is null`, [
    member.id,
  ]);
}

async function createOwnerWithSign(backend, difficultDayCount) {
  const owner = await createPetOwner(backend, { vetName: 'Elm Vets', vetPhone: '555 0142' });
  await owner.addRecord('signs', SIGN);
  for (let offset = 1; offset <= difficultDayCount; offset += 1) {
    await owner.addAssessment(daysAgo(offset), 4);
  }
  return owner;
}

test.describe('favourites', () => {
  test('a favourite added and marked offline syncs on reconnect', async ({ backend, openApp }) => {
    const { member } = await createPetOwner(backend);
    const page = await openWhatMatters(openApp, member);
    await goOffline(page);
    await press(page, 'Add a favourite thing');
    await field(page, FAVOURITE_FIELD).fill('His ball');
    await press(page, 'Save');
    await radio(page, 'Sometimes').click();
    await goOnline(page);

    await expect
      .poll(() => selectRows(backend, 'favourite_marks', member))
      .toMatchObject([{ enjoyment: 'sometimes' }]);
  });

  test('closing the sheet keeps the draft', async ({ backend, openApp }) => {
    const { member } = await createPetOwner(backend);
    const page = await openWhatMatters(openApp, member);
    await press(page, 'Add a favourite thing');
    await field(page, FAVOURITE_FIELD).fill('His ball');
    await press(dialog(page), 'Close');
    await press(page, 'Add a favourite thing');

    await expect(field(page, FAVOURITE_FIELD)).toHaveValue('His ball');
  });

  test.describe('with an earlier mark', () => {
    let member;
    let page;

    test.beforeEach(async ({ backend, openApp }) => {
      const owner = await createPetOwner(backend);
      const { id } = await owner.addRecord('favourites', { text: 'His ball' });
      await owner.putRecord(`favourites/${id}/marks/2025-03-01`, { enjoyment: 'still_enjoys' });
      member = owner.member;
      page = await openWhatMatters(openApp, member);
    });

    test('a new mark keeps the earlier one in the history', async () => {
      await radio(page, 'Sometimes').click();
      await expect(shown(page, /, from /)).toHaveText([
        /^Sometimes, from/,
        'Still enjoys, from Mar 1, 2025',
      ]);
    });

    test('undoing today’s mark restores the earlier one', async () => {
      await radio(page, 'No longer').click();
      await press(page, 'Undo today’s mark for His ball');
      await expect(radio(page, 'Still enjoys')).toBeChecked();
    });

    test('deleting the favourite deletes its marks', async ({ backend }) => {
      await press(page, 'Edit “His ball”', 'Delete');
      await press(page.getByRole('alertdialog'), 'Delete');
      await expect.poll(() => selectRows(backend, 'favourites', member)).toEqual([]);
      await expect.poll(() => selectRows(backend, 'favourite_marks', member)).toEqual([]);
    });
  });
});

test.describe('signs', () => {
  test('a new sign shows its threshold and current count', async ({ backend, openApp }) => {
    const { member, addAssessment } = await createPetOwner(backend);
    await addAssessment(daysAgo(1), 4);
    const page = await openWhatMatters(openApp, member);
    await press(page, 'Add a sign');
    await field(page, 'In your own words').fill(SIGN.text);
    await radio(page, 'Difficult days').click();
    await press(page, 'Save');

    await expect(page.getByTestId('sign')).toContainText(
      /3 difficult days, out of any 7.*In the last 7 days: 1/,
    );
  });

  test('Today quotes the sign when an assessment reaches it', async ({ backend, openApp }) => {
    const page = await openApp((await createOwnerWithSign(backend, 2)).member);
    await button(page, 'Log today').waitFor();
    await expect(getNotice(page)).toHaveCount(0);

    await press(page, 'Log today', 'Start from last entry', 'Save', 'Done');
    await expect(getNotice(page)).toContainText(SIGN.text);
  });

  test('the notice offers the vet’s phone number', async ({ backend, openApp }) => {
    const page = await openApp((await createOwnerWithSign(backend, 3)).member);
    await expect(getNotice(page).getByLabel('Call Elm Vets, 555 0142')).toBeVisible();
  });

  test('the notice links to the vet report', async ({ backend, openApp }) => {
    const page = await openApp((await createOwnerWithSign(backend, 3)).member);
    await press(getNotice(page), 'Make a vet report');
    await expect(page.getByTestId('report-preview')).toContainText('3 logged days');
  });

  test('dismissing the notice dismisses it on a second device', async ({ backend, openApp }) => {
    const { member } = await createOwnerWithSign(backend, 3);
    const firstDevice = await openApp(member);
    const secondDevice = await openApp(member);
    await expect(getNotice(secondDevice)).toBeVisible();

    await press(getNotice(firstDevice), 'Put this away');
    await expect(getNotice(secondDevice)).toHaveCount(0);
  });

  test('the notice disappears when the pet’s death is recorded', async ({ backend, openApp }) => {
    const { member, putRecord } = await createOwnerWithSign(backend, 3);
    const page = await openApp(member);
    await expect(getNotice(page)).toBeVisible();

    await putRecord('passing', { passedOn: daysAgo(1) });
    await expect(getNotice(page)).toHaveCount(0);
  });
});
