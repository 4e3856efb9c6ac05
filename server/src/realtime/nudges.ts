import { and, isNull, sql } from 'drizzle-orm';
import pLimit from 'p-limit';

import { prepared } from '../db/prepared';
import { streamMembers } from '../features/sync/tables';
import type { ServerParts } from '../parts';
import { tell } from './sockets';
import type { SocketServer } from './sockets';

const GATHER_MS = 100;

const holdersOfStreams = prepared((db) =>
  db
    .selectDistinct({ id: streamMembers.memberId })
    .from(streamMembers)
    .where(
      and(
        sql`${streamMembers.streamId} = any(${sql.placeholder('streamIds')})`,
        isNull(streamMembers.endedAt),
      ),
    )
    .prepare('holders_of_streams'),
);

/**
 * Tells members' devices to sync. However many writes there were, a tenth of a second of them
 * costs one query and one event. Returns the function that stops it.
 */
export function startNudges(
  io: SocketServer,
  { db, events, log }: ServerParts,
): () => Promise<void> {
  const streams = new Set<string>();
  const members = new Set<string>();
  const inTurn = pLimit(1);
  let timer: NodeJS.Timeout | undefined;

  async function send(): Promise<void> {
    const [streamIds, memberIds] = [[...streams], [...members]];
    streams.clear();
    members.clear();
    clearTimeout(timer);
    timer = undefined;
    const holders = streamIds.length > 0 ? await holdersOfStreams(db).execute({ streamIds }) : [];
    await tell(io, [...memberIds, ...holders.map(({ id }) => id)], 'sync:nudge');
  }

  const flush = (): Promise<void> =>
    inTurn(send).catch((fault) => log.warn({ fault }, 'nudge not sent'));
  const gatherInto = (gathered: Set<string>) => (id: string) => {
    gathered.add(id);
    timer ??= setTimeout(flush, GATHER_MS);
  };
  const [onStream, onMember] = [gatherInto(streams), gatherInto(members)];

  events.on('streamChanged', onStream).on('memberChanged', onMember);
  return () => {
    events.off('streamChanged', onStream).off('memberChanged', onMember);
    return flush();
  };
}
