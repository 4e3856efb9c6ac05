import { connectOnce } from '@sunpatch/server/db/migrate';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { startBackend } from '../support/backend';
import { callerFor } from '../support/callers';
import { drawPhoto, photoForm } from '../support/photos';
import { startServerProcess } from '../support/serverProcess';
import { connectSocket, next } from '../support/sockets';

let backend;

beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

/** Makes changes to the member's profile wait, until the returned function is called. */
async function holdProfile({ id }) {
  const client = await connectOnce(backend.environment.DATABASE_URL);
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from profiles where id = $1 for no key update', [id]);
  return () => client.query('rollback');
}

async function countWaiting() {
  const waiting = await backend.sql(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return waiting.length;
}

test('answers and refusals alike carry the secure headers', async () => {
  for (const path of ['/health', '/me', '/privacy']) {
    expect(Object.fromEntries((await backend.visitor.get(path)).headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(/^default-src 'none';[^,]*$/),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
    });
  }
});

test.each([
  { url: '/unsubscribe/signed-ticket', expectedRoute: '/unsubscribe/:ticket' },
  { url: '/posts?q=kidney', expectedRoute: '/posts' },
])('GET $url is logged as $expectedRoute', async ({ url, expectedRoute }) => {
  await backend.visitor.get(url);
  const entry = backend.logLines
    .map((line) => JSON.parse(line))
    .findLast(({ msg }) => msg === 'request');
  expect(entry.route).toBe(expectedRoute);
});

test('only the listed origins may call from a browser', async () => {
  const listing = await backend.addInstance({ ALLOWED_ORIGINS: 'https://app.example' });
  async function allowed({ url }, origin) {
    const { headers } = await callerFor(url).get('/health', undefined, { origin });
    return headers.get('access-control-allow-origin');
  }
  expect(await allowed(listing, 'https://app.example')).toBe('https://app.example');
  expect(await allowed(listing, 'https://other.example')).toBeNull();
  expect(await allowed(backend, 'https://app.example')).toBeNull();
});

test('signing out everywhere ends every token and socket of that member alone', async () => {
  const [member, other] = [await backend.member({ suspended: true }), await backend.member()];
  const tablet = await backend.signIn(member.email);
  const cut = next(await connectSocket(backend.url, tablet), 'disconnect');

  expect((await member.post('/auth/sign-out-everywhere')).status).toBe(204);

  await cut;
  const replies = await Promise.all([member, tablet, other].map((each) => each.get('/me')));
  expect(replies.map(({ status }) => status)).toEqual([401, 401, 200]);
});

test('a query past its time limit is stopped in PostgreSQL too', async () => {
  const member = await backend.member();
  const { url } = await backend.addInstance({ QUERY_TIMEOUT_MS: '2000' });
  await holdProfile(member);
  expect((await callerFor(url, member.token).patch('/me', { bio: 'Hello' })).status).toBe(503);
  expect(await countWaiting()).toBe(0);
});

test('a request past its time limit is a 503, while an upload may take longer', async () => {
  const [uploader, waiter] = [await backend.member(), await backend.member()];
  const { url } = await backend.addInstance({ REQUEST_TIMEOUT_MS: '300' });
  const form = new Response(photoForm(await drawPhoto()));
  const bytes = Buffer.from(await form.arrayBuffer());
  const upload = request(`${url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${uploader.token}`,
      'content-type': form.headers.get('content-type'),
      expect: '100-continue',
    },
  });
  const answered = once(upload, 'response');
  await once(upload, 'continue');

  await holdProfile(waiter);
  const { status, body } = await callerFor(url, waiter.token).patch('/me', { bio: 'Hello' });
  expect([status, body.error.message]).toEqual([503, expect.stringContaining('too long')]);

  upload.end(bytes);
  const [reply] = await answered;
  expect(reply.resume().statusCode).toBe(201);
});

test('a stopping server finishes its open requests, takes no more, and exits cleanly', async () => {
  const member = await backend.member();
  const server = await startServerProcess(backend.environment);
  onTestFinished(() => server.stop());
  const caller = callerFor(server.url, member.token);
  const cut = next(await connectSocket(server.url, member), 'disconnect');
  const release = await holdProfile(member);
  const open = caller.patch('/me', { bio: 'Hello' });
  await expect.poll(countWaiting).toBe(1);

  const exited = server.stop('SIGTERM');
  await cut;
  await expect(caller.get('/health')).rejects.toThrow('fetch failed');
  await release();

  expect((await open).body.bio).toBe('Hello');
  expect(await exited).toEqual([0, null]);
});

async function expectStorageOutage(caller) {
  const { status, body } = await caller.post('/media', photoForm(await drawPhoto()));
  expect([status, body.error.message]).toEqual([503, expect.stringContaining('photo storage')]);
  expect((await caller.get('/pets')).status).toBe(200);
}

test('while the media folder can’t be written an upload is a 503, and then it works', async () => {
  const MEDIA_DIR = join(backend.environment.MEDIA_DIR, 'volume');
  const { url } = await backend.addInstance({ MEDIA_DIR });
  const caller = callerFor(url, (await backend.member()).token);

  await rm(MEDIA_DIR, { recursive: true });
  await writeFile(MEDIA_DIR, '');
  await expectStorageOutage(caller);
  await expect(backend.addInstance({ MEDIA_DIR })).rejects.toThrow('Check MEDIA_DIR');

  await rm(MEDIA_DIR);
  await mkdir(MEDIA_DIR);
  expect((await caller.post('/media', photoForm(await drawPhoto()))).status).toBe(201);
});

test('a bucket that drops its connections is a 503', async () => {
  const bucket = createServer((socket) => socket.resetAndDestroy()).listen(0, '127.0.0.1');
  onTestFinished(() => bucket.close());
  await once(bucket, 'listening');
  const { url } = await backend.addInstance({
    MEDIA_DIR: '',
    S3_BUCKET: 'photos',
    S3_ENDPOINT: `http://127.0.0.1:${bucket.address().port}`,
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'secret',
  });
  await expectStorageOutage(callerFor(url, (await backend.member()).token));
});
