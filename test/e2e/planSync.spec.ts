import { expect, test } from '../support/fixtures';
import { createPetOwner } from '../support/petOwner';
import { openPlan, row } from '../support/plan';
import { checkbox, field, goOffline, goOnline, heading, press, tab } from '../support/screen';

const ITEM_TEXT = 'Describe what a good day looks like';

/** Signs one member in on two devices, then disconnects the first. */
async function openTwoDevices({ backend, openApp }) {
  const { member } = await createPetOwner(backend);
  const firstDevice = await openApp(member);
  const secondDevice = await openApp(member);
  await heading(firstDevice, 'Pinned').waitFor();
  await goOffline(firstDevice);
  return { firstDevice, secondDevice };
}

async function openFirstSection(page) {
  await openPlan(page, 'Checklist');
  await row(page, 'What matters most').click();
}

/** Asserts that `record` is marked pending until `page` reconnects. */
async function expectPendingUntilOnline(page, record) {
  await expect(record).toContainText('Pending');
  await goOnline(page);
  await expect(record).not.toContainText('Pending');
}

test('a task created offline syncs to a second device', async ({ backend, openApp }) => {
  const { firstDevice, secondDevice } = await openTwoDevices({ backend, openApp });
  await press(firstDevice, 'Add a task');
  await field(firstDevice, 'What needs doing').fill('Order a ramp');
  await press(firstDevice, 'Save');
  await openPlan(firstDevice, 'Tasks');
  await expectPendingUntilOnline(firstDevice, row(firstDevice, 'Order a ramp'));

  await openPlan(secondDevice, 'Tasks');
  await expect(row(secondDevice, 'Order a ramp')).toBeVisible();
});

test('checklist progress saved offline syncs to a second device', async ({ backend, openApp }) => {
  const { firstDevice, secondDevice } = await openTwoDevices({ backend, openApp });
  await openFirstSection(firstDevice);
  await checkbox(firstDevice, ITEM_TEXT).click();
  await row(firstDevice, ITEM_TEXT).click();
  await field(firstDevice, 'Your note').fill('Breakfast, then the window.');
  await press(firstDevice, 'Save');
  await expectPendingUntilOnline(firstDevice, row(firstDevice, ITEM_TEXT));

  await openFirstSection(secondDevice);
  await expect(checkbox(secondDevice, ITEM_TEXT)).toBeChecked();
  await expect(row(secondDevice, ITEM_TEXT)).toContainText('Breakfast, then the window.');
});

test('a pin created offline syncs to a second device', async ({ backend, openApp }) => {
  const { firstDevice, secondDevice } = await openTwoDevices({ backend, openApp });
  await openFirstSection(firstDevice);
  await press(firstDevice, `Pin ${ITEM_TEXT}`);
  await tab(firstDevice, 'Today').click();
  await expectPendingUntilOnline(firstDevice, row(firstDevice.getByTestId('pinned'), ITEM_TEXT));

  await expect(row(secondDevice.getByTestId('pinned'), ITEM_TEXT)).toBeVisible();
});
