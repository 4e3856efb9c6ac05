import { instant, uuid } from '@sunpatch/rules/input/fields';
import type { Paged } from '@sunpatch/rules/paging';
import { Refusal } from '@sunpatch/rules/refusals';
import { sql } from 'drizzle-orm';
import type { Placeholder, SQL, SQLWrapper } from 'drizzle-orm';
import { object, string } from 'yup';

/** A row's place in a list ordered by time, then id. Rows added or removed never move it. */
export type Place<Part = string> = { at: Part; id: Part };

export const PAGE_SIZE = 20;

/** For `readQuery`. Add a list's own parameters with `.shape()` or `.concat()`. */
export const cursorSchema = object({ cursor: string() });

const placeSchema = object({ at: instant(), id: uuid() }).strict();

function writeCursor({ at, id }: Place): string {
  return Buffer.from(`${at} ${id}`).toString('base64url');
}

export function readCursor(cursor: string | undefined): Place | undefined {
  if (!cursor) return undefined;
  const [at = '', id = ''] = Buffer.from(cursor, 'base64url').toString().split(' ');
  if (placeSchema.isValidSync({ at, id })) return { at: new Date(at).toISOString(), id };
  throw Refusal.ofField('cursor', 'That cursor is not one of ours. Please start the list again.');
}

/** The rows that follow a place. Order the query by the same two columns, the same way. */
export function beyond(
  order: 'newestFirst' | 'oldestFirst',
  columns: Place<SQLWrapper>,
  place: Place<string | Placeholder> | undefined,
): SQL | undefined {
  if (!place) return undefined;
  const follows = sql.raw(order === 'newestFirst' ? '<' : '>');
  return sql`(${columns.at}, ${columns.id}) ${follows} (${place.at}::timestamptz, ${place.id}::uuid)`;
}

/** Takes rows fetched with a limit of `size + 1`. The extra one only shows that there is more. */
export function toPage<Row>(
  rows: Row[],
  placeOf: (row: Row) => Place,
  size = PAGE_SIZE,
): Paged<Row> {
  const items = rows.slice(0, size);
  return { items, nextCursor: rows.length > size ? writeCursor(placeOf(items.at(-1)!)) : null };
}

/** A limit written into the SQL. PostgreSQL plans a statement anew at every run if it is bound. */
export function fixedLimit(rows: number): Placeholder {
  return sql.raw(String(rows)) as unknown as Placeholder;
}
