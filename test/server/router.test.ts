import { buildApp } from '@sunpatch/server/app';
import { getRouterName } from 'hono/dev';
import { expect, onTestFinished, test } from 'vitest';

import { startBackend } from '../support/backend';

test('no routes overlap, so Hono does not fall back to the slower TrieRouter', async () => {
  const backend = await startBackend();
  onTestFinished(backend.stop);

  expect(getRouterName(buildApp(backend.parts))).toContain('RegExpRouter');
});
