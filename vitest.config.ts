import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

import { WORKER_COUNT } from './test/support/workerCount.ts';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: {
    include: ['test/{rules,server,sync}/**/*.test.ts'],
    maxWorkers: WORKER_COUNT,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
