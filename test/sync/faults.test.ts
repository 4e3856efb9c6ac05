import { afterAll, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { weatherStorm } from '../support/storm';

const backend = await startBackend();
afterAll(backend.stop);

test('no saved write is lost or doubled while the server, its database, the network and the app all fail', async () => {
  const { faults, ...outcome } = await weatherStorm(backend, { writes: 600, kills: 1, seed: 4 });
  expect(outcome).toMatchObject({ lost: 0, doubled: 0, unsent: 0, disagreeing: 0 });
  expect(Math.min(...Object.values(faults))).toBeGreaterThan(0);
});
