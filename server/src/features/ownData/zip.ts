import { ZipArchive } from 'archiver';
import type { ZipEntryData } from 'archiver';
import { once } from 'node:events';
import { Readable } from 'node:stream';

export type ZipEntry = ZipEntryData & { source: string | Buffer | Readable };

// One entry at a time, since the archive would queue all it is given, however slow the reader.
async function fill(zip: ZipArchive, sources: AsyncIterable<ZipEntry>[]): Promise<void> {
  for (const entries of sources) {
    for await (const { source, ...entry } of entries) {
      if (zip.destroyed) return;
      if (source instanceof Readable) source.once('error', (fault) => zip.destroy(fault));
      const written = once(zip, 'entry');
      zip.append(source, entry);
      await written;
    }
  }
  await zip.finalize();
}

/** A zip that is made as it is read. A fault destroys it, so a part never passes for the whole. */
export function streamZip(...sources: AsyncIterable<ZipEntry>[]): Readable {
  const zip = new ZipArchive();
  fill(zip, sources).catch((fault: Error) => zip.destroy(fault));
  return zip;
}
