import { mailUnread } from '@sunpatch/server/features/unreadMail/mailUnread';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startBackend } from '../support/backend';
import { startChat } from '../support/chat';
import { startTcpProxy } from '../support/tcpProxy';

const PUBLIC_URL = 'https://sunpatch.test';
const PREFERENCE_PATH = '/preferences/message_emails';

let backend, sam, marta;
beforeAll(async () => {
  backend = await startBackend({ PUBLIC_URL });
});
beforeEach(async () => {
  ({ sam, marta } = await startChat(backend));
  await sam.write(PREFERENCE_PATH, { enabled: true });
  await marta.say('Olive ate today');
});
afterAll(() => backend.stop());

function getUnreadEmails({ email }) {
  return backend.letters
    .filter(({ to, mail }) => to === email && mail.subject.includes('written to you'))
    .map(({ mail }) => mail);
}

/** Backdates every message by `minutes`, then runs the job concurrently on `instances`. */
async function runJobAfter(minutes, instances = [backend]) {
  await backend.sql('update messages set created_at = created_at - make_interval(mins => $1)', [
    minutes,
  ]);
  await Promise.all(instances.map(({ parts }) => mailUnread.run(parts)));
}

describe('the unread-message email', () => {
  test('is disabled by default', async () => {
    await sam.say('Hello');
    await runJobAfter(20);

    expect(getUnreadEmails(marta)).toEqual([]);
  });

  test('is not sent before 15 minutes', async () => {
    await runJobAfter(12);

    expect(getUnreadEmails(sam)).toEqual([]);
  });

  test('is sent once after 15 minutes by concurrent instances', async () => {
    const secondInstance = await backend.addInstance();

    await runJobAfter(16, [backend, secondInstance, backend, secondInstance]);

    expect(getUnreadEmails(sam)).toHaveLength(1);
  });

  test('contains neither the message body nor the sender name', async () => {
    await runJobAfter(20);

    const [{ subject, text }] = getUnreadEmails(sam);
    expect(subject + text).not.toMatch(/Olive|Marta/);
  });

  test('is not repeated while the conversation stays unread', async () => {
    await runJobAfter(20);
    await marta.say('A second message');
    await runJobAfter(20);

    expect(getUnreadEmails(sam)).toHaveLength(1);
  });

  test('is sent again for a message that follows a read', async () => {
    await runJobAfter(20);
    await sam.read();
    await marta.say('A second message');
    await runJobAfter(20);

    expect(getUnreadEmails(sam)).toHaveLength(2);
  });

  test.each([
    ['read', () => sam.read()],
    ['from a blocked member', () => sam.put(`/blocks/${marta.id}`)],
    ['hidden', () => backend.sql('update messages set hidden = true')],
  ])('is not sent for a message that is %s', async (_description, applyChange) => {
    await applyChange();
    await runJobAfter(20);

    expect(getUnreadEmails(sam)).toEqual([]);
  });

  test('is retried by the next run after an SMTP outage', async ({ onTestFinished }) => {
    const smtpProxy = await startTcpProxy(backend.environment.SMTP_URL);
    onTestFinished(() => smtpProxy.stop());
    const instanceWithoutSmtp = await backend.addInstance({ SMTP_URL: smtpProxy.url });
    smtpProxy.cut();
    await runJobAfter(20, [instanceWithoutSmtp]);
    expect(getUnreadEmails(sam)).toEqual([]);

    await runJobAfter(1);

    expect(getUnreadEmails(sam)).toHaveLength(1);
  });

  test('is not retried after SMTP rejects the address with 550', async ({ onTestFinished }) => {
    const rejection = Object.assign(new Error('Unknown mailbox'), { responseCode: 550 });
    const onRcptTo = vi.fn((_address, _session, callback) => callback(rejection));
    const smtp = new SMTPServer({
      authOptional: true,
      hideSTARTTLS: true,
      disableReverseLookup: true,
      onRcptTo,
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => smtp.close());
    const instance = await backend.addInstance({
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    });

    await runJobAfter(20, [instance]);
    await runJobAfter(1, [instance]);

    const attempts = onRcptTo.mock.calls.filter(([{ address }]) => address === sam.email);
    expect(attempts).toHaveLength(1);
  });
});

describe('the unsubscribe link', () => {
  let email, unsubscribePath;
  beforeEach(async () => {
    await runJobAfter(20);
    [email] = getUnreadEmails(sam);
    [unsubscribePath] = email.text.match(/\/unsubscribe\/\S+/);
  });

  const postUnsubscribe = (path = unsubscribePath) =>
    backend.visitor.post(path, 'List-Unsubscribe=One-Click');

  async function isSubscribed(member) {
    const { changes } = (await member.post('/sync', {})).body;
    return changes.find(({ kind }) => kind === 'preference').record.enabled;
  }

  test('is advertised in the one-click headers', () => {
    const headers = Object.fromEntries(email.headerLines.map(({ key, line }) => [key, line]));

    expect(headers).toMatchObject({
      'list-unsubscribe': expect.stringContaining(`<${PUBLIC_URL}${unsubscribePath}>`),
      'list-unsubscribe-post': expect.stringContaining('List-Unsubscribe=One-Click'),
    });
  });

  test('returns a confirmation form on GET', async () => {
    const { body } = await backend.visitor.get(unsubscribePath);

    expect(String(body)).toContain('<form method="post">');
  });

  test('leaves the preference enabled on GET', async () => {
    await backend.visitor.get(unsubscribePath);

    expect(await isSubscribed(sam)).toBe(true);
  });

  test('disables the preference on POST', async () => {
    await postUnsubscribe();

    expect(await isSubscribed(sam)).toBe(false);
  });

  test('prevents later emails', async () => {
    await postUnsubscribe();
    await sam.read();
    await marta.say('A second message');
    await runJobAfter(20);

    expect(getUnreadEmails(sam)).toHaveLength(1);
  });

  test('works for a suspended member', async () => {
    await backend.sql('update profiles set suspended = true where id = $1', [sam.id]);

    await postUnsubscribe();

    expect(await isSubscribed(sam)).toBe(false);
  });

  test('overrides a preference whose `updatedAt` is in the future', async () => {
    const updatedAt = new Date(Date.now() + 50_000).toISOString();
    await sam.write(PREFERENCE_PATH, { enabled: true, updatedAt });

    await postUnsubscribe();

    expect(await isSubscribed(sam)).toBe(false);
  });

  test('is not written to the log', async () => {
    await postUnsubscribe();

    expect(backend.logLines.join()).not.toContain(unsubscribePath);
  });

  test.each([
    ['another member id', (path) => path.replace(sam.id, marta.id)],
    ['a truncated signature', (path) => path.slice(0, -1)],
    ['a non-ASCII signature', (path) => `${path.slice(0, -1)}é`],
  ])('returns 404 for %s', async (_description, alterPath) => {
    expect((await postUnsubscribe(alterPath(unsubscribePath))).status).toBe(404);
  });
});
