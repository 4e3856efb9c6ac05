import { object } from 'yup';

import { choice, day, flag, slug, text, uuid, wholeNumber } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import { petKey } from '../pets/kinds';
import { defineKind } from '../sync/defineKind';

export const ENJOYMENTS = ['still_enjoys', 'sometimes', 'no_longer'] as const;

/** The days that a sign can count: by their status, or by a low score for one item. */
export const WATCHED_DAYS = ['difficult', 'not_good', 'pain', 'appetite', 'mobility'] as const;

export const LONGEST_SIGN_WINDOW = 30;

export const MOST_JOTTED = { favourite: MOST_CHARACTERS.title, sign: 300, vetQuestion: 300 };

export type Enjoyment = (typeof ENJOYMENTS)[number];
export type WatchedDays = (typeof WATCHED_DAYS)[number];

const ownKey = petKey.shape({ id: uuid() });

const dayCount = wholeNumber(1, LONGEST_SIGN_WINDOW)
  .notRequired()
  .test(
    'counted',
    'Please choose how many days.',
    (count, { parent }) => !parent.watches || count != null,
  );

export const decisionKinds = {
  favourite: defineKind({
    stream: 'member',
    path: '/pets/:petId/favourites/:id',
    key: ownKey,
    content: object({
      text: text({ most: MOST_JOTTED.favourite, missing: 'Please name something they love.' }),
    }),
    keptText: 'text',
  }),
  favouriteMark: defineKind({
    stream: 'member',
    path: '/pets/:petId/favourites/:favouriteId/marks/:day',
    key: petKey.shape({ favouriteId: uuid(), day: day() }),
    content: object({ enjoyment: choice(ENJOYMENTS) }),
  }),
  sign: defineKind({
    stream: 'member',
    path: '/pets/:petId/signs/:id',
    key: ownKey,
    content: object({
      text: text({ most: MOST_JOTTED.sign, missing: 'Please write the sign in your own words.' }),
      watches: choice(WATCHED_DAYS).notRequired(),
      days: dayCount.test(
        'fits',
        'Please choose no more days than the stretch holds.',
        (days, { parent }) => !parent.watches || !(Number(days) > (parent.within ?? Infinity)),
      ),
      within: dayCount,
    }),
    keptText: 'text',
  }),
  /** Kept apart from its sign, so that putting a notice away can't undo an edit of the words. */
  signNotice: defineKind({
    stream: 'member',
    path: '/pets/:petId/signs/:signId/notice',
    key: petKey.shape({ signId: uuid() }),
    content: object({ seenOn: day(), threshold: slug() }),
  }),
  vetQuestion: defineKind({
    stream: 'member',
    path: '/pets/:petId/vet-questions/:id',
    key: ownKey,
    content: object({
      text: text({ most: MOST_JOTTED.vetQuestion, missing: 'Please write your question.' }),
      asked: flag(),
    }),
    keptText: 'text',
  }),
};
