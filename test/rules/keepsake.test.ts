import { mergeDates, splitIntoVolumes } from '@sunpatch/rules/keepsakes/contents';
import { encodeWithinBudget } from '@sunpatch/rules/keepsakes/photoBudget';
import { describe, expect, test, vi } from 'vitest';

function buildMemories(count, photoKey) {
  return Array.from({ length: count }, (_, index) => ({
    photoKey,
    takenOn: '2020-01-01',
    createdAt: new Date(index * 1000).toISOString(),
  }));
}

describe('splitIntoVolumes', () => {
  test.each([
    ['limits a volume to 100 photos', buildMemories(230, 'photo'), [100, 100, 30]],
    ['limits a volume to 200 memories', buildMemories(230, null), [200, 30]],
    ['returns one empty volume for no memories', [], [0]],
  ])('%s', (_, memories, expectedLengths) => {
    expect(splitIntoVolumes(memories).map((volume) => volume.length)).toEqual(expectedLengths);
  });

  test('keeps every memory, oldest first', () => {
    const memories = buildMemories(230, 'photo');
    expect(splitIntoVolumes(memories.toReversed()).flat()).toEqual(memories);
  });
});

describe('mergeDates', () => {
  const birth = { date: '2012-06-02', title: 'Born' };

  test('sorts milestones and life events by date', () => {
    const adoption = { date: '2012-08-01', title: 'Came home' };
    const death = { date: '2026-01-01', title: 'Passed away' };
    expect(mergeDates([adoption], [birth, death])).toEqual([birth, adoption, death]);
  });

  test('replaces a life event with a milestone on the same date', () => {
    const birthday = { date: birth.date, title: 'Birthday' };
    expect(mergeDates([birthday], [birth])).toEqual([birthday]);
  });

  test('omits a life event with no date', () => {
    expect(mergeDates([], [{ date: null, title: 'Born' }])).toEqual([]);
  });
});

describe('encodeWithinBudget', () => {
  const BUDGET = 125_000;
  const createEncoder = (charactersPerPixel) =>
    vi.fn(async (side) => ({
      uri: 'x'.repeat(side * side * charactersPerPixel),
      width: side,
      height: side,
    }));

  test('encodes a typical photo once', async () => {
    const encodePhoto = createEncoder(0.1);
    await encodeWithinBudget(BUDGET, encodePhoto);
    expect(encodePhoto).toHaveBeenCalledOnce();
  });

  test('downscales a poorly compressible photo to just under the budget', async () => {
    const { uri } = await encodeWithinBudget(BUDGET, createEncoder(1));
    expect(uri.length).toBeLessThanOrEqual(BUDGET);
    expect(uri.length).toBeGreaterThan(BUDGET * 0.8);
  });
});
