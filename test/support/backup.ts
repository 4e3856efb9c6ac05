import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

import { ensureDatabase, siblingUrl } from '../../dev/server/databases';
import { startBackend } from './backend';

const runCommand = promisify(execFile);

/** Dumps the backend's database and copies its media. Both are removed when the test finishes. */
export async function createBackup({ environment }) {
  const directory = await mkdtemp(join(tmpdir(), 'sunpatch-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = join(directory, 'sunpatch.dump');
  const mediaDirectory = join(directory, 'media');
  await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, environment.DATABASE_URL]);
  await cp(environment.MEDIA_DIR, mediaDirectory, { recursive: true });
  return { dumpPath, mediaDirectory, authSecret: environment.AUTH_SECRET };
}

/**
 * Restores `dumpPath` into an empty database, and starts a backend on it with a copy of
 * `mediaDirectory`. It does not run `afterRestore`. The backend stops when the test finishes.
 */
export async function restoreBackup({ dumpPath, mediaDirectory, authSecret }) {
  const databaseUrl = siblingUrl(`sunpatch_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl);
  const options = ['--no-owner', '--single-transaction', '--dbname', databaseUrl];
  await runCommand('pg_restore', [...options, dumpPath]);
  const backend = await startBackend({ DATABASE_URL: databaseUrl, AUTH_SECRET: authSecret });
  onTestFinished(backend.stop);
  await cp(mediaDirectory, backend.environment.MEDIA_DIR, { recursive: true });
  return backend;
}
