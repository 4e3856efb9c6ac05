import { integer, sample } from 'fast-check';

/** Returns `getRandomInt(limit)`, which yields 0 to `limit - 1` from a seeded cycle of `period` values. */
export function createRandom(seed, period) {
  const values = sample(integer({ min: 0, max: 999_999 }), {
    seed,
    numRuns: period,
    unbiased: true,
  });
  let index = 0;
  return (limit) => values[index++ % period] % limit;
}
