import { object } from 'yup';

import { choice, day, flag, optionalText, text, uuid } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import { petKey } from '../pets/kinds';
import { defineKind } from '../sync/defineKind';

export const MEMORY_KINDS = ['photo', 'text'] as const;

export const lifeKinds = {
  memory: defineKind({
    stream: 'pet',
    path: '/pets/:petId/memories/:id',
    key: petKey.shape({ id: uuid() }),
    content: object({
      kind: choice(MEMORY_KINDS),
      photoKey: uuid().notRequired(),
      caption: optionalText(MOST_CHARACTERS.memory),
      takenOn: day().notRequired(),
    }),
    keptText: 'caption',
    onDemand: true,
  }),
  milestone: defineKind({
    stream: 'pet',
    path: '/pets/:petId/milestones/:id',
    key: petKey.shape({ id: uuid() }),
    content: object({
      title: text({ most: MOST_CHARACTERS.title, missing: 'Please give this date a name.' }),
      date: day(),
      yearlyReminder: flag(),
    }),
  }),
  tribute: defineKind({
    stream: 'member',
    path: '/pets/:petId/tribute',
    key: petKey,
    content: object({
      body: optionalText(MOST_CHARACTERS.tribute),
      coverKey: uuid().notRequired(),
    }),
    keptText: 'body',
  }),
};
