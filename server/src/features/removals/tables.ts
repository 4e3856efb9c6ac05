import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** The removals that this database has seen. After a restore, any other came since the backup. */
export const appliedRemovals = pgTable('applied_removals', { id: uuid().primaryKey() });
