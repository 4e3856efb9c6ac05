import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgDatabase, NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings';
import { isDatabaseOutage, isDeadlock } from './outage';

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const NAMING = { casing: 'snake_case' } as const;

function openPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 5_000, keepAlive: true, ...config });
  const note = (fault: Error): void => log.warn({ fault }, 'database connection lost');
  // The pool hears only idle clients. One that drops while in use would end the process.
  return pool.on('error', note).on('connect', (client) => client.on('error', note));
}

// Drizzle's own never gives back a connection on which `begin` failed, so outages would drain the
// pool, and it gives back one whose rollback timed out, with the transaction still open.
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  const sessions = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (work, config) => {
    const client = await pool.connect().catch((cause: Error) => {
      throw new DrizzleQueryError('begin', [], cause);
    });
    if (!sessions.has(client)) sessions.set(client, drizzle(client, NAMING));
    let isBroken = false;
    try {
      return await sessions.get(client)!.transaction(work, config);
    } catch (error) {
      isBroken = isDatabaseOutage(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

/**
 * Reruns a transaction once if PostgreSQL aborts it as a deadlock victim, so a callback must have
 * no effect outside the database. An account deletion cascades to other members' rows, whose lock
 * order no caller controls.
 */
function addDeadlockRetry(
  runTransaction: Database['transaction'],
  log: Logger,
): Database['transaction'] {
  return (callback, config) =>
    runTransaction(callback, config).catch((error: unknown) => {
      if (!isDeadlock(error)) throw error;
      log.warn({ fault: error }, 'retrying after deadlock');
      return runTransaction(callback, config);
    });
}

export function connectDatabase(settings: Settings, log: Logger): Database {
  const pool = openPool(
    {
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_POOL_SIZE,
      // Closing an idle connection would discard its prepared statements.
      idleTimeoutMillis: 0,
      keepAliveInitialDelayMillis: 10_000,
      statement_timeout: settings.QUERY_TIMEOUT_MS,
      // Client-side timeout, for an unresponsive server that can't apply `statement_timeout`.
      query_timeout: settings.QUERY_TIMEOUT_MS + 1_000,
      idle_in_transaction_session_timeout: 60_000,
    },
    log,
  );
  const transaction = addDeadlockRetry(transactionsOn(pool), log);
  return Object.assign(drizzle(pool, NAMING), { transaction });
}
