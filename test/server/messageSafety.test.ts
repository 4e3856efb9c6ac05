import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { bodiesOf, startChat } from '../support/chat';

const BLOCKED_ERROR = { code: 'blocked', message: "You can't message this member" };

let backend, secondInstance, sam, marta;
beforeAll(async () => {
  backend = await startBackend();
  secondInstance = await backend.addInstance();
});
beforeEach(async () => {
  ({ sam, marta } = await startChat(backend, { martaUrl: secondInstance.url }));
});
afterAll(() => backend.stop());

const countChangeEvents = ({ socket }) => socket.heard('conversations:changed').length;

describe('a block', () => {
  beforeEach(async () => {
    await marta.say('Before the block');
    await sam.put(`/blocks/${marta.id}`);
  });

  test('rejects a send from the blocked member on an open socket', async () => {
    expect(await marta.say('Hello')).toEqual({ ok: false, error: BLOCKED_ERROR });
  });

  test('rejects a send from the blocker with the same error', async () => {
    expect(await sam.say('Hello')).toEqual({ ok: false, error: BLOCKED_ERROR });
  });

  test('rejects POST /conversations in both directions', async () => {
    const expected = { status: 403, body: { error: BLOCKED_ERROR } };

    expect(await sam.post('/conversations', { memberId: marta.id })).toMatchObject(expected);
    expect(await marta.post('/conversations', { memberId: sam.id })).toMatchObject(expected);
  });

  test('resets the unread count of the blocker', async () => {
    expect(await sam.unread()).toBe(0);
  });

  test('emits conversations:changed to the blocker', async () => {
    await expect.poll(() => countChangeEvents(sam)).toBe(1);
  });

  test('sets `blocked` for the blocker only', async () => {
    expect(await sam.inbox()).toMatchObject([{ blocked: true }]);
    expect(await marta.inbox()).toMatchObject([{ blocked: false }]);
  });

  test('suppresses read receipts', async () => {
    await sam.read();

    expect(await marta.history()).toMatchObject([{ readAt: null }]);
  });

  test('delivers no rejected message once it is removed', async () => {
    await marta.say('During the block');
    await sam.delete(`/blocks/${marta.id}`);
    await marta.say('After the block');

    expect(bodiesOf(await sam.history())).toEqual(['Before the block', 'After the block']);
  });
});

describe('a reported message', () => {
  let moderator, reportId;
  beforeEach(async () => {
    moderator = await backend.member({ is_moderator: true });
    await marta.say('Kind words');
    const { data: message } = await marta.say('Unkind words');
    const report = { targetType: 'message', targetId: message.id, reason: 'Shaming' };
    reportId = (await sam.post('/reports', report)).body.id;
  });

  test('appears in the moderation queue with its body', async () => {
    const { items } = (await moderator.get('/moderation/reports')).body;

    expect(items.find(({ id }) => id === reportId).content.body).toBe('Unkind words');
  });

  describe('after the hide action', () => {
    beforeEach(() => moderator.post(`/moderation/reports/${reportId}/hide`));

    test('is excluded from the history of the recipient', async () => {
      expect(bodiesOf(await sam.history())).toEqual(['Kind words']);
    });

    test('is excluded from the preview of the recipient', async () => {
      expect(await sam.inbox()).toMatchObject([{ lastMessage: { body: 'Kind words' } }]);
    });

    test('is excluded from the unread count', async () => {
      expect(await sam.unread()).toBe(1);
    });

    test('is returned to its sender with `hidden` set', async () => {
      expect(await marta.history()).toMatchObject([{ hidden: false }, { hidden: true }]);
    });

    test('causes conversations:changed for both members', async () => {
      await expect.poll(() => [sam, marta].map(countChangeEvents)).toEqual([1, 1]);
    });
  });

  describe('after the suspend action, its sender', () => {
    beforeEach(() => moderator.post(`/moderation/reports/${reportId}/suspend`));

    test('cannot send on an open socket', async () => {
      expect((await marta.say('Hello')).error.code).toBe('suspended');
    });

    test('still receives messages', async () => {
      await sam.say('Goodbye');

      await expect.poll(() => bodiesOf(marta.socket.heard('message:new'))).toContain('Goodbye');
    });

    test('can still mark messages as read', async () => {
      await sam.say('Goodbye');
      await marta.read();

      expect(await marta.unread()).toBe(0);
    });
  });
});

test('an open socket cannot send after its session row is deleted', async () => {
  await marta.say('Before the deletion');
  await backend.sql('delete from sessions where member_id = $1', [marta.id]);

  expect((await marta.say('Hello')).error.code).toBe('signed_out');
});
