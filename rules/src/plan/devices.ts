import { object } from 'yup';

import { choice, text, tidied } from '../input/fields';

export const PLATFORMS = ['ios', 'android', 'web'] as const;

export const deviceSchema = object({
  token: text({ most: 1_000, missing: 'This is needed.' }).matches(/^[!-~]*$/, {
    message: 'This is not a valid token.',
  }),
  platform: tidied(choice(PLATFORMS), (typed) => typed.toLowerCase()),
});
