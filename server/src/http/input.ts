import { checkInput, parseInput } from '@sunpatch/rules/input/check';
import { uuid } from '@sunpatch/rules/input/fields';
import { MOST_JSON_BYTES } from '@sunpatch/rules/limits';
import { Refusal } from '@sunpatch/rules/refusals';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { object } from 'yup';
import type { AnyObjectSchema, InferType } from 'yup';

const idSchema = object({ id: uuid() });

const limitJson = bodyLimit({
  maxSize: MOST_JSON_BYTES,
  onError() {
    throw new Refusal(
      'too_large',
      `That request is over the limit of ${MOST_JSON_BYTES / 1024} KB.`,
    );
  },
});

export async function readBody<S extends AnyObjectSchema>(
  c: Context,
  schema: S,
): Promise<InferType<S>> {
  // The limiter reads through a web stream, a cost that a body of a declared, small size is spared.
  const isSmall = Number(c.req.header('content-length')) <= MOST_JSON_BYTES;
  if (!isSmall) await limitJson(c, async () => {});
  const body: unknown = await c.req.json().catch(() => {
    throw new Refusal('invalid_input', 'The request’s body is not valid JSON.');
  });
  return parseInput(schema, body);
}

/** A parameter left empty counts as left out. */
export function readQuery<S extends AnyObjectSchema>(c: Context, schema: S): InferType<S> {
  const given = Object.entries(c.req.query()).filter(([, value]) => value !== '');
  return parseInput(schema, Object.fromEntries(given));
}

/** An id from the path. One that can't exist is not found, like any other. */
export function readId(c: Context, name = 'id'): string {
  const checked = checkInput(idSchema, { id: c.req.param(name) });
  if (!checked.ok) throw Refusal.notFound();
  return checked.value.id;
}
