import type { DownloadSize } from '@sunpatch/rules/accounts/ownData';
import { sql } from 'drizzle-orm';
import { Readable } from 'node:stream';

import { petsHeldBy } from '../../access/ownData';
import type { HeldPets } from '../../access/ownData';
import type { Queries } from '../../db/connect';
import { toRefusal } from '../../http/errors';
import { isMissingFile } from '../../media/store';
import type { MediaStore } from '../../media/store';
import type { ServerParts } from '../../parts';
import { photoPath } from '../photos/files';
import { collectionsOf, pagesOf } from './collections';
import type { Collection } from './collections';
import { asJson, formatCsv, READ_ME } from './formats';
import { photosIn } from './photos';
import type { ListedPhoto } from './photos';
import { streamZip } from './zip';
import type { ZipEntry } from './zip';

type Contents = { held: HeldPets; collections: Collection[]; photos: ListedPhoto[] };

/** Throws if the media store is unreachable, so that an outage is a 503 and not a truncated zip. */
async function listContents({ db, media }: ServerParts, memberId: string): Promise<Contents> {
  const pets = await petsHeldBy(db, memberId);
  const collections = collectionsOf(memberId, pets);
  const photos = await photosIn(db, collections);
  if (photos[0]) await media.exists(photoPath(photos[0].key));
  return { held: pets, collections, photos };
}

export async function measureDownload(parts: ServerParts, memberId: string): Promise<DownloadSize> {
  const { photos } = await listContents(parts, memberId);
  return { photos: photos.length, bytes: photos.reduce((sum, { bytes }) => sum + bytes, 0) };
}

async function* textEntries(
  db: Queries,
  { held, collections }: Contents,
): AsyncGenerator<ZipEntry> {
  const petNames = new Map(held.map(({ id, name }) => [id, name]));
  const stream = (text: AsyncIterable<string>) => Readable.from(text, { objectMode: false });

  yield { name: 'README.txt', source: READ_ME };
  for (const collection of collections) {
    const { name, table, where, fields } = collection;
    const found = await db
      .select({ one: sql`1` })
      .from(table)
      .where(where)
      .limit(1);
    if (found.length === 0) continue;
    const pages = () => pagesOf(db, collection);
    yield { name: `json/${name}.json`, source: stream(asJson(pages())) };
    yield { name: `csv/${name}.csv`, source: stream(formatCsv(pages(), fields, petNames)) };
  }
}

async function* photoEntries(store: MediaStore, photos: ListedPhoto[]): AsyncGenerator<ZipEntry> {
  const missing: string[] = [];
  for (const { key, createdAt } of photos) {
    const bytes = await store.getBytes(photoPath(key)).catch((fault: unknown) => {
      if (!isMissingFile(fault)) throw fault;
      missing.push(key);
    });
    if (!bytes) continue;
    // Whole, so that its size precedes it: some phones can't unpack a stored entry otherwise.
    const source = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    yield { name: `photos/${key}.jpg`, source, date: createdAt, store: true };
  }
  if (missing.length === 0) return;
  yield {
    name: 'MISSING PHOTOS.txt',
    source: ['We are sorry: the server no longer has these photos.', '', ...missing, ''].join('\n'),
  };
}

async function* zipUp({ db, media, log }: ServerParts, contents: Contents): AsyncGenerator<Buffer> {
  try {
    yield* streamZip(textEntries(db, contents), photoEntries(media, contents.photos));
  } catch (fault) {
    // The HTTP server prints what a body throws, and a query's error quotes its parameters.
    throw toRefusal(fault, log);
  }
}

/** Returns the member's export as a lazy zip stream: rows and photos are read on demand. */
export async function openDownload(
  parts: ServerParts,
  memberId: string,
): Promise<AsyncIterable<Buffer>> {
  return zipUp(parts, await listContents(parts, memberId));
}
