import { startChat } from './chat';
import { field, press, shown } from './screen';

export const getSwitch = (page, namePrefix) =>
  page.getByRole('switch', { name: new RegExp(`^${namePrefix}`) });

export const getInboxRow = (page, displayName) =>
  page.getByRole('button', { name: new RegExp(`^${displayName}, `) });

export const getMessageList = (page) => page.getByRole('log', { name: 'Messages' });

export const openInbox = (page) => page.getByRole('tab', { name: /^Messages/ }).click();

export async function openConversation(page, displayName) {
  await openInbox(page);
  await getInboxRow(page, displayName).click();
}

export async function sendMessage(page, body) {
  await field(page, 'Message').fill(body);
  await press(page, 'Send');
}

/** Signs Sam in with one unread message, "Hello", from Marta. `appOptions` go to `openApp`. */
export async function openAppWithUnreadMessage({ openApp, backend }, appOptions) {
  const chat = await startChat(backend);
  const { data: message } = await chat.marta.say('Hello');
  const page = await openApp(chat.sam, appOptions);
  await openInbox(page);
  await getInboxRow(page, 'Marta').waitFor();
  // The banner is visible until the socket has connected.
  await shown(page, 'Reconnecting').waitFor({ state: 'hidden' });
  return { ...chat, message, page };
}

/** Like `openAppWithUnreadMessage`, then opens the conversation with Marta. */
export async function openAppInConversation(fixtures, appOptions) {
  const chat = await openAppWithUnreadMessage(fixtures, appOptions);
  await getInboxRow(chat.page, 'Marta').click();
  await shown(getMessageList(chat.page), 'Hello').waitFor();
  return chat;
}
