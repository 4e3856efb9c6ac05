import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgDatabase, NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

export function openPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 5_000, ...config });
  const note = (fault: Error): void => log.warn({ fault }, 'database connection lost');
  // The pool hears only idle clients. One that drops while in use would end the process.
  return pool.on('error', note).on('connect', (client) => client.on('error', note));
}

export function connectDatabase(settings: Settings, log: Logger): Database {
  const pool = openPool(
    { connectionString: settings.DATABASE_URL, max: settings.DATABASE_POOL_SIZE },
    log,
  );
  return drizzle(pool, { casing: 'snake_case' });
}
