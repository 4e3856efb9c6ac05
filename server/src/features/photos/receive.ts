import { parseInput } from '@sunpatch/rules/input/check';
import { uuid } from '@sunpatch/rules/input/fields';
import { MOST_PHOTO_BYTES, MOST_PHOTO_MEGABYTES } from '@sunpatch/rules/life/photos';
import { Refusal } from '@sunpatch/rules/refusals';
import type { Context } from 'hono';
import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { object } from 'yup';

import { developPhoto } from './develop';
import type { PhotoFiles } from './files';

export type ReceivedPhoto = { key: string; files: PhotoFiles };

const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_BODY_BYTES = MOST_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES;
// A progressive or interlaced image is decoded whole: about 300 MB at the megapixel limit.
const MAX_CONCURRENT_DECODES = 1;

const idSchema = object({ id: uuid().notRequired() });
const enqueueDecode = pLimit(MAX_CONCURRENT_DECODES);

function createTooLargeError(): Refusal {
  return new Refusal('too_large', `That photo is over the limit of ${MOST_PHOTO_MEGABYTES} MB.`);
}

function createMalformedBodyError(): Refusal {
  return new Refusal('invalid_input', 'That upload is cut short, or isn’t a multipart form.');
}

async function* readBodyChunks({ body }: Request): AsyncGenerator<Uint8Array> {
  try {
    // Cancelling the stream would close the socket before the client reads the error response.
    yield* body?.values({ preventCancel: true }) ?? [];
  } catch {
    throw createMalformedBodyError();
  }
}

/** Appends the request body to `tempFile` and returns its length in bytes. */
async function spoolBody(c: Context, tempFile: FileHandle): Promise<number> {
  let byteCount = 0;
  for await (const chunk of readBodyChunks(c.req.raw)) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) {
      // The rest of the body stays unread, so the connection can't be reused.
      c.header('Connection', 'close');
      throw createTooLargeError();
    }
    await tempFile.appendFile(chunk);
  }
  return byteCount;
}

async function parseUploadForm(
  body: Buffer<ArrayBuffer>,
  contentType: string,
): Promise<ReceivedPhoto> {
  const form = await new Response(body, { headers: { 'content-type': contentType } })
    .formData()
    .catch(() => Promise.reject(createMalformedBodyError()));
  const { id } = parseInput(idSchema, { id: form.get('id') });
  const [file, ...extraFiles] = form.getAll('file');
  if (!(file instanceof File) || extraFiles.length > 0) {
    throw Refusal.ofField('file', 'Please send one photo, in a field named “file”.');
  }
  if (file.size > MOST_PHOTO_BYTES) throw createTooLargeError();
  const files = await developPhoto(Buffer.from(await file.arrayBuffer()));
  return { key: id ?? randomUUID(), files };
}

/**
 * Reads a multipart upload. The body is spooled to disk, and at most `MAX_CONCURRENT_DECODES`
 * bodies are in memory at once, so memory is bounded and a slow client blocks no other upload.
 */
export async function receivePhoto(c: Context): Promise<ReceivedPhoto> {
  if (Number(c.req.header('content-length')) > MAX_BODY_BYTES) throw createTooLargeError();
  const tempPath = join(tmpdir(), `sunpatch-upload-${randomUUID()}`);
  const tempFile = await open(tempPath, 'wx+', 0o600);
  try {
    // Unlinked while open, so a crash can't leave the original and its GPS metadata on disk.
    await unlink(tempPath);
    const byteCount = await spoolBody(c, tempFile);
    return await enqueueDecode(async () => {
      const { buffer } = await tempFile.read(Buffer.alloc(byteCount), 0, byteCount, 0);
      return parseUploadForm(buffer, c.req.header('content-type') ?? '');
    });
  } finally {
    await tempFile.close();
  }
}
