import { startChat } from '../support/chat';
import {
  getSwitch,
  openAppInConversation,
  openConversation,
  openInbox,
  sendMessage,
} from '../support/chatScreens';
import { capture, test } from '../support/gallery';
import { button, dialog, field, goOffline, heading, press, shown, tab } from '../support/screen';
import { createWebSocketProxy } from '../support/webSocketProxy';

test('sample conversations, online and offline', async ({ openApp, samples }) => {
  const page = await openApp(samples.sam);
  await openInbox(page);
  await shown(page, 'I ask myself the same thing.').waitFor();
  await capture(page, 'messages');
  await openConversation(page, 'Marta');
  await shown(page, 'Read · ').last().waitFor();
  await capture(page, 'conversation');
  await press(page, 'Conversation options');
  await capture(page, 'conversation-menu');
  await press(dialog(page), 'Close');
  await press(page, 'Back');
  await openConversation(page, 'Tom');
  await button(page, 'Tom: That’s good to hear.').waitFor();
  await goOffline(page);
  await field(page, 'Message').fill('Thinking of you this morning.');
  await shown(page, 'You’re offline').waitFor();
  await capture(page, 'conversation-offline');
  await press(page, 'Back');
  await capture(page, 'messages-offline');
  await openConversation(page, 'Alex');
  await button(page, 'Try again').waitFor();
  await capture(page, 'conversation-not-loaded');
});

test('Discover and a first conversation', async ({ openApp, backend, samples }) => {
  const noor = await backend.member({
    displayName: 'Noor',
    bio: 'Pepper is sixteen.',
    conditions: ['kidney_disease'],
  });
  await noor.addPet({ name: 'Pepper', conditions: ['arthritis'] });
  const page = await openApp(noor);
  await openInbox(page);
  await heading(page, 'No messages yet').waitFor();
  await capture(page, 'messages-empty');
  await press(page, 'Find someone to talk to');
  await shown(page, 'You share').first().waitFor();
  await capture(page, 'discover');
  await press(page, 'See what others would see');
  await capture(page, 'discover-preview');
  await press(page, 'Change stage and conditions');
  await capture(page, 'discover-situation');
  await press(page, 'Back');
  await shown(page, 'You share').first().scrollIntoViewIfNeeded();
  await capture(page, 'discover-card');
  await press(page, `Message ${samples.marta.displayName}`);
  await heading(page, 'Write to Marta').waitFor();
  await capture(page, 'conversation-empty');
});

test('Discover without matches, and the message settings', async ({ openApp, backend }) => {
  const page = await openApp(await backend.member({ stage: 'remembrance', discoverable: true }));
  await press(page, 'Settings');
  await getSwitch(page, 'Email me about unread messages').scrollIntoViewIfNeeded();
  await capture(page, 'messages-settings');
  await press(page, 'Back');
  await openInbox(page);
  await press(page, 'Discover people');
  await heading(page, 'No one here just yet').waitFor();
  await capture(page, 'discover-empty');
});

test('conversations that cannot send', async ({ openApp, backend }) => {
  const proxy = createWebSocketProxy();
  const { page, sam, marta } = await openAppInConversation(
    { openApp, backend },
    { prepare: proxy.install },
  );
  await sam.put(`/blocks/${marta.id}`);
  await button(page, 'Unblock').waitFor();
  await capture(page, 'conversation-blocked');
  await sam.delete(`/blocks/${marta.id}`);
  await field(page, 'Message').fill('Hello Marta');
  await proxy.disconnect();
  await shown(page, 'Reconnecting').waitFor();
  await capture(page, 'conversation-reconnecting');
});

test('long text and a refused message at 320 pt', async ({ openApp, backend }) => {
  const displayName = 'Marguerite Featherstonehaugh';
  const { sam, marta } = await startChat(backend, { displayName, is_expert: true });
  const page = await openApp(sam, { viewport: { width: 320, height: 640 } });
  await marta.say(`This helped us: https://example.com/${'comfort'.repeat(9)}`);
  await openConversation(page, displayName);
  await marta.put(`/blocks/${sam.id}`);
  await sendMessage(page, 'Thank you.');
  await shown(page, "You can't message this member").waitFor();
  await capture(page, 'conversation-refused');
  await field(page, 'Message').fill('He slept by the stove all day. '.repeat(66));
  await capture(page, 'conversation-too-long');
  await press(page, 'Back');
  await capture(page, 'messages-long');
  await marta.delete(`/blocks/${sam.id}`);
  await tab(page, 'Today').click();
  await marta.say('Are you there?');
  await shown(page, 'New message from').waitFor();
  await capture(page, 'messages-notice');
});
