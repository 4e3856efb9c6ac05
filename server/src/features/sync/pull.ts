import type { Profile } from '@sunpatch/rules/accounts/profile';
import { KIND_NAMES } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import type { Change, PullPage, PullRequest } from '@sunpatch/rules/sync/pull';
import type { SyncedRecord } from '@sunpatch/rules/sync/records';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { recordJson } from './recordJson';
import { columnsOf, storageOf, streamFieldOf } from './registry';
import { streamMembers, streams, syncEpoch } from './tables';

type Span = { id: string; after: number; rev: number };

const REVISIONS_PER_PAGE = 1_000;

const streamsOfMember = prepared((db) =>
  db
    .select({
      epoch: syncEpoch.id,
      id: streams.id,
      rev: streams.rev,
      endedAt: streamMembers.endedAt,
    })
    .from(streamMembers)
    .innerJoin(streams, eq(streams.id, streamMembers.streamId))
    .crossJoin(syncEpoch)
    .where(eq(streamMembers.memberId, sql.placeholder('memberId')))
    .prepare('streams_of_member'),
);

// One statement, so that a page comes from one snapshot.
const changesInSpans = prepared((db) => {
  const ofEachKind = KIND_NAMES.map((kind) => {
    const { table } = storageOf(kind);
    const { rev, [streamFieldOf(kind)]: stream } = columnsOf(kind);
    return sql`select ${sql.raw(`'${kind}'`)} as kind, ${recordJson(table)} as record from ${table}
      where ${stream} = span.id and ${rev} > span.after and ${rev} <= span.rev`;
  });
  return db
    .select({ kind: sql<KindName>`changed.kind`, record: sql<SyncedRecord>`changed.record` })
    .from(
      sql`json_to_recordset(${sql.placeholder('spans')}) as span(id uuid, after int, rev int),
        lateral (${sql.join(ofEachKind, sql` union all `)}) as changed`,
    )
    .prepare('changes_in_spans');
});

async function readChanges(db: Database, spans: Span[]): Promise<Change[]> {
  return spans.length === 0 ? [] : changesInSpans(db).execute({ spans: JSON.stringify(spans) });
}

export async function pullPage(
  db: Database,
  profile: Profile,
  request: PullRequest,
): Promise<PullPage | null> {
  const known = await streamsOfMember(db).execute({ memberId: profile.id });
  const epoch = known[0]?.epoch;
  if (!epoch) return null;
  const sameEpoch = (request.epoch ?? epoch) === epoch;
  const held = new Map(request.streams?.map(({ id, rev }) => [id, sameEpoch ? rev : 0]));

  const spans: Span[] = [];
  let room = REVISIONS_PER_PAGE;
  let more = false;
  for (const stream of known.filter(({ endedAt }) => !endedAt)) {
    const after = held.get(stream.id) ?? 0;
    const rev = Math.min(stream.rev, after + room);
    more ||= rev < stream.rev;
    if (rev <= after) continue;
    spans.push({ id: stream.id, after, rev });
    room -= rev - after;
  }

  return {
    epoch,
    profile,
    streams: spans.map(({ id, rev }) => ({ id, rev })),
    ended: known.filter(({ id, endedAt }) => endedAt && held.has(id)).map(({ id }) => id),
    changes: await readChanges(db, spans),
    more,
    serverTime: new Date().toISOString(),
  };
}
