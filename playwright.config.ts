import { defineConfig } from '@playwright/test';

import { launchOptions } from './test/support/chromium';
import { WORKER_COUNT } from './test/support/workerCount';

export default defineConfig({
  fullyParallel: true,
  workers: WORKER_COUNT,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'flows', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    { name: 'large-text', testDir: 'test/screenshots', use: { largeText: true } },
  ],
});
