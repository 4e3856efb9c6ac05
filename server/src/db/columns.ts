import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** ISO 8601 text in UTC. Milliseconds are all it stores, so that a cursor made from one is exact. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const NOW = sql`now()`;
