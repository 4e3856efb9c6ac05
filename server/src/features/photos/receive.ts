import { parseInput } from '@sunpatch/rules/input/check';
import { uuid } from '@sunpatch/rules/input/fields';
import { MOST_PHOTO_BYTES, MOST_PHOTO_MEGABYTES } from '@sunpatch/rules/life/photos';
import { Refusal } from '@sunpatch/rules/refusals';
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

// The form's own boundaries and headers come on top of the photo.
const MOST_BODY_BYTES = MOST_PHOTO_BYTES + 64 * 1024;

const idSchema = object({ id: uuid().notRequired() });
const inTurn = pLimit(2);

const tooLarge = (): Refusal =>
  new Refusal('too_large', `That photo is over the limit of ${MOST_PHOTO_MEGABYTES} MB.`);

const notAForm = (): Refusal =>
  new Refusal('invalid_input', 'That upload is cut short, or isn’t a multipart form.');

async function* chunksOf({ body }: Request): AsyncGenerator<Uint8Array> {
  try {
    // Cancelling would drop the connection before a refusal could be read.
    yield* body?.values({ preventCancel: true }) ?? [];
  } catch {
    throw notAForm();
  }
}

async function spoolBody(request: Request, spool: FileHandle): Promise<number> {
  let length = 0;
  for await (const chunk of chunksOf(request)) {
    length += chunk.length;
    if (length > MOST_BODY_BYTES) throw tooLarge();
    await spool.appendFile(chunk);
  }
  return length;
}

async function readForm(body: Buffer<ArrayBuffer>, type: string): Promise<ReceivedPhoto> {
  const form = await new Response(body, { headers: { 'content-type': type } })
    .formData()
    .catch(() => Promise.reject(notAForm()));
  const { id } = parseInput(idSchema, { id: form.get('id') });
  const [file, ...others] = form.getAll('file');
  if (!(file instanceof File) || others.length > 0) {
    throw Refusal.ofField('file', 'Please send one photo, in a field named “file”.');
  }
  if (file.size > MOST_PHOTO_BYTES) throw tooLarge();
  const files = await developPhoto(Buffer.from(await file.arrayBuffer()));
  return { key: id ?? randomUUID(), files };
}

/**
 * Reads a multipart upload. It waits on disk and comes into memory only for its turn, so memory
 * doesn't grow with the number of uploads, and a slow phone holds up nobody else.
 */
export async function receivePhoto(request: Request): Promise<ReceivedPhoto> {
  const { headers } = request;
  if (Number(headers.get('content-length')) > MOST_BODY_BYTES) throw tooLarge();
  const path = join(tmpdir(), `sunpatch-upload-${randomUUID()}`);
  const spool = await open(path, 'wx+', 0o600);
  try {
    // With no name, the original and the location in it can't outlast a crash.
    await unlink(path);
    const length = await spoolBody(request, spool);
    return await inTurn(async () => {
      const { buffer } = await spool.read(Buffer.alloc(length), 0, length, 0);
      return readForm(buffer, headers.get('content-type') ?? '');
    });
  } finally {
    await spool.close();
  }
}
