import { Refusal } from '@sunpatch/rules/refusals';
import { pathOf, rulesOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import type { SyncedRecord, WriteMarks } from '@sunpatch/rules/sync/records';
import pLimit from 'p-limit';

import { refusalOf } from '@/utils/refusalOf';

import { selectConfirmed, selectEntry } from './selectors';
import type { OutboxEntry } from './types';
import type { Workings } from './workings';

const AT_ONCE = 4;

// A pet goes before its records, and an undone passing before the entries that it reopens.
const WAVES: ((kind: KindName) => boolean)[] = [
  (kind) => kind === 'pet',
  (kind) => kind === 'passing',
  (kind) => kind !== 'pet' && kind !== 'passing',
];

function waitsForPet({ store }: Workings, { kind, key, content }: OutboxEntry): boolean {
  const pet = { petId: key.petId ?? content?.petId };
  if (kind === 'pet' || !pet.petId) return false;
  const state = store.getState();
  return (
    selectEntry(state, 'pet', pathOf('pet', pet)) !== undefined &&
    !selectConfirmed(state, 'pet', pet)?.rev
  );
}

async function send({ client, cursor }: Workings, entry: OutboxEntry): Promise<SyncedRecord> {
  const { path, content, updatedAt, baseRev, dismissVersions, authorId } = entry;
  // A write that claims to have seen nothing has the server keep what it replaces.
  const origin = entry.keepsReplaced ? { baseRev: 0 } : { baseRev, writerId: cursor.at.writerId };
  const marks: WriteMarks = { updatedAt, dismissVersions, authorId, ...origin };
  const { data } = await (content
    ? client.put<SyncedRecord>(path, { ...content, ...marks })
    : client.delete<SyncedRecord>(path, { params: { updatedAt } }));

  const { replyField } = rulesOf(entry.kind);
  const winner = (replyField ? data[replyField] : data) as SyncedRecord | undefined;
  if (!winner?.rev) throw new Error('The reply to a write held no record');
  return winner;
}

async function pushEntry(workings: Workings, entry: OutboxEntry, mayRestamp = true): Promise<void> {
  const { store, cursor, copy, outbox } = workings;
  try {
    await copy.merge([{ kind: entry.kind, record: await send(workings, entry) }]);
    await outbox.drop([entry]);
  } catch (error) {
    if (!(error instanceof Refusal) || error.isTemporary || error.code === 'signed_out')
      throw error;
    const { serverTime } = error.details;
    if (!serverTime || !mayRestamp) return outbox.amend([entry], { refusal: error.toJSON() });

    cursor.noteServerTime(serverTime);
    const base = selectConfirmed(store.getState(), entry.kind, entry.key);
    const previous = base?.rev === entry.baseRev ? base.updatedAt : undefined;
    await outbox.amend([entry], { updatedAt: cursor.stamp(entry.madeAt, previous) });
    const restamped = selectEntry(store.getState(), entry.kind, entry.path);
    if (restamped) await pushEntry(workings, restamped, false);
  }
}

/** Sends what can be sent. Throws if anything is left that is worth trying again. */
export async function pushOutbox(workings: Workings): Promise<void> {
  const { outbox } = workings;
  const limit = pLimit(AT_ONCE);
  const failures: Refusal[] = [];
  // A fault on one entry may be that entry's alone. Anything else would meet them all.
  const halting = (): Refusal | undefined => failures.find(({ code }) => code !== 'server_fault');

  async function attempt(entry: OutboxEntry): Promise<void> {
    if (halting() || !outbox.holds(entry)) return;
    await pushEntry(workings, entry).catch((error: unknown) => failures.push(refusalOf(error)));
  }

  for (const isInWave of WAVES) {
    const due = outbox
      .entries()
      .filter((entry) => isInWave(entry.kind) && !entry.refusal && !waitsForPet(workings, entry));
    await Promise.all(due.map((entry) => limit(attempt, entry)));
  }
  if (failures.length > 0) throw halting() ?? failures[0];
}
