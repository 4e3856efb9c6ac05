import { startChat } from '../support/chat';
import {
  getInboxRow,
  getSwitch,
  openAppWithUnreadMessage,
  openConversation,
  openInbox,
} from '../support/chatScreens';
import { expect, test } from '../support/fixtures';
import { field, heading, press, shown, tab } from '../support/screen';

test('reading a conversation clears the tab badge', async ({ openApp, backend }) => {
  const { page } = await openAppWithUnreadMessage({ openApp, backend });
  await tab(page, 'Messages, 1 unread').waitFor();

  await openConversation(page, 'Marta');
  await shown(page, 'Hello').waitFor();
  await press(page, 'Back');

  await expect(tab(page, 'Messages')).toBeVisible();
});

test('a message received on another screen shows a notice that opens it', async ({
  openApp,
  backend,
}) => {
  const { marta, page } = await openAppWithUnreadMessage({ openApp, backend });
  await tab(page, 'Today').click();

  await marta.say('Olive ate today');
  await expect(shown(page, 'New message from Marta')).toBeVisible();
  await press(page, 'Open');

  await expect(shown(page, 'Olive ate today')).toBeVisible();
});

test('the Settings switch disables notices', async ({ openApp, backend }) => {
  const { marta, page } = await openAppWithUnreadMessage({ openApp, backend });
  await tab(page, 'Today').click();
  await press(page, 'Settings');
  await getSwitch(page, 'New message notices').click();
  await expect(getSwitch(page, 'New message notices')).not.toBeChecked();
  await press(page, 'Back');

  await marta.say('Olive ate today');

  await tab(page, 'Messages, 2 unread').waitFor();
  expect(await shown(page, 'New message from').count()).toBe(0);
});

test('a full page of empty conversations does not hide an older one', async ({
  openApp,
  backend,
}) => {
  const { sam, marta } = await startChat(backend);
  await marta.say('Hello');
  const otherMembers = await backend.sql(`insert into profiles (email, display_name)
    select gen_random_uuid() || '@example.com', 'Member' from generate_series(1, 45) returning id`);
  for (const { id } of otherMembers) await sam.post('/conversations', { memberId: id });
  const page = await openApp(sam);

  await openInbox(page);

  await expect(getInboxRow(page, 'Marta')).toBeVisible();
});

test('a conversation with a deleted account is read-only', async ({ openApp, backend }) => {
  const { marta, page } = await openAppWithUnreadMessage({ openApp, backend });

  await marta.delete('/me');
  await openConversation(page, 'Deleted member');

  await heading(page, 'Deleted member').waitFor();
  await expect(shown(page, 'Hello')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
});
