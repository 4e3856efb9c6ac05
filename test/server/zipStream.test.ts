import { streamZip } from '@sunpatch/server/features/ownData/zip';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';

const ENTRY_BYTES = 1_000_000;
const ENTRY_COUNT = 50;

test('streamZip applies backpressure to its source of entries', async () => {
  let producedBytes = 0;
  async function* generateEntries() {
    for (let index = 0; index < ENTRY_COUNT; index++) {
      producedBytes += ENTRY_BYTES;
      yield { name: `${index}.jpg`, source: Buffer.alloc(ENTRY_BYTES), store: true };
    }
  }

  let consumedBytes = 0;
  let maxBufferedBytes = 0;
  for await (const chunk of streamZip(generateEntries())) {
    consumedBytes += chunk.length;
    // Yields enough event-loop iterations for an unblocked producer to generate every entry.
    for (let iteration = 0; iteration < 4 * ENTRY_COUNT; iteration++) await setImmediate();
    maxBufferedBytes = Math.max(maxBufferedBytes, producedBytes - consumedBytes);
  }

  expect(maxBufferedBytes).toBeLessThan(10 * ENTRY_BYTES);
});
