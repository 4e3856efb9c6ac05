import { KINDS } from '@sunpatch/rules/sync/kinds';
import type { PullPage, PullRequest } from '@sunpatch/rules/sync/pull';

import { sessionSlice } from '@/services/session/sessionSlice';

import { beginRecovery, finishRecovery, sendBackNewer } from './recovery';
import { addressOf } from './shelves';
import { syncActions } from './slice';
import type { Workings } from './workings';

function requestFor({ cursor, copy }: Workings): PullRequest {
  const { epoch, revisions } = cursor.at;
  // A stream known only from the reply to a write is named too, so that its ending is heard.
  const held = new Set([
    ...Object.keys(revisions),
    ...copy.shelfNames().map((name) => addressOf(name).streamId),
  ]);
  return { epoch, streams: [...held].map((id) => ({ id, rev: revisions[id] ?? 0 })) };
}

export async function dropStreams({ cursor, copy }: Workings, streamIds: string[]): Promise<void> {
  const kept = Object.entries(cursor.at.revisions).filter(([id]) => !streamIds.includes(id));
  // The cursor goes first: it must never claim rows that are gone.
  await cursor.move({ revisions: Object.fromEntries(kept) });
  await copy.dropStreams(streamIds);
}

async function applyPage(workings: Workings, page: PullPage): Promise<void> {
  const { store, cursor, copy } = workings;
  const changes = page.changes.filter(({ kind }) => kind in KINDS);
  cursor.noteServerTime(page.serverTime);
  store.dispatch(sessionSlice.actions.profileReceived(page.profile));

  if (page.ended.length > 0) await dropStreams(workings, page.ended);
  if (cursor.at.epoch && cursor.at.epoch !== page.epoch) await beginRecovery(workings, page.epoch);
  if (cursor.at.recovering) await sendBackNewer(workings, changes);

  await copy.merge(changes);
  const reached = Object.fromEntries(page.streams.map(({ id, rev }) => [id, rev]));
  await cursor.move({
    epoch: page.epoch,
    revisions: { ...cursor.at.revisions, ...reached },
    lastSyncedAt: page.more ? cursor.at.lastSyncedAt : page.serverTime,
  });
}

/** Fetches everything that changed since the revisions held. */
export async function pullChanges(workings: Workings): Promise<void> {
  const { client, cursor, store } = workings;
  for (let more = true; more;) {
    const { data: page } = await client.post<PullPage>('/sync', requestFor(workings));
    await applyPage(workings, page);
    more = page.more;
  }
  if (cursor.at.recovering) await finishRecovery(workings);
  store.dispatch(syncActions.caughtUp(cursor.at.lastSyncedAt));
}
