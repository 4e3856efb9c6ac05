import type { Day } from '@sunpatch/rules/days';
import { KIND_NAMES } from '@sunpatch/rules/sync/kinds';
import type { KindName } from '@sunpatch/rules/sync/kinds';
import type { Fields, SyncedRecord } from '@sunpatch/rules/sync/records';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { alias, getTableConfig } from 'drizzle-orm/pg-core';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { holdsStream } from '../../access/streams';
import type { StreamRole } from '../../access/streams';
import type { Database } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { passings } from '../pets/tables';
import { recordJson } from './recordJson';
import { columnsOf, storageOf, streamFieldOf } from './registry';
import { streamMembers, streams } from './tables';

/** What a write is judged against. */
export type Standing = {
  role: StreamRole;
  passedOn: Day | null;
  passingStamp: string | null;
  stored: SyncedRecord | null;
};

type Statement<Row> = { execute: (values: Fields) => Promise<Row[]> };

function primaryKeyOf(kind: KindName): PgColumn[] {
  const [key] = getTableConfig(storageOf(kind).table).primaryKeys;
  return key!.columns.map(({ name }) => columnsOf(kind)[name]!);
}

function prepareRead(db: Database, kind: KindName): Statement<Standing> {
  const { table } = storageOf(kind);
  const passing = alias(passings, 'passing');
  return db
    .select({
      role: streamMembers.role,
      passedOn: passing.passedOn,
      passingStamp: passing.updatedAt,
      stored: recordJson<SyncedRecord | null>(table),
    })
    .from(streamMembers)
    .leftJoin(passing, eq(passing.petId, streamMembers.streamId))
    .leftJoin(
      table,
      and(...primaryKeyOf(kind).map((column) => eq(column, sql.placeholder(column.name)))),
    )
    .where(holdsStream(sql.placeholder('callerId'), sql.placeholder(streamFieldOf(kind))))
    .prepare(`read_${kind}`);
}

function prepareSwap(db: Database, kind: KindName): Statement<{ record: SyncedRecord }> {
  const { table } = storageOf(kind);
  const columns = columnsOf(kind);
  const target = primaryKeyOf(kind);
  const raised = db.$with('raised').as(
    db
      .update(streams)
      .set({ rev: sql`${streams.rev} + 1` })
      .where(and(eq(streams.id, sql.placeholder(streamFieldOf(kind))), isNull(streams.endedAt)))
      .returning({ rev: streams.rev }),
  );
  const values = Object.keys(columns).map((name) =>
    name === 'rev' ? sql`raised.rev` : sql.placeholder(name),
  );
  const replaced = Object.values(columns)
    .filter((column) => !target.includes(column))
    .map(({ name }): [string, SQL] => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]);

  return db
    .with(raised)
    .insert(table)
    .select(sql`select ${sql.join(values, sql`, `)} from raised`)
    .onConflictDoUpdate({
      target,
      set: Object.fromEntries(replaced),
      setWhere: eq(columns.rev!, sql.placeholder('seenRev')),
    })
    .returning({ record: recordJson<SyncedRecord>(table) })
    .prepare(`swap_${kind}`);
}

const statements = prepared(
  (db) =>
    new Map(
      KIND_NAMES.map((kind) => [
        kind,
        { read: prepareRead(db, kind), swap: prepareSwap(db, kind) },
      ]),
    ),
);

/** Undefined if the caller doesn't hold the stream. `place` is the key and the stream's field. */
export async function readStanding(
  db: Database,
  kind: KindName,
  place: Fields,
  callerId: string,
): Promise<Standing | undefined> {
  const [standing] = await statements(db)
    .get(kind)!
    .read.execute({ callerId, ...place });
  return standing;
}

/**
 * Raises the stream's counter and stores the row, in one statement. Undefined if the stream has
 * ended or another write replaced `seenRev` first.
 */
export async function swapRow(
  db: Database,
  kind: KindName,
  row: Fields,
  seenRev: number,
): Promise<SyncedRecord | undefined> {
  const columns = columnsOf(kind);
  const values: Fields = { seenRev };
  for (const name in columns) {
    values[name] = row[name] == null ? null : columns[name]!.mapToDriverValue(row[name]);
  }
  const [swapped] = await statements(db).get(kind)!.swap.execute(values);
  return swapped?.record;
}
