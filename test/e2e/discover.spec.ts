import { getSwitch, openInbox, sendMessage } from '../support/chatScreens';
import { expect, test } from '../support/fixtures';
import { markPetRemembered } from '../support/plan';
import { button, checkbox, dialog, heading, press, radio, shown, tab } from '../support/screen';

test.beforeEach(({ backend }) => backend.sql('update profiles set discoverable = false'));

const getProfile = async (member) => (await member.get('/me')).body;

test.describe('a Discover card', () => {
  let page, sam, tom;
  test.beforeEach(async ({ openApp, backend }) => {
    sam = await backend.member({ conditions: ['dementia'] });
    tom = await backend.member({
      displayName: 'Tom',
      stage: 'grieving',
      conditions: ['cancer', 'dementia'],
      discoverable: true,
    });
    page = await openApp(sam);
    await openInbox(page);
    await press(page, 'Discover people');
    await button(page, 'Message Tom').waitFor();
  });

  test('lists only the shared attributes', async () => {
    await expect(shown(page, 'You share').locator('..')).toHaveText('You shareDementia');
  });

  test('starts a conversation', async () => {
    await press(page, 'Message Tom');
    await sendMessage(page, 'Hello Tom');

    await shown(page, 'Sent · ').waitFor();
    expect((await tom.get('/conversations')).body.items).toMatchObject([
      { lastMessage: { body: 'Hello Tom' } },
    ]);
  });

  test('shows the refusal when that member has since blocked the viewer', async () => {
    await tom.put(`/blocks/${sam.id}`);

    await press(page, 'Message Tom');

    await expect(shown(page, "You can't message this member")).toBeVisible();
  });
});

test('"Message author" opens a conversation from a post', async ({ openApp, backend }) => {
  const author = await backend.member({ displayName: 'Ines' });
  const title = 'A night light by her bed';
  await author.post('/posts', {
    type: 'helping',
    condition: 'dementia',
    title,
    body: 'She settles sooner when she can see the room.',
  });
  const page = await openApp(await backend.member());
  await tab(page, 'Community').click();
  await shown(page, title).first().click();

  await press(page, 'Message author');

  await expect(heading(page, 'Write to Ines')).toBeVisible();
});

test('the stage and conditions form saves a pet’s condition only after it is added', async ({
  openApp,
  backend,
}) => {
  const sam = await backend.member();
  await sam.addPet({ conditions: ['kidney_disease'] });
  const page = await openApp(sam);
  await press(page, 'Settings');
  await page.getByRole('button', { name: /^Stage and conditions/ }).click();
  await shown(page, 'From your pets: Kidney disease').waitFor();
  await expect(checkbox(page, 'Kidney disease')).not.toBeChecked();

  await radio(page, 'End of life').click();
  await press(page, 'Add', 'Save');

  await expect
    .poll(() => getProfile(sam))
    .toMatchObject({ stage: 'end_of_life', conditions: ['kidney_disease'] });
});

test('a member whose only pet is remembered can switch to grieving matches', async ({
  openApp,
  backend,
}) => {
  const sam = await backend.member();
  await markPetRemembered(sam, await sam.addPet());
  await backend.member({ displayName: 'Tom', stage: 'grieving', discoverable: true });
  const page = await openApp(sam);
  await openInbox(page);

  await press(page, 'Discover people', 'Find others who are grieving');

  await expect(button(page, 'Message Tom')).toBeVisible();
});

test('opting in takes effect only after the preview is confirmed', async ({ openApp, backend }) => {
  const sam = await backend.member({ bio: 'Biscuit’s person', conditions: ['kidney_disease'] });
  const page = await openApp(sam);
  await press(page, 'Settings');
  await getSwitch(page, 'Show me in Discover').click();
  await expect(dialog(page)).toContainText(/Sam.*Senior care · Kidney disease.*Biscuit’s person/);
  expect(await getProfile(sam)).toMatchObject({ discoverable: false });

  await press(dialog(page), 'Show me in Discover');

  await expect.poll(() => getProfile(sam)).toMatchObject({ discoverable: true });
});

test('opting out needs no confirmation', async ({ openApp, backend }) => {
  const sam = await backend.member({ discoverable: true });
  const page = await openApp(sam);
  await press(page, 'Settings');

  await getSwitch(page, 'Show me in Discover').click();

  await expect.poll(() => getProfile(sam)).toMatchObject({ discoverable: false });
});
