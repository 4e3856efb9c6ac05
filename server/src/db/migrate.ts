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

export async function migrateDatabase(connectionString: string): Promise<void> {
  const client = await connectOnce(connectionString);
  try {
    // Instances that start together take turns. The lock ends with the connection.
    await client.query(`select pg_advisory_lock(hashtextextended('migrate', 0))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}
