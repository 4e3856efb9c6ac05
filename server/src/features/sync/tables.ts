import { index, integer, pgEnum, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles } from '../accounts/tables';

/** One row, which a migration makes. */
export const syncEpoch = pgTable('sync_epoch', {
  id: uuid().primaryKey().defaultRandom(),
  restoredAt: instant(),
});

/** A stream has the id of its pet or its member. An ended one stays, so that it can't be reopened. */
export const streams = pgTable('streams', {
  id: uuid().primaryKey(),
  rev: integer().notNull().default(0),
  endedAt: instant(),
});

export const streamRoleEnum = pgEnum('stream_role', ['owner', 'carer']);

/** An ended row stays, so that the member's devices can be told to drop the stream. */
export const streamMembers = pgTable(
  'stream_members',
  {
    memberId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    streamId: uuid()
      .notNull()
      .references(() => streams.id, { onDelete: 'cascade' }),
    role: streamRoleEnum().notNull(),
    endedAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.memberId, t.streamId] }),
    index('stream_members_stream').on(t.streamId),
  ],
);
