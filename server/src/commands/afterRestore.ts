import { open } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';

import { afterRestore } from '../features/restore/afterRestore';
import { createLog, rootFault } from '../log';
import { closeParts, openParts } from '../openParts';
import { readSettings } from '../settings';

const NAMES = {
  account: 'Account deletions',
  pet: 'Pet deletions',
  carer: 'Carer removals',
  handover: 'Hand-overs',
};

async function* linesOf(paths: string[]): AsyncGenerator<string> {
  for (const path of paths) {
    const file = (await open(path)).createReadStream();
    yield* createInterface(path.endsWith('.gz') ? file.compose(createGunzip()) : file);
  }
}

try {
  const logPaths = process.argv.slice(2);
  // No member is waiting, and ending every session is one large statement.
  const settings = readSettings({ ...process.env, QUERY_TIMEOUT_MS: '600000' });
  const parts = await openParts(settings, createLog('warn', process.stderr));
  const missed = await afterRestore(parts, linesOf(logPaths)).finally(() => closeParts(parts));

  console.log('The sync epoch is renewed, and every token, code and invitation has ended.');
  for (const [kind, name] of Object.entries(NAMES)) {
    console.log(`${name} replayed: ${missed.filter((removal) => removal.kind === kind).length}`);
  }
  if (logPaths.length === 0) {
    console.log(
      'No log was read. If the media store was itself replaced by its backup, run this again with the server’s logs: npm run after-restore -- <log file>…',
    );
  }
} catch (error) {
  console.error(`The restore is not finished: ${rootFault(error).message}`);
  process.exit(1);
}
