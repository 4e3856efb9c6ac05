import { bodiesOf, startChat } from '../support/chat';
import {
  getMessageList,
  openAppInConversation,
  openConversation,
  sendMessage,
} from '../support/chatScreens';
import { expect, test } from '../support/fixtures';
import { button, field, goOffline, goOnline, press, shown, storedKeys } from '../support/screen';
import { startServerProcess } from '../support/serverProcess';
import { createWebSocketProxy } from '../support/webSocketProxy';

// The socket's reconnection backoff reaches 15 seconds.
const RECONNECT_TIMEOUT_MS = 60_000;

/** The message bodies that match `pattern`, top to bottom. FlashList's DOM order is arbitrary. */
function readMessageBodies(page, pattern) {
  return shown(getMessageList(page), pattern).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

async function openConversationThroughProxy(fixtures) {
  const proxy = createWebSocketProxy();
  return { ...(await openAppInConversation(fixtures, { prepare: proxy.install })), proxy };
}

test('two apps on different instances lose no acknowledged message when one is killed', async ({
  openApp,
  backend,
}) => {
  const { sam, marta } = await startChat(backend);
  await sam.say('Hello Marta');
  let secondInstance = await startServerProcess(backend.environment);
  try {
    const samPage = await openApp(sam);
    const martaPage = await openApp(marta, { apiUrl: secondInstance.url });
    await openConversation(samPage, 'Marta');
    await openConversation(martaPage, 'Sam');
    await sendMessage(martaPage, 'Before the kill');
    await shown(martaPage, /^(Sent|Read) · /).waitFor();

    await secondInstance.stop('SIGKILL');
    await sendMessage(samPage, 'During the outage');
    secondInstance = await startServerProcess({
      ...backend.environment,
      PORT: String(secondInstance.port),
    });
    await shown(martaPage, 'During the outage').waitFor({ timeout: RECONNECT_TIMEOUT_MS });
    await sendMessage(martaPage, 'After the restart');

    const expectedBodies = [
      'Hello Marta',
      'Before the kill',
      'During the outage',
      'After the restart',
    ];
    for (const page of [samPage, martaPage]) {
      await expect
        .poll(() => readMessageBodies(page, /^(Hello|Before|During|After) /))
        .toEqual(expectedBodies);
    }
  } finally {
    await secondInstance.stop();
  }
});

test('a disconnected socket shows the banner and disables Send', async ({ openApp, backend }) => {
  const { page, proxy } = await openConversationThroughProxy({ openApp, backend });
  await field(page, 'Message').fill('Half a thought');

  await proxy.disconnect();

  await expect(shown(page, 'Reconnecting')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');
});

test('messages sent during a disconnection appear once and in order', async ({
  openApp,
  backend,
}) => {
  const { marta, page, proxy } = await openConversationThroughProxy({ openApp, backend });
  await proxy.disconnect();
  await marta.say('Missed one');
  await marta.say('Missed two');

  proxy.restore();

  await expect.poll(() => readMessageBodies(page, /^Missed/)).toEqual(['Missed one', 'Missed two']);
});

test('a gap in sequence numbers refetches the dropped message', async ({ openApp, backend }) => {
  const { marta, page, proxy } = await openConversationThroughProxy({ openApp, backend });
  proxy.dropIncomingFrames(/Dropped event/);

  await marta.say('Dropped event');
  await marta.say('Delivered event');

  await expect(shown(page, 'Dropped event')).toBeVisible();
});

test('an unsent message survives a restart and is stored once on retry', async ({
  openApp,
  backend,
}) => {
  const { marta, page, proxy } = await openConversationThroughProxy({ openApp, backend });
  proxy.dropOutgoingFrames(/message:send/);
  await sendMessage(page, 'Dropped send');
  await shown(page, 'Sending').waitFor();
  await proxy.disconnect();
  await shown(page, 'Not sent').waitFor();
  proxy.restore();

  await page.reload();
  await openConversation(page, 'Marta');
  await press(page, 'Try again');

  await expect(shown(page, 'Sent · ')).toBeVisible();
  expect(bodiesOf(await marta.history())).toEqual(['Hello', 'Dropped send']);
});

test('a message whose acknowledgement was dropped becomes sent after reconnecting', async ({
  openApp,
  backend,
}) => {
  const { marta, page, proxy } = await openConversationThroughProxy({ openApp, backend });
  proxy.dropIncomingFrames(/Unacknowledged/);
  await sendMessage(page, 'Unacknowledged');
  await expect.poll(marta.history).toHaveLength(2);

  await proxy.disconnect();
  proxy.restore();

  await expect(shown(page, 'Sent · ')).toBeVisible();
  await expect(shown(page, 'Unacknowledged')).toHaveCount(1);
});

test('a saved conversation is readable offline after a restart', async ({ openApp, backend }) => {
  const { sam, marta, page } = await openAppInConversation({ openApp, backend });
  await marta.say('Try warming it');
  await expect.poll(sam.unread).toBe(0);
  // IndexedDB queues this read behind the pending write of the saved copy.
  await storedKeys(page);

  await goOffline(page);
  await page.reload();
  await openConversation(page, 'Marta');

  await expect
    .poll(() => readMessageBodies(page, /^(Hello|Try)/))
    .toEqual(['Hello', 'Try warming it']);
  await expect(shown(page, 'You’re offline')).toBeVisible();
});

test('a draft written offline can be sent after reconnecting', async ({ openApp, backend }) => {
  const { marta, page } = await openAppInConversation({ openApp, backend });
  await goOffline(page);
  await field(page, 'Message').fill('Thank you');
  await expect(button(page, 'Send')).toBeDisabled();

  await goOnline(page);
  await press(page, 'Send');

  await expect.poll(async () => bodiesOf(await marta.history())).toEqual(['Hello', 'Thank you']);
});
