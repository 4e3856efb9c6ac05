import { Refusal } from '@sunpatch/rules/refusals';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { Pacer } from '@/sync/Pacer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function started(outcome) {
  const work = vi.fn(outcome);
  const pacer = new Pacer(work);
  pacer.start();
  return { work, pacer };
}

test('saves made during a sync lead to exactly one more', async () => {
  const { work, pacer } = started(() => new Promise((resolve) => setTimeout(resolve, 1_000, null)));
  await vi.advanceTimersByTimeAsync(500);
  for (let save = 0; save < 5; save += 1) pacer.wake();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(work).toHaveBeenCalledTimes(2);
});

test('it backs off while failing, and never gives up', async () => {
  const { work } = started(async () => new Refusal('unreachable', 'No network'));
  await vi.advanceTimersByTimeAsync(3_600_000);
  expect(work.mock.calls.length).toBeGreaterThan(75);
  expect(work.mock.calls.length).toBeLessThan(130);
});

test('it waits as long as a rate limit asks, and does nothing once stopped', async () => {
  const { work, pacer } = started(
    async () => new Refusal('rate_limited', 'Later', { retryAfterSeconds: 120 }),
  );
  await vi.advanceTimersByTimeAsync(119_000);
  pacer.stop();
  pacer.wake();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(work).toHaveBeenCalledTimes(1);
});
