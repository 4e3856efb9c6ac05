import { execFile } from 'node:child_process';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startBackend } from '../support/backend';

let backend, ruth;
beforeAll(async () => {
  backend = await startBackend();
  ruth = await backend.signIn('ruth@example.com');
});
afterAll(() => backend.stop());

function member(words, DATABASE_URL = backend.environment.DATABASE_URL) {
  const command = ['--import', 'tsx', 'server/src/commands/member.ts', ...words.split(' ')];
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      command,
      { env: { PATH: process.env.PATH, DATABASE_URL } },
      (error, out, problem) => resolve([error?.code ?? 0, (out + problem).trim()]),
    );
  });
}

test('grants, lists and revokes roles, which hold from the member’s next request', async () => {
  expect(await member('grant Ruth@Example.COM Moderator')).toEqual([
    0,
    'ruth@example.com is now a moderator.',
  ]);
  await member('grant ruth@example.com expert');
  expect((await ruth.get('/moderation/reports')).status).toBe(200);
  expect(await member('list')).toEqual([0, 'ruth@example.com expert moderator']);

  await member('revoke ruth@example.com moderator');
  expect((await ruth.get('/me')).body).toMatchObject({
    isExpert: true,
    isModerator: false,
    rev: ruth.profile.rev + 3,
  });
});

test.each([
  ['grant nobody@example.com expert', undefined, 'No member has the address nobody@example.com'],
  ['grant ruth@example.com admin', undefined, 'Usage:'],
  ['grant ruth expert', undefined, 'That doesn’t look like an email address.'],
  ['list', '', 'DATABASE_URL is not set.'],
])('fails “%s” with the cause', async (words, address, cause) => {
  expect(await member(words, address)).toEqual([1, expect.stringContaining(cause)]);
});

test('no route gives a role', async () => {
  expect((await ruth.patch('/me', { isModerator: true })).status).toBe(400);
});
