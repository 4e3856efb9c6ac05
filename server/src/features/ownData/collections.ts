import { KIND_NAMES, rulesOf } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import type { Fields } from '@sunpatch/rules/sync/records';
import { and, eq, getTableColumns, getTableName, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { downloadableRecords } from '../../access/ownData';
import type { HeldPets } from '../../access/ownData';
import type { Queries } from '../../db/connect';
import { profiles } from '../accounts/tables';
import { comments, posts, reactions } from '../community/tables';
import { messages } from '../messages/tables';
import { blocks, reports } from '../moderation/tables';
import { columnsOf, storageOf } from '../sync/registry';

/** The rows of one table that go into a member's download. */
export type Collection = { name: string; table: PgTable; where: SQL; fields: string[] };

const ROWS_PER_PAGE = 1_000;
const SYNC_WORKINGS = ['userId', 'rev', 'writerId', 'deletedAt'];

function collect(table: PgTable, where: SQL, leftOut: string[] = []): Collection {
  const fields = Object.keys(getTableColumns(table)).filter((name) => !leftOut.includes(name));
  return { name: getTableName(table), table, where, fields };
}

export function collectionsOf(memberId: string, held: HeldPets): Collection[] {
  const ofKind = (kind: KindName): Collection => {
    const columns = columnsOf(kind);
    const theirs = downloadableRecords(memberId, held, rulesOf(kind).stream, columns);
    return collect(storageOf(kind).table, and(theirs, isNull(columns.deletedAt!))!, SYNC_WORKINGS);
  };
  return [
    { ...collect(profiles, eq(profiles.id, memberId), ['rev']), name: 'profile' },
    ...KIND_NAMES.map(ofKind),
    collect(posts, eq(posts.authorId, memberId), ['words']),
    collect(comments, eq(comments.authorId, memberId)),
    collect(reactions, eq(reactions.userId, memberId)),
    // When a note was mailed would tell of the other member's settings.
    collect(messages, eq(messages.senderId, memberId), ['mailedAt']),
    collect(blocks, eq(blocks.blockerId, memberId)),
    collect(reports, eq(reports.reporterId, memberId), ['content', 'subjectId', 'closedBy']),
  ];
}

// An order that reads well and names each row once, so that a page can begin where the last ended.
function orderOf(table: PgTable): string[] {
  const { columns, primaryKeys } = getTableConfig(table);
  const key = primaryKeys[0]?.columns ?? columns.filter(({ primary }) => primary);
  const leading = ['conversationId', 'seq', 'petId', 'day', 'createdAt'].filter((name) =>
    columns.some((column) => column.name === name && column.notNull),
  );
  return [...new Set([...leading, ...key.map(({ name }) => name)])];
}

/** Each page is its own query, so a slow download holds no connection. */
export async function* pagesOf(
  db: Queries,
  { table, where, fields }: Collection,
): AsyncGenerator<Fields[]> {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const pick = (names: string[]) => Object.fromEntries(names.map((name) => [name, columns[name]!]));
  const order = pick(orderOf(table));
  let after: SQL | undefined;

  for (;;) {
    const page = await db
      .select({ row: pick(fields), place: order })
      .from(table)
      .where(and(where, after))
      .orderBy(...Object.values(order))
      .limit(ROWS_PER_PAGE);
    if (page.length > 0) yield page.map(({ row }) => row);
    if (page.length < ROWS_PER_PAGE) return;
    after = sql`${Object.values(order)} > ${Object.values(page.at(-1)!.place)}`;
  }
}
