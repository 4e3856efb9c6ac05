import { PIN_TARGETS } from '@sunpatch/rules/plan/kinds';
import { boolean, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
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
