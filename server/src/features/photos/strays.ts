import { sql } from 'drizzle-orm';

import { listFilePages } from '../../media/store';
import type { ServerParts } from '../../parts';
import { PHOTO_FOLDERS } from './files';
import { media } from './tables';

const PHOTO_NAME = /^([0-9a-f-]{36})\.jpg$/;

// As long as a phone can stay away and still be signed in.
const KEPT_UNTIL = sql`now() + interval '90 days'`;

/**
 * After a restore, the store holds photos that are newer than the database. This gives each a row,
 * so that the records which phones send back find their photos, and the rest are swept in time.
 */
export async function registerStrayPhotos({
  db,
  media: store,
}: Pick<ServerParts, 'db' | 'media'>): Promise<void> {
  for await (const files of listFilePages(store, PHOTO_FOLDERS.full)) {
    const keys = files.flatMap(({ name }) => PHOTO_NAME.exec(name)?.[1] ?? []);
    await db
      .insert(media)
      .select(
        sql`select unnest(${sql.param(keys)}::uuid[]), null, 'stray', 0, ${KEPT_UNTIL}, now()`,
      )
      .onConflictDoNothing();
  }
}
