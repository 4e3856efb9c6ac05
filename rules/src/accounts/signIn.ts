import { object, string } from 'yup';

import { tidied, uuid } from '../input/fields';
import type { Profile } from './profile';

export const CODE_MINUTES = 10;

const NOT_AN_EMAIL = 'That doesn’t look like an email address.';

const email = tidied(string(), (typed) => typed.normalize('NFKC').toLowerCase())
  .required('Please enter your email address.')
  .max(254, NOT_AN_EMAIL)
  .email(NOT_AN_EMAIL)
  .matches(/\.[^.@]{2,63}$/, { message: NOT_AN_EMAIL, excludeEmptyString: true });

const code = tidied(string(), (typed) => typed.normalize('NFKC').replace(/[\s\u200B-]/g, ''))
  .required('Please enter the six-digit code.')
  .matches(/^\d{6}$/, { message: 'The code has six digits.', excludeEmptyString: true });

export const codeRequestSchema = object({ email });

export const codeAnswerSchema = object({
  email,
  code,
  /** Whose records this device holds, so that an account lost in a restore gets its id back. */
  previous: object({ memberId: uuid(), epoch: uuid() }).optional(),
});

export type SignedIn = { token: string; profile: Profile };
