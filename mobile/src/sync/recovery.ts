// After the server is restored from a backup, this device may hold the only copy of later records.
// Every local row is marked unconfirmed, with revision 0, and the pull from the start replaces
// those the server has. Each step can be repeated if the app is closed halfway.

import { contentOf, keyOf, pathOf, rulesOf } from '@sunpatch/rules/sync/kinds';
import type { Change } from '@sunpatch/rules/sync/pull';

import { selectEntry, selectRecord } from './selectors';
import { addressOf, shelfOf } from './shelves';
import type { OutboxEntry } from './types';
import type { Workings } from './workings';

function maySendBack({ store, memberId }: Workings, { kind, record }: Change): boolean {
  const state = store.getState();
  if (rulesOf(kind).serverWritten || selectEntry(state, kind, pathOf(kind, record))) return false;
  if (rulesOf(kind).stream === 'member') return true;
  const ownsPet = selectRecord(state, 'pet', keyOf('pet', record))?.ownerId === memberId;
  return ownsPet || (kind !== 'pet' && record.authorId === memberId);
}

function sendBack(workings: Workings, lost: (Change & { baseRev: number })[]): Promise<void> {
  return workings.outbox.put(() =>
    lost
      .filter((change) => maySendBack(workings, change))
      .map(({ kind, record, baseRev }): OutboxEntry => ({
        kind,
        baseRev,
        path: pathOf(kind, record),
        key: keyOf(kind, record),
        content: record.deletedAt ? null : contentOf(kind, record),
        createdAt: record.createdAt,
        updatedAt: record.updatedAt,
        madeAt: Date.now(),
        authorId: record.authorId === workings.memberId ? undefined : record.authorId,
      })),
  );
}

export async function beginRecovery({ copy, cursor }: Workings, epoch: string): Promise<void> {
  for (const name of copy.shelfNames()) {
    await copy.rewrite([name], (shelf) =>
      Object.fromEntries(
        Object.entries(shelf).map(([path, record]) => [path, { ...record, rev: 0 }]),
      ),
    );
  }
  await cursor.move({ epoch, revisions: {}, recovering: true });
}

/** Queues the local rows that are newer than the server's, before those replace them. */
export async function sendBackNewer(workings: Workings, changes: Change[]): Promise<void> {
  const shelfFor = ({ kind, record }: Change): string => shelfOf(kind, record, workings.memberId);
  const shelves = await workings.copy.peek([...new Set(changes.map(shelfFor))]);
  const newer = changes.flatMap((change) => {
    const { kind, record } = change;
    const local = shelves[shelfFor(change)]?.[pathOf(kind, record)];
    return local?.rev === 0 && local.updatedAt > record.updatedAt
      ? [{ kind, record: local, baseRev: record.rev }]
      : [];
  });
  await sendBack(workings, newer);
}

/** Queues the rows that the server turned out not to have at all. */
export async function finishRecovery(workings: Workings): Promise<void> {
  const { copy, cursor, outbox } = workings;
  for (const name of copy.shelfNames()) {
    const missing = Object.values((await copy.peek([name]))[name]!).filter(({ rev }) => rev === 0);
    await sendBack(
      workings,
      missing.map((record) => ({ kind: addressOf(name).kind, record, baseRev: 0 })),
    );
  }
  // A write may have been refused only because the restored server lacked its pet.
  await outbox.amend(
    outbox.entries().filter(({ refusal }) => refusal),
    { refusal: undefined },
  );
  await cursor.move({ recovering: false });
}
