import { CHECKLIST_SECTIONS } from '@sunpatch/rules/plan/checklist';
import { PLATFORMS } from '@sunpatch/rules/plan/devices';
import { PIN_TARGETS } from '@sunpatch/rules/plan/kinds';
import { RESOURCE_CATEGORIES } from '@sunpatch/rules/plan/resources';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { profiles, sessions } from '../accounts/tables';
import { markColumns, streamColumn } from '../sync/columns';

export const tasks = pgTable(
  'tasks',
  {
    id: uuid().notNull(),
    userId: streamColumn(),
    petId: uuid(),
    title: text(),
    dueAt: instant(),
    remind: boolean(),
    done: boolean(),
    ...markColumns(),
  },
  (t) => [primaryKey({ columns: [t.id] }), index('tasks_rev').on(t.userId, t.rev)],
);

export const checklistProgress = pgTable(
  'checklist_progress',
  {
    userId: streamColumn(),
    petId: uuid().notNull(),
    itemId: text().notNull(),
    done: boolean(),
    note: text(),
    ...markColumns(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.petId, t.itemId] }),
    index('checklist_progress_rev').on(t.userId, t.rev),
  ],
);

export const pinTargetEnum = pgEnum('pin_target', PIN_TARGETS);

export const pins = pgTable(
  'pins',
  {
    userId: streamColumn(),
    targetType: pinTargetEnum().notNull(),
    targetId: text().notNull(),
    ...markColumns(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.targetType, t.targetId] }),
    index('pins_rev').on(t.userId, t.rev),
  ],
);

export const checklistItems = pgTable('checklist_items', {
  id: text().primaryKey(),
  section: text({ enum: CHECKLIST_SECTIONS }).notNull(),
  text: text().notNull(),
  why: text().notNull(),
  articleId: uuid(),
  order: integer().notNull(),
});

export const resourceCategoryEnum = pgEnum('resource_category', RESOURCE_CATEGORIES);

export const resources = pgTable('resources', {
  id: uuid().primaryKey(),
  category: resourceCategoryEnum().notNull(),
  title: text().notNull(),
  summary: text().notNull(),
  body: text().notNull(),
  relatedId: uuid(),
  order: integer().notNull(),
});

/** A token goes with its session, so a device that signs out can't be sent anything. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    platform: text({ enum: PLATFORMS }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    sessionHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
  },
  (t) => [
    index('device_tokens_member').on(t.userId),
    index('device_tokens_session').on(t.sessionHash),
  ],
);
