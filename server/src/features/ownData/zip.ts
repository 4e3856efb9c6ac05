import { ZipArchive } from 'archiver';
import type { ZipEntryData } from 'archiver';
import { once } from 'node:events';
import { Readable } from 'node:stream';

export type ZipEntry = ZipEntryData & { source: string | Buffer | Readable };

/** Appends one entry at a time. Archiver applies no backpressure to its queue or to a Buffer source. */
async function appendEntries(zip: ZipArchive, sources: AsyncIterable<ZipEntry>[]): Promise<void> {
  for (const entries of sources) {
    for await (const { source, ...entry } of entries) {
      if (zip.destroyed) return;
      if (source instanceof Readable) source.once('error', (error) => zip.destroy(error));
      const entryWritten = once(zip, 'entry');
      zip.append(source, entry);
      await entryWritten;
      while (zip.writableNeedDrain) await once(zip, 'drain');
    }
  }
  await zip.finalize();
}

/** Returns a zip of the entries in `sources`. An error in a source destroys the stream. */
export function streamZip(...sources: AsyncIterable<ZipEntry>[]): Readable {
  const zip = new ZipArchive();
  appendEntries(zip, sources).catch((error: Error) => zip.destroy(error));
  return zip;
}
