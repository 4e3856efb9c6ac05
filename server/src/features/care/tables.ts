import { DOSE_OUTCOMES, SYMPTOMS, WEIGHT_UNITS } from '@sunpatch/rules/care/kinds';
import type { Medicine } from '@sunpatch/rules/care/medicines';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ExtraConfigColumn, PgTableExtraConfigValue } from 'drizzle-orm/pg-core';

import { instant } from '../../db/columns';
import { markColumns, streamColumn } from '../sync/columns';

type EntryColumns = Record<'petId' | 'day' | 'id' | 'rev', ExtraConfigColumn>;

const entryColumns = () => ({
  petId: streamColumn(),
  day: date().notNull(),
  id: uuid().notNull(),
  at: instant(),
});

const entryIndexes =
  (table: string) =>
  (t: EntryColumns): PgTableExtraConfigValue[] => [
    primaryKey({ columns: [t.petId, t.day, t.id] }),
    index(`${table}_rev`).on(t.petId, t.rev),
  ];

export const medicines = pgTable(
  'medicines',
  {
    petId: streamColumn(),
    id: uuid().notNull(),
    name: text(),
    amount: text(),
    schedule: jsonb().$type<Medicine['schedule']>(),
    earlier: jsonb().$type<Medicine['earlier']>(),
    ...markColumns(),
  },
  (t) => [primaryKey({ columns: [t.petId, t.id] })],
);

export const doses = pgTable(
  'doses',
  {
    ...entryColumns(),
    medicineId: uuid(),
    name: text(),
    amount: text(),
    dueTime: text(),
    outcome: text({ enum: DOSE_OUTCOMES }),
    ...markColumns(),
  },
  entryIndexes('doses'),
);

export const weights = pgTable(
  'weights',
  {
    ...entryColumns(),
    value: doublePrecision(),
    unit: text({ enum: WEIGHT_UNITS }),
    ...markColumns(),
  },
  entryIndexes('weights'),
);

export const breathingRates = pgTable(
  'breathing_rates',
  { ...entryColumns(), rate: integer(), ...markColumns() },
  entryIndexes('breathing_rates'),
);

export const breathingLimits = pgTable(
  'breathing_limits',
  { petId: streamColumn(), rate: integer(), ...markColumns() },
  (t) => [primaryKey({ columns: [t.petId] })],
);

export const symptoms = pgTable(
  'symptoms',
  { ...entryColumns(), symptom: text({ enum: SYMPTOMS }), note: text(), ...markColumns() },
  entryIndexes('symptoms'),
);
