import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { MIGRATIONS_FOLDER } from '../folders';

/** One connection, or one line that says why not. The line holds no password. */
export async function connectOnce(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5_000 });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(
      `can’t use PostgreSQL at ${client.host}:${client.port} (${reason}). Check DATABASE_URL.`,
      { cause },
    );
  });
  return client;
}

/** Serializes schema changes between instances that start concurrently. */
export async function runWithSchemaLock(
  connectionString: string,
  callback: (client: pg.Client) => Promise<void>,
): Promise<void> {
  const client = await connectOnce(connectionString);
  try {
    // Closing the connection releases the lock.
    await client.query(`select pg_advisory_lock(hashtextextended('migrate', 0))`);
    await callback(client);
  } finally {
    await client.end();
  }
}

export function migrateDatabase(connectionString: string): Promise<void> {
  return runWithSchemaLock(connectionString, (client) =>
    migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER }),
  );
}
