import type { SyncedRecord } from '@sunpatch/rules/sync/records';
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { formatInstant } from '../../db/columns';

function serializeColumn(column: PgColumn): SQL | PgColumn {
  return column.getSQLType().startsWith('timestamp') ? formatInstant(column) : column;
}

/**
 * A synced row as the API sends it, or null where an outer join found none. Built in SQL, so
 * that one statement can return rows of every kind.
 */
export function recordJson<Shape = SyncedRecord>(table: PgTable): SQL<Shape> {
  const columns = getTableColumns(table);
  const pairs = Object.entries(columns).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${serializeColumn(column)}`,
  );
  return sql<Shape>`case when ${columns.rev} is not null then json_build_object(${sql.join(pairs, sql`, `)}) end`;
}
