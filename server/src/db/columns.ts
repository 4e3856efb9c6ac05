import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** ISO 8601 text in UTC. Milliseconds are all it stores, so that a cursor made from one is exact. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const NOW = sql`now()`;

/** Formats `timestamp` in SQL, as the same text that an `instant` column is read as. */
export function formatInstant(timestamp: SQLWrapper): SQL {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
