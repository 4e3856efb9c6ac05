import { CIRCLE_ROLES } from '@sunpatch/rules/circle/kind';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { profiles } from '../accounts/tables';
import { markColumns, streamColumn } from '../sync/columns';

/** What devices are told of a circle. Who is let in is decided by `streamMembers` alone. */
export const circleMembers = pgTable(
  'circle_members',
  {
    petId: streamColumn(),
    memberId: uuid().notNull(),
    name: text(),
    role: text({ enum: CIRCLE_ROLES }),
    ...markColumns(),
  },
  (t) => [
    primaryKey({ columns: [t.petId, t.memberId] }),
    index('circle_members_member').on(t.memberId),
  ],
);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    petId: streamColumn(),
    codeHash: text().notNull().unique(),
    createdAt: instant().notNull().default(NOW),
    expiresAt: instant().notNull(),
    acceptedBy: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
  },
  (t) => [index('invites_pet').on(t.petId)],
);

/** Kept outside every stream, so that a sync with no news changes none and wakes nobody. */
export const checkIns = pgTable('check_ins', {
  memberId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  syncedAt: instant().notNull().default(NOW),
});
