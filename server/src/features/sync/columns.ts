import type { OtherVersion } from '@sunpatch/rules/sync/records';
import type { NotNull } from 'drizzle-orm';
import { integer, jsonb, uuid } from 'drizzle-orm/pg-core';
import type { PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { streams } from './tables';

/** Name it `petId` in a pet's stream and `userId` in a member's, and index it with `rev`. */
export function streamColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => streams.id, { onDelete: 'cascade' });
}

const buildMarks = () => ({
  rev: integer().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  deletedAt: instant(),
  authorId: uuid(),
  writerId: uuid(),
  otherVersions: jsonb().$type<OtherVersion[]>().notNull().default([]),
});

/** The columns of every synced table. Its content columns are nullable, since a delete clears them. */
export function markColumns(): ReturnType<typeof buildMarks> {
  return buildMarks();
}
