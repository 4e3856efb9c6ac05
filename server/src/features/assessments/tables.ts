import { DAY_STATUSES } from '@sunpatch/rules/assessments/scoring';
import type { Scores } from '@sunpatch/rules/assessments/scoring';
import {
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { markColumns, streamColumn } from '../sync/columns';

export const dayStatusEnum = pgEnum('day_status', DAY_STATUSES);

export const assessments = pgTable(
  'assessments',
  {
    /** Assigned by the server and kept across edits. Sync identifies a row by pet and day. */
    id: uuid().notNull().defaultRandom(),
    petId: streamColumn(),
    day: date().notNull(),
    scores: jsonb().$type<Scores>(),
    total: integer(),
    dayStatus: dayStatusEnum(),
    note: text(),
    ...markColumns(),
  },
  (t) => [primaryKey({ columns: [t.petId, t.day] }), index('assessments_rev').on(t.petId, t.rev)],
);
