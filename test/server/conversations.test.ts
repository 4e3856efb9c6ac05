import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { bodiesOf, fillConversation, startChat } from '../support/chat';
import { connectSocket, next } from '../support/sockets';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

describe('opening a conversation', () => {
  test('makes one for a pair, even when both start it at once', async () => {
    const [one, other] = [await backend.member(), await backend.member()];

    const replies = await Promise.all(
      Array.from({ length: 6 }).flatMap(() => [
        one.post('/conversations', { memberId: other.id }),
        other.post('/conversations', { memberId: one.id.toUpperCase(), id: randomUUID() }),
      ]),
    );

    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  });

  test('shows nothing to the other member until there is a message', async () => {
    const { sam, marta, conversation } = await startChat(backend);
    expect(await sam.inbox()).toMatchObject([{ id: conversation.id, lastMessage: null }]);
    expect((await marta.get('/conversations')).body).toEqual({ items: [], nextCursor: null });

    await sam.say('Hello');

    expect(await marta.inbox()).toMatchObject([
      {
        member: { id: sam.id, displayName: 'Sam', stage: null, conditions: [] },
        lastMessage: { senderId: sam.id, body: 'Hello' },
        unreadCount: 1,
      },
    ]);
    expect(JSON.stringify(await marta.inbox())).not.toContain(sam.email);
  });

  test('refuses oneself, an unknown member, and an id that another pair holds', async () => {
    const { sam, conversation } = await startChat(backend);
    const open = async (body) => (await sam.post('/conversations', body)).status;

    expect(await open({ memberId: sam.id })).toBe(400);
    expect(await open({ memberId: 'marta' })).toBe(400);
    expect(await open({ memberId: randomUUID() })).toBe(404);
    expect(await open({ memberId: (await backend.member()).id, id: conversation.id })).toBe(409);
  });
});

test('nobody else, a moderator included, can read, mark or write in a conversation', async () => {
  const { sam, marta, conversation } = await startChat(backend);
  const outsider = await backend.member({ is_moderator: true });
  const socket = await connectSocket(backend.url, outsider);
  const path = `/conversations/${conversation.id}`;
  await sam.say('Between us');

  expect((await outsider.get(path)).status).toBe(404);
  expect((await outsider.get(`${path}/messages`)).status).toBe(404);
  expect((await outsider.post(`${path}/read`)).status).toBe(404);
  expect((await socket.say(conversation, 'Hello')).error.code).toBe('not_found');
  expect(socket.heard('message:new')).toEqual([]);
  expect(await marta.unread()).toBe(1);
});

test('reading marks only what was shown, and tells the sender', async () => {
  const { sam, marta, conversation } = await startChat(backend);
  for (const body of ['One', 'Two', 'Three']) await sam.say(body);
  await sam.read();
  expect(await marta.unread()).toBe(3);

  const [mark, reply] = await Promise.all([
    next(sam.socket, 'message:read'),
    marta.read('?upToSeq=2'),
  ]);

  expect(mark).toMatchObject({ conversationId: conversation.id, readerId: marta.id, upToSeq: 2 });
  expect(reply.body.unreadCount).toBe(1);
  const marks = (await sam.history()).map(({ readAt }) => readAt);
  expect(marks).toEqual([mark.readAt, mark.readAt, null]);
  await marta.read();
  expect(await marta.unread()).toBe(0);
});

test('history pages back without a gap or a repeat while messages arrive', async () => {
  const { sam, marta, conversation } = await startChat(backend);
  await fillConversation(backend, conversation, 120);

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await sam.get(`/conversations/${conversation.id}/messages?cursor=${cursor}`);
    seen.push(...bodiesOf(body.items));
    cursor = body.nextCursor;
    await marta.say('Meanwhile');
  }

  expect(seen).toEqual(Array.from({ length: 120 }, (_, index) => `Note ${120 - index}`));
});

test('the list pages newest first, and the badge counts past its first page', async () => {
  const sam = await backend.member();
  const ids = [];
  for (let count = 0; count < 22; count += 1) {
    const other = await backend.member();
    const { body } = await other.post('/conversations', { memberId: sam.id });
    await (await connectSocket(backend.url, other)).say(body, 'Hello');
    ids.unshift(body.id);
  }

  const first = (await sam.get('/conversations')).body;
  const second = (await sam.get(`/conversations?cursor=${first.nextCursor}`)).body;

  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
  expect((await sam.get('/unread-count')).body).toEqual({ unreadCount: 22 });
});

test.each(['x', '-1', '1.5', '99999999999'])('the cursor %s is refused by name', async (cursor) => {
  const { sam, conversation } = await startChat(backend);
  for (const path of ['/conversations', `/conversations/${conversation.id}/messages`]) {
    const { status, body } = await sam.get(`${path}?cursor=${cursor}`);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, ['cursor']]);
  }
});
