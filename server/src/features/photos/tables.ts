import { index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { profiles } from '../accounts/tables';

/**
 * A row is made before its files and removed after them, so a crash never leaves a file that no
 * row names. A stray is a file that a restored database didn't know.
 */
export const mediaStateEnum = pgEnum('media_state', [
  'arriving',
  'uploaded',
  'claimed',
  'stray',
  'leaving',
]);

export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey(),
    uploaderId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    state: mediaStateEnum().notNull(),
    /** Of the photo and its thumbnail together. */
    bytes: integer().notNull(),
    /** After this, the photo stays only while something holds its key. */
    keptUntil: instant().notNull(),
    createdAt: instant().notNull().default(NOW),
  },
  (t) => [index('media_uploader').on(t.uploaderId)],
);
