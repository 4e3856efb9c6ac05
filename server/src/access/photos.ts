import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, inArray, not, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../db/connect';
import { prepared } from '../db/prepared';
import { posts } from '../features/community/tables';
import { memories, tributes } from '../features/life/tables';
import { reports } from '../features/moderation/tables';
import { pets } from '../features/pets/tables';
import { media } from '../features/photos/tables';
import { streamMembers } from '../features/sync/tables';
import type { MemberRef } from './blocks';
import { photoIsReportedTo } from './moderators';
import { photoIsPosted } from './posts';
import { holdsStream } from './streams';

function any(table: PgTable, ...conditions: SQL[]): SQL {
  return sql`exists (select from ${table} where ${and(...conditions)})`;
}

const PICTURED_RECORDS = [
  { table: memories, key: memories.photoKey, stream: memories.petId },
  { table: pets, key: pets.photoKey, stream: pets.petId },
  { table: tributes, key: tributes.coverKey, stream: tributes.userId },
];

function photoIsAttached(): SQL {
  return or(
    ...PICTURED_RECORDS.map(({ table, key }) => any(table, eq(key, media.key))),
    any(posts, sql`${posts.photoKeys} @> array[${media.key}]`),
  )!;
}

/** Matches a `media` row that a record or a post holds, or that moderators have yet to judge. */
export function photoIsInUse(): SQL {
  const awaitsJudging = sql`${reports.content} -> 'photoKeys' ? ${media.key}::text
    and ${reports.status} = 'open' and ${reports.subjectId} is not null`;
  return or(photoIsAttached(), any(reports, awaitsJudging))!;
}

function isOnSomethingSeenBy(memberId: MemberRef): SQL {
  return or(
    ...PICTURED_RECORDS.map(({ table, key, stream }) =>
      any(table, eq(key, media.key), any(streamMembers, holdsStream(memberId, stream))),
    ),
    photoIsPosted(memberId, media.key),
  )!;
}

/**
 * A member's own upload, unless it stayed with a pet that they have lost. A stray goes to the
 * first record that is sent back with its key.
 */
export function mayAttachPhoto(memberId: string): SQL {
  const isOwn = and(
    eq(media.uploaderId, memberId),
    inArray(media.state, ['uploaded', 'claimed']),
    or(not(photoIsAttached()), isOnSomethingSeenBy(memberId)),
  );
  return or(isOwn, eq(media.state, 'stray'))!;
}

const visiblePhoto = prepared((db) => {
  const memberId = sql.placeholder('memberId');
  const isOwnUpload = and(eq(media.state, 'uploaded'), eq(media.uploaderId, memberId));
  const isSeen = or(
    isOwnUpload,
    isOnSomethingSeenBy(memberId),
    photoIsReportedTo(memberId, media.key),
  );
  return db
    .select({ key: media.key })
    .from(media)
    .where(and(eq(media.key, sql.placeholder('key')), isSeen))
    .prepare('visible_photo');
});

/** A photo is found only by those who may see something that it is attached to. */
export async function requirePhoto(db: Database, memberId: string, key: string): Promise<void> {
  const [photo] = await visiblePhoto(db).execute({ key, memberId });
  if (!photo) throw Refusal.notFound('that photo');
}
