import { Disk, errors } from 'flydrive';
import type { DriveFile } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { access, constants, mkdir } from 'node:fs/promises';

import type { Settings } from '../settings';

export type MediaStore = Disk;

async function openFolder(location: string): Promise<MediaStore> {
  await mkdir(location, { recursive: true, mode: 0o700 })
    .then(() => access(location, constants.W_OK))
    .catch((cause: NodeJS.ErrnoException) => {
      throw new Error(`can’t write to ${location} (${cause.code}). Check MEDIA_DIR.`, { cause });
    });
  return new Disk(new FSDriver({ location, visibility: 'private' }));
}

async function openBucket(settings: Settings): Promise<MediaStore> {
  // The SDK is large, and a server that keeps photos in a folder has no use for it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  const driver = new S3Driver({
    bucket: settings.S3_BUCKET!,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    // With these three given, the SDK asks no metadata address for them.
    region: settings.S3_REGION,
    defaultsMode: 'standard',
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID!,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY!,
    },
    // Many compatible stores have neither access lists nor the SDK's newer checksums.
    visibility: 'private',
    supportsACL: false,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    requestHandler: { connectionTimeout: 3_000, socketTimeout: 5_000 },
  });
  return new Disk(driver);
}

export function openMediaStore(settings: Settings): Promise<MediaStore> {
  return settings.MEDIA_DIR ? openFolder(settings.MEDIA_DIR) : openBucket(settings);
}

/** Yields the files directly under `directory`, one page of the store's listing at a time. */
export async function* listFilePages(
  store: MediaStore,
  directory: string,
): AsyncGenerator<DriveFile[]> {
  let paginationToken: string | undefined;
  do {
    const page = await store.listAll(directory, { paginationToken });
    yield [...page.objects].filter((entry) => entry.isFile);
    paginationToken = page.paginationToken;
  } while (paginationToken);
}

export function isStorageFault(error: unknown): error is Error {
  return Object.entries(errors).some(
    ([name, Fault]) => name.startsWith('E_CANNOT') && error instanceof Fault,
  );
}

/** The store answered, and has no such file. */
export function isMissingFile(error: unknown): boolean {
  const cause = (isStorageFault(error) ? error.cause : error) as NodeJS.ErrnoException | undefined;
  return cause?.code === 'ENOENT' || cause?.name === 'NoSuchKey' || cause?.name === 'NotFound';
}
