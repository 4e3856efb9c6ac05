import { inviteAnswerSchema } from '@sunpatch/rules/circle/invites';
import { checkInput } from '@sunpatch/rules/input/check';
import { expect, test } from 'vitest';

test.each([
  '7K0Q-M1XD-9RTA',
  ' 7k0q m1xd 9rta\n',
  '7KOQ-MlXD-9RTA',
  '“7K0Q–M1XD–9RTA”',
  '７Ｋ０Ｑ－Ｍ１ＸＤ－９ＲＴＡ',
  'Would you help me care for Mary-Anne-Lucy? Enter 7K0Q-M1XD-9RTA.',
])('the code %j is normalised to 7K0QM1XD9RTA', (code) => {
  expect(checkInput(inviteAnswerSchema, { code }).value).toEqual({ code: '7K0QM1XD9RTA' });
});

test.each(['', '---', 'ABCD', '🐾', 42, null])('the code %j gets a field error', (code) => {
  expect(checkInput(inviteAnswerSchema, { code }).fields).toEqual({ code: expect.any(String) });
});
