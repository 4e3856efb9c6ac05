import { Refusal } from '@sunpatch/rules/refusals';
import pLimit from 'p-limit';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { startBackend } from '../support/backend';
import { callerFor, daysAgo, scoresOf } from '../support/callers';

const backend = await startBackend();
const { visitor, sql } = backend;
afterAll(backend.stop);
beforeEach(() => backend.forgetCodeLimits().then(() => {}));

const ask = (email) => visitor.post('/auth/code', { email });
const answer = (email, code = backend.lastCode(email)) =>
  visitor.post('/auth/verify', { email, code });
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const statusesOf = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('an address and a code, typed as people type them, reach one account', async () => {
  expect((await ask(' Sam@Example.COM ')).status).toBe(204);
  const code = backend.lastCode('sam@example.com');
  const first = await answer('sam@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}`);
  expect(first.body.profile).toMatchObject({
    displayName: null,
    stage: 'senior_care',
    discoverable: false,
  });
  expect((await backend.signIn('sam@example.com')).id).toBe(first.body.profile.id);
});

test('a code works once, even when sent twice at once', async () => {
  await ask('once@example.com');
  expect(await statusesOf(times(3, () => answer('once@example.com')))).toEqual([200, 400, 400]);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
  await ask('tries@example.com');
  const wrong = another(backend.lastCode('tries@example.com'));
  await Promise.all(times(tries, () => answer('tries@example.com', wrong)));
  expect((await answer('tries@example.com')).status).toBe(status);
});

test('a code expires after ten minutes, and says so beside its field', async () => {
  await ask('late@example.com');
  await sql(`update emailed_codes set expires_at = expires_at - interval '10 minutes 1 second'`);
  expect((await answer('late@example.com')).body.error.fields.code).toMatch(/expired/);
});

describe('when sending the email fails', () => {
  /** Returns the code in the undelivered email. */
  async function requestUndeliveredCode(email) {
    const send = vi.spyOn(backend.parts.mailer, 'send');
    send.mockRejectedValue(new Refusal('unavailable', 'SMTP is down'));
    await ask(email);
    const [code] = send.mock.lastCall[0].text.match(/\d{6}/);
    send.mockRestore();
    return code;
  }

  test('the undelivered code is invalid, so refunded requests allow no guesses', async () => {
    const code = await requestUndeliveredCode('unsent@example.com');
    expect((await answer('unsent@example.com', code)).status).toBe(400);
  });

  test('the previous code stays valid', async () => {
    await ask('resend@example.com');
    await requestUndeliveredCode('resend@example.com');
    expect((await answer('resend@example.com')).status).toBe(200);
  });
});

test('an address gets five codes an hour, however they arrive, and fifteen a day', async () => {
  const batch = () => statusesOf(times(7, () => ask('eager@example.com')));
  const anHourOn = () =>
    sql(`update allowance_uses set expires_at = expires_at - interval '61 minutes'`);
  for (let hour = 0; hour < 3; hour += 1) {
    expect(await batch()).toEqual([204, 204, 204, 204, 204, 429, 429]);
    await anHourOn();
  }
  const refused = await ask('eager@example.com');
  expect(refused.body.error.message).toMatch(/in 21 hours/);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(20 * 3600);
});

test('limits a client to 100 codes an hour, ignoring an untrusted X-Forwarded-For', async () => {
  const limitConcurrency = pLimit(10);
  const requestCode = (index) =>
    visitor.post(
      '/auth/code',
      { email: `n${index}@example.com` },
      { 'x-forwarded-for': `192.0.2.${index}` },
    );

  const statuses = await statusesOf(times(102, (index) => limitConcurrency(requestCode, index)));

  expect(statuses.filter((status) => status === 429)).toHaveLength(2);
});

test('a token lasts ninety days from its last use, and ends at sign-out', async () => {
  const [kept, left] = [await backend.member(), await backend.member()];
  const age = (days) =>
    sql(
      `update sessions set last_used_at = last_used_at - make_interval(days => $2) where member_id = $1`,
      [kept.id, days],
    );
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    await age(days);
    expect((await kept.get('/me')).status).toBe(status);
  }
  await left.post('/auth/sign-out');
  expect((await left.get('/me')).status).toBe(401);
  expect((await callerFor(backend.url, 'made-up').get('/me')).status).toBe(401);
});

test('a name of thirty emoji is accepted, one of thirty-one is not, and no role can be claimed', async () => {
  const member = await backend.member();
  expect((await member.patch('/me', { displayName: '🐕‍🦺'.repeat(30) })).status).toBe(200);
  expect((await member.patch('/me', { displayName: '🐕‍🦺'.repeat(31) })).body.error.fields).toEqual({
    displayName: 'Please use 30 characters or fewer.',
  });
  expect((await member.patch('/me', { isModerator: true })).status).toBe(400);
});

test('no token or code is stored as it is, and the log holds nothing private', async () => {
  const member = await backend.member();
  await ask(member.email);
  await member.logDay(await member.addPet(), daysAgo(0), scoresOf(5), 'a private note');
  await member.patch('/me', { bio: 'a private note'.repeat(50) });

  const stored = JSON.stringify([
    await sql('select * from sessions'),
    await sql('select * from emailed_codes'),
  ]);
  const everything = stored + backend.logLines.join();
  expect(backend.logLines.join()).toContain('/pets/:petId/assessments/:day');
  for (const secret of [member.token, member.email, 'private note'])
    expect(everything).not.toContain(secret);
  expect(everything.replace(/"pid":\d+/g, '')).not.toMatch(
    new RegExp(`\\b${backend.lastCode(member.email)}\\b`),
  );
});
