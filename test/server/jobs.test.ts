import { FEATURES } from '@sunpatch/server/features/index';
import { startJobs } from '@sunpatch/server/jobs';
import { expect, onTestFinished, test } from 'vitest';

import { startBackend } from '../support/backend';

const INSTANCE_COUNT = 4;

test('instances can start their jobs concurrently on a new database', async () => {
  const backend = await startBackend();
  onTestFinished(backend.stop);

  const results = await Promise.allSettled(
    Array.from({ length: INSTANCE_COUNT }, () => startJobs(backend.parts, FEATURES)),
  );
  await Promise.all(results.map(({ value: jobs }) => jobs?.stop()));

  expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
});
