import { expect } from 'vitest';

/** Asserts that a response is a 400 whose only invalid field is `fieldName`. */
export function expectFieldError({ status, body }, fieldName) {
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields)).toEqual([fieldName]);
}
