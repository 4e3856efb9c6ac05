import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { callerFor, stamp } from '../support/callers';
import { startServerProcess } from '../support/serverProcess';
import { startTcpProxy } from '../support/tcpProxy';

const POOL_SIZE = 2;

let backend, database, smtp, server, visitor, member;

beforeAll(async () => {
  backend = await startBackend();
  database = await startTcpProxy(backend.environment.DATABASE_URL);
  smtp = await startTcpProxy(backend.environment.SMTP_URL.split('?')[0]);
  server = await startServerProcess({
    ...backend.environment,
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    DATABASE_POOL_SIZE: String(POOL_SIZE),
    QUERY_TIMEOUT_MS: '2000',
  });
  visitor = callerFor(server.url);
  member = callerFor(server.url, (await backend.member()).token);
});

afterEach(async () => {
  database.mend();
  smtp.mend();
  await expectRecovery();
});

afterAll(async () => {
  await server.stop();
  await Promise.all([database.stop(), smtp.stop()]);
  await backend.stop();
});

const expectRecovery = () =>
  expect.poll(async () => (await visitor.get('/health')).status).toBe(200);

const addPet = () =>
  member.put(`/pets/${randomUUID()}`, {
    name: 'Biscuit',
    species: 'Dog',
    conditions: [],
    updatedAt: stamp(),
  });

function expectOutage(reply, cause) {
  expect(reply.status).toBe(503);
  expect(reply.body.error).toMatchObject({
    code: 'unavailable',
    message: expect.stringContaining(cause),
  });
  expect(reply.headers.get('retry-after')).toBe('5');
}

test('without PostgreSQL every call is a 503 that names it, and nobody is signed out', async () => {
  database.cut();
  expectOutage(await visitor.get('/health'), 'database');
  expectOutage(await member.get('/me'), 'database');
  expectOutage(await addPet(), 'database');
  expectOutage(await visitor.post('/auth/code', { email: 'sam@example.com' }), 'database');

  database.mend();
  await expectRecovery();
  expect((await addPet()).status).toBe(200);
});

test('a PostgreSQL that goes silent is given up on', async () => {
  database.silence();
  expectOutage(await member.get('/me'), 'database');
});

test('connections lost as their transactions begin go back to the pool', async () => {
  database.cutAt('begin');
  for (let lost = 0; lost <= POOL_SIZE; lost++) expectOutage(await addPet(), 'database');
  database.mend();
  expect((await addPet()).status).toBe(200);
});

test('without SMTP a code is a 503 that costs no tries, and the rest goes on', async () => {
  const email = 'patient@example.com';
  smtp.cut();
  for (let tries = 0; tries < 6; tries++) {
    expectOutage(await visitor.post('/auth/code', { email }), 'email');
  }
  expect((await addPet()).status).toBe(200);

  smtp.mend();
  await visitor.post('/auth/code', { email });
  const code = backend.lastCode(email);
  expect((await visitor.post('/auth/verify', { email, code })).status).toBe(200);
});
