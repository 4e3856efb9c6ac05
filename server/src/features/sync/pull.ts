import { KIND_NAMES } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import type { Change, PullPage, PullRequest } from '@sunpatch/rules/sync/pull';
import type { SyncedRecord } from '@sunpatch/rules/sync/records';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { profiles } from '../accounts/tables';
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
      // Null except in the row of the member's own stream, which has the member's id.
      profile: profiles,
    })
    .from(streamMembers)
    .innerJoin(streams, eq(streams.id, streamMembers.streamId))
    .leftJoin(profiles, eq(profiles.id, streams.id))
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
  memberId: string,
  request: PullRequest,
): Promise<PullPage | null> {
  const memberStreams = await streamsOfMember(db).execute({ memberId });
  const ownStream = memberStreams.find(({ id }) => id === memberId);
  if (!ownStream?.profile) return null;
  const { epoch, profile } = ownStream;
  const sameEpoch = (request.epoch ?? epoch) === epoch;
  const clientRevs = new Map(request.streams?.map(({ id, rev }) => [id, sameEpoch ? rev : 0]));

  const spans: Span[] = [];
  let remainingRevisions = REVISIONS_PER_PAGE;
  let more = false;
  for (const stream of memberStreams.filter(({ endedAt }) => !endedAt)) {
    const after = clientRevs.get(stream.id) ?? 0;
    const rev = Math.min(stream.rev, after + remainingRevisions);
    more ||= rev < stream.rev;
    if (rev <= after) continue;
    spans.push({ id: stream.id, after, rev });
    remainingRevisions -= rev - after;
  }

  return {
    epoch,
    profile,
    streams: spans.map(({ id, rev }) => ({ id, rev })),
    ended: memberStreams
      .filter(({ id, endedAt }) => endedAt && clientRevs.has(id))
      .map(({ id }) => id),
    changes: await readChanges(db, spans),
    more,
    serverTime: new Date().toISOString(),
  };
}
