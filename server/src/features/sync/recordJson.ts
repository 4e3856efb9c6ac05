import type { SyncedRecord } from '@sunpatch/rules/sync/records';
import { getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

function wireValue(column: PgColumn): SQL | PgColumn {
  if (!column.getSQLType().startsWith('timestamp')) return column;
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * A synced row as the API sends it, or null where an outer join found none. Built in SQL, so
 * that one statement can return rows of every kind.
 */
export function recordJson<Shape = SyncedRecord>(table: PgTable): SQL<Shape> {
  const columns = getTableColumns(table);
  const pairs = Object.entries(columns).map(
    ([name, column]) => sql`${sql.raw(`'${name}'`)}, ${wireValue(column)}`,
  );
  return sql<Shape>`case when ${columns.rev} is not null then json_build_object(${sql.join(pairs, sql`, `)}) end`;
}
