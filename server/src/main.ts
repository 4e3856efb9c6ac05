import { FEATURES } from './features';
import { startJobs } from './jobs';
import { listen } from './listen';
import { createLog, rootFault } from './log';
import { closeParts, openParts } from './openParts';
import { readSettings } from './settings';

const CLOSING_MS = 5_000;

const toldToStop = (): Promise<unknown> =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const parts = await openParts(settings, log);
  const jobs = await startJobs(parts, FEATURES);
  const server = await listen(parts);

  // Node would print the error's message, which can hold a member's words.
  process.on('unhandledRejection', (fault) => log.error({ fault }, 'unexpected fault'));
  process.on('uncaughtException', (fault) => {
    log.fatal({ fault }, 'crashed');
    process.exit(1);
  });

  void toldToStop().then(async () => {
    log.info('stopping');
    setTimeout(() => process.exit(1), settings.SHUTDOWN_TIMEOUT_MS + CLOSING_MS);
    await Promise.allSettled([server.close(), jobs.stop()]);
    await closeParts(parts);
    process.exit(0);
  });

  if (!settings.PUBLIC_URL) log.warn('PUBLIC_URL is not set, so links in emails name localhost');
  log.info({ host: settings.HOST, port: server.port }, 'listening');
}

await serve().catch((error: unknown) => {
  console.error(`Sunpatch could not start: ${rootFault(error).message}`);
  process.exit(1);
});
