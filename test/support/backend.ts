import { listen } from '@sunpatch/server/listen';
import { createLog } from '@sunpatch/server/log';
import { closeParts, openParts } from '@sunpatch/server/openParts';
import { readSettings } from '@sunpatch/server/settings';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { dropDatabase, ensureDatabase, siblingUrl } from '../../dev/server/databases';
import { startInbox } from '../../dev/server/inbox';
import { callerFor, memberFor } from './callers';

/** A real server on a throwaway database, with its own SMTP inbox and media folder. */
export async function startBackend(overrides = {}) {
  const letters = [];
  const logLines = [];
  const inbox = await startInbox((letter) => letters.push(letter));
  const environment = {
    DATABASE_URL: siblingUrl(`sunpatch_test_${randomBytes(6).toString('hex')}`),
    SMTP_URL: `${inbox.url}?pool=true`,
    MAIL_FROM: 'Sunpatch <hello@sunpatch.test>',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), 'sunpatch-media-')),
    PORT: '0',
    ...overrides,
  };
  await ensureDatabase(environment.DATABASE_URL);

  const instances = [];
  const log = createLog(environment.LOG_LEVEL ?? 'debug', {
    write(line) {
      logLines.push(line);
      if (line.includes('unexpected fault')) console.error(line);
    },
  });

  /** Another server in this process, on the same database and media. */
  async function addInstance(more = {}) {
    const parts = await openParts(readSettings({ ...environment, ...more }), log);
    const server = await listen(parts);
    let stopped;
    const stop = () => (stopped ??= server.close().then(() => closeParts(parts)));
    instances.push({ url: `http://127.0.0.1:${server.port}`, parts, stop });
    return instances.at(-1);
  }

  const { url, parts } = await addInstance();
  const visitor = callerFor(url);
  const sql = async (text, values) => (await parts.db.$client.query(text, values)).rows;
  const lastCode = (email) => letters.findLast(({ to, code }) => to === email && code)?.code;
  const forgetCodeLimits = () => sql(`delete from allowance_uses where name like 'code%'`);

  async function signIn(email) {
    await forgetCodeLimits();
    await visitor.post('/auth/code', { email });
    return memberFor(
      url,
      (await visitor.post('/auth/verify', { email, code: lastCode(email) })).body,
    );
  }

  /** A new member, signed in by emailed code. `is_expert`, `is_moderator` and `suspended` set those columns. */
  async function member({
    is_expert = false,
    is_moderator = false,
    suspended = false,
    ...profile
  } = {}) {
    const signedIn = await signIn(`${randomBytes(6).toString('hex')}@example.com`);
    await signedIn.patch('/me', { displayName: 'Sam', ...profile });
    await sql(
      'update profiles set is_expert = $2, is_moderator = $3, suspended = $4, rev = rev + 1 where id = $1',
      [signedIn.id, is_expert, is_moderator, suspended],
    );
    return { ...signedIn, profile: (await signedIn.get('/me')).body };
  }

  async function stop() {
    await Promise.all(instances.map((instance) => instance.stop()));
    await Promise.all([
      inbox.close(),
      dropDatabase(environment.DATABASE_URL),
      rm(environment.MEDIA_DIR, { recursive: true, force: true }),
    ]);
  }

  return {
    url,
    parts,
    environment,
    letters,
    logLines,
    visitor,
    sql,
    lastCode,
    forgetCodeLimits,
    signIn,
    member,
    addInstance,
    stop,
  };
}
