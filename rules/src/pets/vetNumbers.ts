import { object } from 'yup';

import { optionalText, tidied } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';

const phoneField = optionalText(MOST_CHARACTERS.phone).test(
  'digits',
  'Please enter a phone number, in digits.',
  (typed) => !typed || typed.replace(/\D/g, '').length >= 3,
);

// Some keyboards type full-width digits, which a phone can't dial.
const typedPhone = tidied(phoneField.nonNullable(), (typed) => typed.normalize('NFKC')).nullable();

/** Numbers keep the spaces, brackets and extensions that they were typed with. */
export const vetNumbersFields = {
  vetName: optionalText(MOST_CHARACTERS.title),
  vetPhone: typedPhone,
  outOfHoursPhone: typedPhone,
};

export const vetNumbersSchema = object(vetNumbersFields);
