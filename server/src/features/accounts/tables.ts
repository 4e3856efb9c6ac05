import { STAGES } from '@sunpatch/rules/accounts/profile';
import { CONDITIONS } from '@sunpatch/rules/conditions';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { buildConditionMask } from '../discover/conditionMask';

export const stageEnum = pgEnum('stage', STAGES);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text(),
    bio: text(),
    stage: stageEnum().notNull().default('senior_care'),
    conditions: text({ enum: CONDITIONS }).array().notNull().default([]),
    discoverable: boolean().notNull().default(false),
    isExpert: boolean().notNull().default(false),
    isModerator: boolean().notNull().default(false),
    suspended: boolean().notNull().default(false),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull().default(NOW),
    rev: integer()
      .notNull()
      .default(1)
      .$onUpdate(() => sql`"profiles"."rev" + 1`),
  },
  (t) => [
    index('profiles_discover')
      .on(t.stage, buildConditionMask(t.conditions), t.id)
      .where(sql`${t.discoverable}`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull().default(NOW),
  },
  (t) => [index('sessions_member').on(t.memberId)],
);

/** The newest code of each address. Both are keyed hashes. */
export const emailedCodes = pgTable('emailed_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/**
 * The hashes of a deleted account's id and tokens, which name nobody. They keep the id from being
 * taken back after a restore, and tell the member's other phones to erase their copies.
 */
export const deletedMarks = pgTable('deleted_marks', { hash: text().primaryKey() });
