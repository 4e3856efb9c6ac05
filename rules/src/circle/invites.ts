import { object, string } from 'yup';

import { tidied, uuid } from '../input/fields';

export const MOST_CARERS = 5;
export const INVITE_DAYS = 3;

/** Crockford's base 32, which has no letter that passes for a digit. Twelve make 60 bits. */
export const INVITE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_LENGTH = 12;

export type OpenInvite = { id: string; createdAt: string; expiresAt: string };

/** The code is stored as a hash, so this is the only time that it is seen. */
export type NewInvite = OpenInvite & { code: string };

const AS_SHARED = /\b[A-Z\d]{4}-[A-Z\d]{4}-[A-Z\d]{4}\b/g;

/** Reads a code however it was typed, or out of the whole message that it was shared in. */
function tidyCode(typed: string): string {
  const plain = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-');
  const code = plain.match(AS_SHARED)?.at(-1) ?? plain;
  const bare = code
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return bare || typed;
}

export function groupCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export const newInviteSchema = object({ id: uuid().optional() });

export const inviteAnswerSchema = object({
  code: tidied(string(), tidyCode)
    .required('Please enter the code that you were sent.')
    .length(INVITE_LENGTH, 'A code has twelve letters and digits, in three groups of four.'),
});

export const handOverSchema = object({ memberId: uuid() });
