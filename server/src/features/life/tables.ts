import { MEMORY_KINDS } from '@sunpatch/rules/life/memory';
import { boolean, date, index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { markColumns, streamColumn } from '../sync/columns';

export const memoryKindEnum = pgEnum('memory_kind', MEMORY_KINDS);

export const memories = pgTable(
  'memories',
  {
    petId: streamColumn(),
    id: uuid().notNull(),
    kind: memoryKindEnum(),
    photoKey: uuid(),
    caption: text(),
    takenOn: date(),
    ...markColumns(),
  },
  (t) => [
    primaryKey({ columns: [t.petId, t.id] }),
    index('memories_rev').on(t.petId, t.rev),
    index('memories_photo').on(t.photoKey),
  ],
);

export const milestones = pgTable(
  'milestones',
  {
    petId: streamColumn(),
    id: uuid().notNull(),
    title: text(),
    date: date(),
    yearlyReminder: boolean(),
    ...markColumns(),
  },
  (t) => [primaryKey({ columns: [t.petId, t.id] }), index('milestones_rev').on(t.petId, t.rev)],
);

export const tributes = pgTable(
  'tributes',
  {
    userId: streamColumn(),
    petId: uuid().notNull(),
    body: text(),
    coverKey: uuid(),
    ...markColumns(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.petId] }), index('tributes_cover').on(t.coverKey)],
);
