import { ArraySchema, ObjectSchema, ValidationError } from 'yup';
import type { AnyObjectSchema, InferType, Schema } from 'yup';

import { Refusal } from '../refusals';
import { trimText } from './characters';

export type Checked<Value> =
  { ok: true; value: Value } | { ok: false; fields: Record<string, string> };

type Problems = Map<string, string>;

// Longer than any list a schema allows, so cutting here only shortens the refusal.
const MOST_JUDGED_ITEMS = 1_001;
const MOST_PROBLEMS = 20;
const WRONG_TYPE = 'This is the wrong kind of value.';
const STRICTLY = { strict: true, abortEarly: false, disableStackTrace: true };

function tidyObject(
  schema: AnyObjectSchema,
  raw: object,
  prefix: string,
  problems: Problems,
): object {
  const tidy: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(raw)) {
    if (value === undefined) continue;
    if (Object.hasOwn(schema.fields, name)) {
      tidy[name] = tidyValue(schema.fields[name] as Schema, value, prefix + name, problems);
    } else {
      problems.set(prefix + name.slice(0, 40), 'This is not a known field.');
    }
  }
  return tidy;
}

// yup's own casting would read "1 0" as 10, so cleaning is kept apart from judging.
function tidyValue(schema: Schema, raw: unknown, path: string, problems: Problems): unknown {
  if (typeof raw === 'string') {
    const trimmed = trimText(raw);
    if (trimmed === '') return schema.spec.nullable ? null : '';
    return schema.spec.meta?.tidy?.(trimmed) ?? trimmed;
  }
  if (typeof raw !== 'object' || raw === null) return raw;
  if (Array.isArray(raw)) {
    if (!(schema instanceof ArraySchema)) return [];
    return raw
      .slice(0, MOST_JUDGED_ITEMS)
      .map((item, index) =>
        tidyValue(schema.innerType as Schema, item, `${path}[${index}]`, problems),
      );
  }
  return schema instanceof ObjectSchema
    ? tidyObject(schema, raw, path && `${path}.`, problems)
    : {};
}

/** Cleans input as people type it, then judges it strictly. Forms and routes both ask here. */
export function checkInput<S extends AnyObjectSchema>(
  schema: S,
  raw: unknown,
): Checked<InferType<S>> {
  const problems: Problems = new Map();
  const value = tidyValue(schema, raw ?? {}, '', problems);
  try {
    schema.validateSync(value, STRICTLY);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    for (const { path, type, message } of error.inner) {
      const field = path || 'body';
      if (!problems.has(field)) problems.set(field, type === 'typeError' ? WRONG_TYPE : message);
    }
  }
  if (problems.size === 0) return { ok: true, value: value as InferType<S> };
  return { ok: false, fields: Object.fromEntries([...problems].slice(0, MOST_PROBLEMS)) };
}

/** As `checkInput`, but throws a `Refusal` that names the fields at fault. */
export function parseInput<S extends AnyObjectSchema>(schema: S, raw: unknown): InferType<S> {
  const checked = checkInput(schema, raw);
  if (checked.ok) return checked.value;
  const [field, problem] = Object.entries(checked.fields)[0]!;
  const message = problem.replace(/^This\b/, () => `“${field}”`);
  throw new Refusal('invalid_input', message, { fields: checked.fields });
}
