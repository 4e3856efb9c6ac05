import { openAppInConversation, sendMessage } from '../support/chatScreens';
import { expect, test } from '../support/fixtures';
import { button, dialog, field, heading, press, radio, shown } from '../support/screen';

let page, sam, marta, message;
test.beforeEach(async ({ openApp, backend }) => {
  ({ page, sam, marta, message } = await openAppInConversation({ openApp, backend }));
});

async function reportAndModerate(backend, { reporter, action, ...target }) {
  const moderator = await backend.member({ is_moderator: true });
  const { body: report } = await reporter.post('/reports', { ...target, reason: 'Spam' });
  await moderator.post(`/moderation/reports/${report.id}/${action}`);
}

test('a message to a member who has blocked the sender is refused', async () => {
  await marta.put(`/blocks/${sam.id}`);

  await sendMessage(page, 'Are you there?');

  await expect(page.getByRole('alert')).toHaveText("You can't message this member");
});

test('Edit moves a refused message back to the composer', async () => {
  await marta.put(`/blocks/${sam.id}`);
  await sendMessage(page, 'Are you there?');

  await press(page, 'Edit');

  await expect(field(page, 'Message')).toHaveValue('Are you there?');
  await expect(shown(page, 'Not sent')).toBeHidden();
});

test('Block in the menu replaces the composer', async () => {
  await press(page, 'Conversation options', 'Block');
  await press(page.getByRole('alertdialog'), 'Block');

  await expect(shown(page, 'You blocked Marta')).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
});

test('Unblock restores sending', async () => {
  await sam.put(`/blocks/${marta.id}`);

  await press(page, 'Unblock');
  await sendMessage(page, 'Sorry, wrong button');

  await expect(shown(page, 'Sent · ')).toBeVisible();
});

test('Report on a message adds that message to the moderation queue', async ({ backend }) => {
  const moderator = await backend.member({ is_moderator: true });
  await marta.say('A later message');

  await press(page, 'Marta: Hello', 'Report');
  await radio(page, 'Shaming or harassment').click();
  await press(page, 'Send report');
  await dialog(page).waitFor({ state: 'hidden' });

  const { items } = (await moderator.get('/moderation/reports')).body;
  expect(items.map(({ targetId }) => targetId)).toContain(message.id);
});

test('a hidden message is removed from the open conversation', async ({ backend }) => {
  await marta.say('A later message');
  await shown(page, 'A later message').waitFor();

  await reportAndModerate(backend, {
    reporter: sam,
    action: 'hide',
    targetType: 'message',
    targetId: message.id,
  });

  await expect(shown(page, /^(Hello|A later message)$/)).toHaveText(['A later message']);
});

test('an open conversation closes when its only sender erases their messages', async () => {
  await marta.delete('/me?eraseWords=true');

  await expect(heading(page, 'This conversation can’t be opened')).toBeVisible();
  await expect(shown(page, /^Hello$/)).toBeHidden();
});

test('a suspension disables Send in the open conversation', async ({ backend }) => {
  await field(page, 'Message').fill('A draft');

  await reportAndModerate(backend, {
    reporter: marta,
    action: 'suspend',
    targetType: 'profile',
    targetId: sam.id,
  });

  await expect(shown(page, 'suspended your account')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test('a sign-out from another device prompts for sign-in and preserves the draft', async () => {
  await field(page, 'Message').fill('A draft');

  await sam.post('/auth/sign-out-everywhere');

  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('A draft');
});
