import { ENJOYMENTS, WATCHED_DAYS } from '@sunpatch/rules/decisions/kinds';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { markColumns, streamColumn } from '../sync/columns';

export const enjoymentEnum = pgEnum('enjoyment', ENJOYMENTS);
export const watchedDaysEnum = pgEnum('watched_days', WATCHED_DAYS);

const aboutPet = () => ({ userId: streamColumn(), petId: uuid().notNull() });

export const favourites = pgTable(
  'favourites',
  { ...aboutPet(), id: uuid().notNull(), text: text(), ...markColumns() },
  (t) => [
    primaryKey({ columns: [t.userId, t.petId, t.id] }),
    index('favourites_rev').on(t.userId, t.rev),
  ],
);

export const favouriteMarks = pgTable(
  'favourite_marks',
  {
    ...aboutPet(),
    favouriteId: uuid().notNull(),
    day: date().notNull(),
    enjoyment: enjoymentEnum(),
    ...markColumns(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.petId, t.favouriteId, t.day] }),
    index('favourite_marks_rev').on(t.userId, t.rev),
  ],
);

export const signs = pgTable(
  'signs',
  {
    ...aboutPet(),
    id: uuid().notNull(),
    text: text(),
    watches: watchedDaysEnum(),
    days: integer(),
    within: integer(),
    ...markColumns(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.petId, t.id] }),
    index('signs_rev').on(t.userId, t.rev),
  ],
);

export const signNotices = pgTable(
  'sign_notices',
  { ...aboutPet(), signId: uuid().notNull(), seenOn: date(), threshold: text(), ...markColumns() },
  (t) => [
    primaryKey({ columns: [t.userId, t.petId, t.signId] }),
    index('sign_notices_rev').on(t.userId, t.rev),
  ],
);

export const vetQuestions = pgTable(
  'vet_questions',
  { ...aboutPet(), id: uuid().notNull(), text: text(), asked: boolean(), ...markColumns() },
  (t) => [
    primaryKey({ columns: [t.userId, t.petId, t.id] }),
    index('vet_questions_rev').on(t.userId, t.rev),
  ],
);
