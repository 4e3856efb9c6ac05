import { afterAll, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { runFaultSimulation } from '../support/faults/runFaultSimulation';

const backend = await startBackend();
afterAll(backend.stop);

test('no saved write is lost or doubled while the server, its database, the network and the app all fail', async () => {
  const options = { writeCount: 600, killCount: 1, seed: 4 };
  const { faultCounts, discrepancies } = await runFaultSimulation(backend, options);

  expect(discrepancies).toEqual({ lost: 0, doubled: 0, unsent: 0, disagreeing: 0 });
  expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(0);
});
