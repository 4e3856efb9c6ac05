import { array, boolean, number, string } from 'yup';
import type {
  AnyObject,
  ArraySchema,
  BooleanSchema,
  ISchema,
  NumberSchema,
  StringSchema,
} from 'yup';

import { isDay } from '../days';
import { findTextProblem } from './characters';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const INSTANT = /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const NORMALIZED_INSTANT = /^.{10}T([01]\d|2[0-3]):\d\d:\d\d\.\d{3}Z$/;
const NEEDED = 'This is needed.';

type TextRule = { most: number; least?: number; missing: string };

/** Names how a field is cleaned, after trimming and before it is judged. */
export function tidied<S extends StringSchema>(field: S, tidy: (typed: string) => string): S {
  return field.meta({ tidy }) as S;
}

function judged(findProblem: (text: string) => string | null): StringSchema {
  return string().test('form', (value, { createError }) => {
    const message = value ? findProblem(value) : null;
    return message === null || createError({ message });
  });
}

function isInstant(text: string): boolean {
  return INSTANT.test(text) && isDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));
}

function normalizeInstant(text: string): string {
  if (NORMALIZED_INSTANT.test(text) || !isInstant(text)) return text;
  return new Date(text).toISOString();
}

export function text({ most, least = 1, missing }: TextRule): StringSchema<string> {
  return judged((value) => findTextProblem(value, least, most)).required(missing);
}

/** May be left out or null. Blank text becomes null. */
export function optionalText(most: number): StringSchema<string | null | undefined> {
  return judged((value) => findTextProblem(value, 0, most)).nullable();
}

export function uuid(): StringSchema<string> {
  const field = judged((value) => (UUID.test(value) ? null : 'This is not a valid id.'));
  return tidied(field, (typed) => typed.toLowerCase()).required(NEEDED);
}

/** A name that the app makes, such as a checklist item's id. */
export function slug(): StringSchema<string> {
  return string()
    .matches(/^[\w:-]{1,120}$/, 'This is not a valid id.')
    .required(NEEDED);
}

export function day(missing = 'Please choose a date.'): StringSchema<string> {
  return judged((value) => (isDay(value) ? null : 'That date isn’t on the calendar.')).required(
    missing,
  );
}

export function instant(): StringSchema<string> {
  const field = judged((value) => (isInstant(value) ? null : 'That isn’t a valid date and time.'));
  return tidied(field, normalizeInstant).required(NEEDED);
}

/** `HH:mm` on a 24-hour clock. */
export function clockTime(): StringSchema<string> {
  return string()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'That isn’t a time of day.')
    .required('Please choose a time.');
}

export function choice<Option extends string>(
  options: readonly Option[],
  missing = 'Please choose one.',
): StringSchema<Option> {
  return string()
    .oneOf(options, `Please choose one of: ${options.join(', ')}.`)
    .required(missing) as StringSchema<Option>;
}

export function flag(): BooleanSchema<boolean> {
  return boolean().required(NEEDED);
}

export function wholeNumber(least: number, most: number, missing = NEEDED): NumberSchema<number> {
  return number()
    .test({
      name: 'range',
      message: `Please use a whole number from ${least} to ${most}.`,
      test: (value) =>
        value == null || (Number.isInteger(value) && value >= least && value <= most),
    })
    .required(missing);
}

export function list<Item>(item: ISchema<Item>, most: number): ArraySchema<Item[], AnyObject> {
  return array(item).max(most, `Please choose ${most} or fewer.`).required(NEEDED);
}
