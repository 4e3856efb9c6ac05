import { fillConversation, startChat } from '../support/chat';
import {
  getMessageList,
  openAppInConversation,
  openConversation,
  sendMessage,
} from '../support/chatScreens';
import { expect, test } from '../support/fixtures';
import { button, field, press, shown } from '../support/screen';

const MULTI_CODE_POINT_EMOJI = '🐕‍🦺';

test('a sent message is marked as read when the recipient reads it', async ({
  openApp,
  backend,
}) => {
  const { marta, page } = await openAppInConversation({ openApp, backend });
  await sendMessage(page, 'How is Olive?');
  await shown(page, 'Sent · ').waitFor();

  await marta.read();

  await expect(shown(page, 'Read · ')).toBeVisible();
});

test.describe('a history of 130 messages', () => {
  let page, sam, marta;
  test.beforeEach(async ({ openApp, backend }) => {
    const chat = await startChat(backend);
    ({ sam, marta } = chat);
    await fillConversation(backend, chat.conversation, 130);
    page = await openApp(sam);
    await openConversation(page, 'Marta');
    await expect(shown(page, 'Note 130')).toBeInViewport();
  });

  function scrollToTop() {
    return getMessageList(page).evaluate((list) => {
      for (const element of [list, ...list.querySelectorAll('div')]) element.scrollTop = 0;
    });
  }

  async function scrollToFirstMessage() {
    await expect(async () => {
      await scrollToTop();
      expect(await shown(page, /^Note 1$/).count()).toBe(1);
    }).toPass({ timeout: 20_000 });
  }

  test('scrolls to the last of a burst of tall messages while at the end', async () => {
    const tallBody = 'A line\n'.repeat(15);

    for (const body of [tallBody, tallBody, tallBody, 'Last message']) await marta.say(body);

    await expect(shown(page, 'Last message')).toBeInViewport({ ratio: 1 });
  });

  test('preserves the scroll position when an earlier page is prepended', async () => {
    await scrollToTop();
    await shown(page, /^Note 80$/).waitFor();

    await expect(shown(page, /^Note 81$/)).toBeInViewport();
  });

  test('scrolls to a new message only on request while scrolled back', async () => {
    await scrollToFirstMessage();
    await marta.say('New message');
    await expect.poll(sam.unread).toBe(0);
    await expect(shown(page, /^Note 1$/)).toBeInViewport();

    await press(page, 'Go to the newest message');

    await expect(shown(page, 'New message')).toBeInViewport();
  });
});

test('five lines and Send fit in a 375×667 viewport', async ({ openApp, backend }) => {
  const viewport = { width: 375, height: 667 };
  const { page } = await openAppInConversation({ openApp, backend }, { viewport });

  await field(page, 'Message').fill('One\nTwo\nThree\nFour\nFive');

  const overflowHeight = await field(page, 'Message').evaluate(
    (input) => input.scrollHeight - input.clientHeight,
  );
  expect(overflowHeight).toBe(0);
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
});

test('the composer limit is 2,000 graphemes', async ({ openApp, backend }) => {
  const { page } = await openAppInConversation({ openApp, backend });

  await field(page, 'Message').fill(MULTI_CODE_POINT_EMOJI.repeat(2_000));
  await expect(button(page, 'Send')).toBeEnabled();

  await field(page, 'Message').fill(MULTI_CODE_POINT_EMOJI.repeat(2_001));
  await expect(shown(page, '2,001 of 2,000')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});
