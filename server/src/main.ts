import { FEATURES } from './features';
import { startJobs } from './jobs';
import { listen } from './listen';
import { createLog, rootFault } from './log';
import { closeParts, openParts } from './openParts';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  const parts = await openParts(settings, createLog(settings.LOG_LEVEL));
  const jobs = await startJobs(parts, FEATURES);
  const server = await listen(parts);
  parts.log.info({ host: settings.HOST, port: server.port }, 'listening');

  const stop = async (): Promise<void> => {
    await Promise.all([server.close(), jobs.stop()]);
    await closeParts(parts);
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
} catch (error) {
  console.error(`Sunpatch could not start: ${rootFault(error).message}`);
  process.exit(1);
}
