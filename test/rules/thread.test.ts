import { placeInRuns } from '@sunpatch/rules/messages/runs';
import { mergeThread } from '@sunpatch/rules/messages/thread';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const message = (seq, senderId = 'sam') => ({ id: `m${seq}`, seq, senderId, readAt: null });

describe('mergeThread', () => {
  test('shows each message once and in order, however it was heard', () => {
    const all = Array.from({ length: 12 }, (_, index) => message(index + 1));
    const twiceShuffled = fc.shuffledSubarray([...all, ...all], { minLength: 24 });
    fc.assert(
      fc.property(fc.nat(12), twiceShuffled, (fetched, arrivals) => {
        const heard = arrivals.map((each) => ({ message: each }));
        const thread = mergeThread(all.slice(0, fetched).reverse(), heard);
        expect(thread).toEqual({ messages: all, hasGap: false });
      }),
      { seed: 6 },
    );
  });

  test('notices a gap before a heard message, and not one that hiding left in the history', () => {
    expect(mergeThread([message(1)], [{ message: message(3) }]).hasGap).toBe(true);
    expect(mergeThread([message(3), message(1)], [{ message: message(4) }]).hasGap).toBe(false);
  });

  test('applies a read mark to the other member’s messages up to it, even if it came first', () => {
    const mark = { readerId: 'marta', upToSeq: 2, readAt: 'then' };
    const heard = [{ mark }, { message: message(2) }, { message: message(3) }];

    const { messages } = mergeThread([message(1, 'marta')], heard);

    expect(messages.map(({ readAt }) => readAt)).toEqual([null, 'then', null]);
  });
});

test('a run ends at a reply, a pause, a change of delivery and the device’s midnight', () => {
  const at = (time, delivery) => ({ delivery, createdAt: new Date(time).toISOString() });

  const placed = placeInRuns([
    at('2027-01-15T23:40', 'received'),
    at('2027-01-15T23:41', 'read'),
    at('2027-01-15T23:42', 'read'),
    at('2027-01-15T23:58', 'read'),
    at('2027-01-15T23:59', 'sent'),
    at('2027-01-16T00:01', 'sent'),
  ]);

  expect(placed.map(({ endsRun }) => endsRun)).toEqual([true, false, true, true, true, true]);
  expect(placed.map(({ opensDay }) => opensDay).join()).toBe('2027-01-15,,,,,2027-01-16');
});
