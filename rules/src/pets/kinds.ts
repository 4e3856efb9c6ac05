import { object } from 'yup';

import { conditionsField } from '../conditions';
import { day, optionalText, text, uuid } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import { defineKind } from '../sync/defineKind';
import { timeZoneField } from './timeZone';
import { vetNumbersFields } from './vetNumbers';

export const petKey = object({ petId: uuid() });

export const petKind = defineKind({
  stream: 'pet',
  path: '/pets/:petId',
  key: petKey,
  content: object({
    name: text({ most: MOST_CHARACTERS.petName, missing: 'Please enter your pet’s name.' }),
    species: text({ most: MOST_CHARACTERS.petName, missing: 'Please say what kind of animal.' }),
    breed: optionalText(MOST_CHARACTERS.petName),
    birthDate: day().notRequired(),
    conditions: conditionsField,
    photoKey: uuid().notRequired(),
    ...vetNumbersFields,
    /** Where the pet lives, which is the clock that their medicines are due by. */
    timeZone: timeZoneField,
  }),
  derive: (_content, ownerId) => ({ ownerId }),
});

/** Stamped apart from the pet, so that a stale edit of the breed can't undo it. */
export const passingKind = defineKind({
  stream: 'pet',
  path: '/pets/:petId/passing',
  key: petKey,
  content: object({ passedOn: day().nullable() }),
  replyField: 'passing',
});
