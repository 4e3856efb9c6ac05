import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { bodiesOf, startChat } from '../support/chat';
import { startServerProcess } from '../support/serverProcess';
import { connectSocket, next } from '../support/sockets';

let backend, second;
beforeAll(async () => {
  backend = await startBackend();
  second = await backend.addInstance();
});
afterAll(() => backend.stop());

const chatAcrossInstances = () => startChat(backend, { martaUrl: second.url });
const heardBy = ({ socket }) => expect.poll(() => bodiesOf(socket.heard('message:new')));
const numbered = (count) => Array.from({ length: count }, (_, index) => `Message ${index}`);

describe('a message', () => {
  test('reaches the other member and the sender’s other device, on another instance', async () => {
    const { sam, marta, conversation } = await chatAcrossInstances();
    const tablet = await connectSocket(second.url, sam);

    const [received, echoed, answer] = await Promise.all([
      next(marta.socket, 'message:new'),
      next(tablet, 'message:new'),
      sam.say('  <b>食欲なし</b> 🐾\nStill here  '),
    ]);

    expect(answer).toEqual({
      ok: true,
      data: {
        id: expect.any(String),
        conversationId: conversation.id,
        seq: 1,
        senderId: sam.id,
        body: '<b>食欲なし</b> 🐾\nStill here',
        hidden: false,
        readAt: null,
        createdAt: expect.stringMatching(/Z$/),
      },
    });
    expect([received, echoed]).toEqual([answer.data, answer.data]);
    expect(backend.logLines.join()).not.toContain('Still here');
  });

  test('crosses instances at every size around the limit of a NOTIFY, and at the longest', async () => {
    const { sam, marta } = await chatAcrossInstances();
    const nearLimit = Array.from({ length: 260 }, (_, extra) => {
      const bytes = 7_350 + extra;
      return '🐾'.repeat(bytes >> 2) + 'a'.repeat(bytes % 4);
    });
    const bodies = [...nearLimit, '🐕‍🦺'.repeat(2_000)];

    for (const body of bodies) {
      await backend.sql('delete from allowance_uses where subject = $1', [sam.id]);
      await sam.say(body);
    }

    await heardBy(marta).toHaveLength(bodies.length);
    const inOrder = marta.socket.heard('message:new').toSorted((a, b) => a.seq - b.seq);
    expect(bodiesOf(inOrder)).toEqual(bodies);
  });

  test('keeps its place when both members send without waiting', async () => {
    const { sam, marta } = await chatAcrossInstances();

    await Promise.all(numbered(20).flatMap((body) => [sam.say(body), marta.say(body)]));

    const history = await sam.history();
    expect(history.map(({ seq }) => seq)).toEqual(numbered(40).map((_, index) => index + 1));
    for (const { id } of [sam, marta]) {
      expect(bodiesOf(history.filter(({ senderId }) => senderId === id))).toEqual(numbered(20));
    }
  });

  test('is stored and told once, however often and wherever its id is sent', async () => {
    const { sam, marta, conversation } = await chatAcrossInstances();
    const elsewhere = await connectSocket(second.url, sam);
    const id = randomUUID();

    const answers = await Promise.all(
      [1, 2, 3].flatMap(() => [sam.say('Once', id), elsewhere.say(conversation, 'Once', id)]),
    );

    expect(answers.map(({ data }) => [data.id, data.seq])).toEqual(Array(6).fill([id, 1]));
    expect((await marta.say('Mine', id)).error.code).toBe('conflict');
    expect((await sam.say('Next')).data.seq).toBe(2);
    await heardBy(marta).toEqual(['Once', 'Next']);
  });
});

test('sixty an hour holds exactly across instances, and a retry is not counted', async () => {
  const { sam, conversation } = await chatAcrossInstances();
  const elsewhere = await connectSocket(second.url, sam);

  const answers = await Promise.all(
    numbered(40).flatMap((body) => [sam.say(body), elsewhere.say(conversation, body)]),
  );

  expect(answers.filter(({ ok }) => ok)).toHaveLength(60);
  expect(answers.find(({ ok }) => !ok).error).toMatchObject({
    code: 'rate_limited',
    message: expect.stringContaining('60 messages an hour'),
    retryAfterSeconds: expect.any(Number),
  });
  const { data } = answers.find(({ ok }) => ok);
  expect(await sam.say(data.body, data.id)).toEqual({ ok: true, data });

  await backend.sql(`update allowance_uses set expires_at = now() - interval '1 second'`);
  expect((await sam.say('An hour later')).data.seq).toBe(61);
});

test('a malformed or oversized event gets an error and harms nothing', async () => {
  const { sam, marta, conversation } = await chatAcrossInstances();
  const conversationId = conversation.id;
  const bodies = [undefined, null, 5, ['a'], { a: 1 }, '', ' \n\u200B', 'a\0b', '\uD83D'];
  const tooLong = ['a'.repeat(2_001), '🐕‍🦺'.repeat(2_001), 'a'.repeat(3_000_000)];
  const events = [
    ...[[], [null], ['text'], [7], [[]], [Buffer.from('bytes')], [{ body: 'Hello' }]],
    ...[...bodies, ...tooLong].map((body) => [{ conversationId, body }]),
    [{ conversationId, body: 'Hello', id: 'first' }],
    [{ conversationId, body: 'Hello', senderId: marta.id }],
    [{ conversationId, body: 'Hello', constructor: 1 }],
  ].map((given) => ['message:send', ...given]);

  for (const event of [...events, ['message:new', { body: 'Hello' }], ['error'], [7]]) {
    sam.socket.emit(...event);
    expect(await sam.socket.emitWithAck(...event)).toMatchObject({
      ok: false,
      error: { code: 'invalid_input', message: expect.stringMatching(/\.$/) },
    });
  }

  await Promise.all([next(marta.socket, 'disconnect'), marta.socket.send('a'.repeat(5_000_000))]);
  expect((await sam.say('a'.repeat(2_000))).data.seq).toBe(1);
  expect(backend.logLines.join()).not.toContain('unexpected fault');
});

test('killing an instance loses no acknowledged message, and resending the rest doubles none', async () => {
  const doomed = await startServerProcess(backend.environment);
  const { sam, marta, conversation } = await startChat(backend, { martaUrl: doomed.url });
  const outgoing = numbered(50).map((body) => ({ body, id: randomUUID() }));

  const sends = outgoing.map(({ body, id }) => marta.say(body, id).catch(() => null));
  await sends[9].finally(doomed.stop);
  const acknowledged = (await Promise.all(sends)).filter(Boolean).map(({ data }) => data.body);

  await heardBy(sam).toEqual(expect.arrayContaining(acknowledged));
  const socket = await connectSocket(second.url, marta);
  for (const { body, id } of outgoing.slice(acknowledged.length)) {
    await socket.say(conversation, body, id);
  }
  expect(bodiesOf(await sam.history())).toEqual(numbered(50));
});
