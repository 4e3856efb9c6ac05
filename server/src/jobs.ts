import PgBoss from 'pg-boss';

import { runWithSchemaLock } from './db/migrate';
import type { Feature } from './features/feature';
import type { ServerParts } from './parts';

/** Schedules every feature's recurring jobs. Each run happens on one instance. */
export async function startJobs(
  parts: ServerParts,
  features: Feature[],
): Promise<{ stop: () => Promise<void> }> {
  const { settings, log } = parts;
  const boss = new PgBoss({ connectionString: settings.DATABASE_URL, max: 2 });
  boss.on('error', (fault) => log.warn({ fault }, 'job queue fault'));
  const jobs = features.flatMap((feature) => feature.jobs ?? []);

  // Each queue is a table partition, and creating them concurrently can deadlock.
  await runWithSchemaLock(settings.DATABASE_URL, async () => {
    await boss.start();
    for (const { name } of jobs) {
      await boss.createQueue(name, { name, policy: 'stately', retryLimit: 0 });
    }
  });

  for (const { name, cron, run } of jobs) {
    await boss.schedule(name, cron);
    // The queue would store a thrown error's text, so a failure is logged and left to the next run.
    await boss.work(name, () =>
      run(parts).catch((fault) => log.error({ fault, job: name }, 'job failed')),
    );
  }
  return { stop: () => boss.stop({ timeout: 10_000 }) };
}
