import { introductionSchema } from '@sunpatch/rules/accounts/profile';
import { codeAnswerSchema } from '@sunpatch/rules/accounts/signIn';
import { checkInput } from '@sunpatch/rules/input/check';
import { KIND_NAMES, KINDS, rulesOf } from '@sunpatch/rules/sync/kinds';
import { writeMarksSchema } from '@sunpatch/rules/sync/records';
import { assert, constantFrom, jsonValue, property } from 'fast-check';
import { expect, test } from 'vitest';

import { scoresOf } from '../support/callers';

const name = (displayName) => checkInput(introductionSchema, { displayName });

test('a character is what a person sees as one', () => {
  expect(name('🐕‍🦺'.repeat(30)).ok).toBe(true);
  expect(name('🐕‍🦺'.repeat(31)).fields).toEqual({
    displayName: 'Please use 30 characters or fewer.',
  });
  expect(name(' e\u0301 ').fields).toEqual({ displayName: 'Please use at least 2 characters.' });
});

test('text that shows nothing is missing, or null where it is optional', () => {
  expect(name(' \u200b\u00a0 ').fields).toEqual({ displayName: 'Please enter a name.' });
  expect(checkInput(introductionSchema, { displayName: ' Sam ', bio: ' \n' }).value).toEqual({
    displayName: 'Sam',
    bio: null,
  });
});

test.each(['Sa\0m', 'Sam \ud83d', `Sa${'\u0301'.repeat(5_000)}`])(
  'text that can’t be stored, or is one endless character, is refused',
  (text) => {
    expect(name(text).fields.displayName).toBeDefined();
  },
);

test.each([' 012 345', '012-345\n', '０１２３４５', '012\u00a0345'])(
  'the code “%s” reads as 012345',
  (code) => {
    expect(checkInput(codeAnswerSchema, { email: ' Sam@Example.COM ', code }).value).toEqual({
      email: 'sam@example.com',
      code: '012345',
    });
  },
);

test.each(['1 0', '7', 7.5, 11, -1, null, undefined, [7]])(
  'the score %j is refused beside its item',
  (pain) => {
    const { fields } = checkInput(KINDS.assessment.content, { scores: scoresOf(5, { pain }) });
    expect(Object.keys(fields)).toEqual(['scores.pain']);
  },
);

test.each([
  '2027-01-02T00:00:00.000Z',
  '2027-01-02T00:00Z',
  '2027-01-02T01:00:00.000+01:00',
  '2027-01-01T24:00:00.000Z',
])('the instant %s is normalized to UTC with milliseconds', (updatedAt) => {
  const { value } = checkInput(writeMarksSchema, { updatedAt });
  expect(value.updatedAt).toBe('2027-01-02T00:00:00.000Z');
});

test('unknown fields are refused, whatever they are called', () => {
  const { fields } = checkInput(
    introductionSchema,
    JSON.parse('{"displayName":"Sam","constructor":1,"__proto__":{},"isExpert":true}'),
  );
  expect(Object.keys(fields)).toEqual(['constructor', '__proto__', 'isExpert']);
});

test('no JSON in any field of any record makes checking throw', () => {
  assert(
    property(constantFrom(...KIND_NAMES), jsonValue(), (kind, value) => {
      const { content } = rulesOf(kind);
      const everywhere = Object.fromEntries(
        Object.keys(content.fields).map((field) => [field, value]),
      );
      expect([checkInput(content, value).ok, checkInput(content, everywhere).ok]).toEqual([
        expect.any(Boolean),
        expect.any(Boolean),
      ]);
    }),
    { seed: 2, numRuns: 1_000 },
  );
});
