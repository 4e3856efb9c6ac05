import { checkInput, parseInput } from '@sunpatch/rules/input/check';
import { uuid } from '@sunpatch/rules/input/fields';
import { MOST_JSON_BYTES } from '@sunpatch/rules/limits';
import { Refusal } from '@sunpatch/rules/refusals';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { object } from 'yup';
import type { AnyObjectSchema, InferType } from 'yup';

import { cursorSchema, readCursor } from '../db/paging';
import type { Place } from '../db/paging';

const idSchema = object({ id: uuid() });

const JSON_TOO_LARGE = `That request is over the limit of ${MOST_JSON_BYTES / 1024} KB.`;

/** Refuses a body of more than `maxSize` bytes. Call it before reading the body. */
async function limitBody(c: Context, maxSize: number, message: string): Promise<void> {
  // The limiter reads through a web stream, a cost that a body of a declared size is spared.
  const declared = c.req.header('content-length');
  if (Number(declared) > maxSize) throw new Refusal('too_large', message);
  if (declared !== undefined) return;

  const onError = (): never => {
    // The limiter leaves the rest unread, so the connection can't carry another request.
    c.header('Connection', 'close');
    throw new Refusal('too_large', message);
  };
  await bodyLimit({ maxSize, onError })(c, async () => {});
}

/** An empty body counts as `{}`. */
async function readJson(c: Context): Promise<unknown> {
  try {
    return JSON.parse((await c.req.text()) || '{}');
  } catch {
    throw new Refusal('invalid_input', 'The request’s body is not valid JSON.');
  }
}

export async function readBody<S extends AnyObjectSchema>(
  c: Context,
  schema: S,
): Promise<InferType<S>> {
  await limitBody(c, MOST_JSON_BYTES, JSON_TOO_LARGE);
  return parseInput(schema, await readJson(c));
}

/** The fields of a web page's form, as typed. */
export async function readForm(c: Context): Promise<Record<string, string | undefined>> {
  await limitBody(c, MOST_JSON_BYTES, JSON_TOO_LARGE);
  return Object.fromEntries(new URLSearchParams(await c.req.text()));
}

/** Every query parameter is optional, and an empty value counts as absent. */
export function readQuery<S extends AnyObjectSchema>(c: Context, schema: S): Partial<InferType<S>> {
  const parameters = Object.entries(c.req.query()).filter(([, value]) => value !== '');
  return parameters.length === 0 ? {} : parseInput(schema, Object.fromEntries(parameters));
}

/** For a list whose only query parameter is `cursor`. Undefined for the first page. */
export function readCursorQuery(c: Context): Place | undefined {
  return readCursor(readQuery(c, cursorSchema).cursor);
}

/** An id from the path. One that can't exist is not found, like any other. */
export function readId(c: Context, name = 'id'): string {
  const checked = checkInput(idSchema, { id: c.req.param(name) });
  if (!checked.ok) throw Refusal.notFound();
  return checked.value.id;
}
