import { getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Queries } from '../../db/connect';
import { media } from '../photos/tables';
import type { Collection } from './collections';

export type ListedPhoto = { key: string; bytes: number; createdAt: string };

const NAMES_PHOTOS = /Keys?$/;

/** The photos that these rows name, each once. */
export function photosIn(db: Queries, collections: Collection[]): Promise<ListedPhoto[]> {
  const named = collections.flatMap(({ table, where }) =>
    Object.values<PgColumn>(getTableColumns(table))
      .filter(({ name }) => NAMES_PHOTOS.test(name))
      .map((column) => sql`select unnest(array[${column}]) from ${table} where ${where}`),
  );
  return db
    .select({ key: media.key, bytes: media.bytes, createdAt: media.createdAt })
    .from(media)
    .where(sql`${media.key} in (${sql.join(named, sql` union all `)})`)
    .orderBy(media.createdAt);
}
