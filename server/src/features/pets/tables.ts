import { CONDITIONS } from '@sunpatch/rules/conditions';
import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { markColumns, streamColumn } from '../sync/columns';

export const pets = pgTable(
  'pets',
  {
    petId: streamColumn(),
    ownerId: uuid().notNull(),
    name: text().notNull(),
    species: text().notNull(),
    breed: text(),
    birthDate: date(),
    conditions: text({ enum: CONDITIONS }).array().notNull(),
    photoKey: uuid(),
    vetName: text(),
    vetPhone: text(),
    outOfHoursPhone: text(),
    timeZone: text(),
    ...markColumns(),
  },
  (t) => [
    primaryKey({ columns: [t.petId] }),
    index('pets_photo').on(t.photoKey),
    index('pets_owner').on(t.ownerId),
  ],
);

/** A pet is remembered while its row here has a day. */
export const passings = pgTable(
  'passings',
  { petId: streamColumn(), passedOn: date(), ...markColumns() },
  (t) => [primaryKey({ columns: [t.petId] })],
);
