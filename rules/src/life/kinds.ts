import { object } from 'yup';

import { day, flag, optionalText, text, uuid } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import { petKey } from '../pets/kinds';
import { defineKind } from '../sync/defineKind';
import { memorySchema } from './memory';

export const lifeKinds = {
  memory: defineKind({
    stream: 'pet',
    path: '/pets/:petId/memories/:id',
    key: petKey.shape({ id: uuid() }),
    content: memorySchema,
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
