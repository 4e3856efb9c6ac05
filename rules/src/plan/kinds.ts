import { object } from 'yup';

import { choice, flag, instant, optionalText, slug, text, uuid } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import { petKey } from '../pets/kinds';
import { defineKind } from '../sync/defineKind';

export const PIN_TARGETS = ['task', 'checklist_item', 'resource', 'post'] as const;

export const planKinds = {
  task: defineKind({
    stream: 'member',
    path: '/tasks/:id',
    key: object({ id: uuid() }),
    content: object({
      title: text({ most: MOST_CHARACTERS.title, missing: 'Please say what needs doing.' }),
      petId: uuid().notRequired(),
      dueAt: instant().notRequired(),
      remind: flag(),
      done: flag(),
    }),
  }),
  checklistProgress: defineKind({
    stream: 'member',
    path: '/pets/:petId/checklist/:itemId',
    key: petKey.shape({ itemId: slug() }),
    content: object({ done: flag(), note: optionalText(MOST_CHARACTERS.checklistNote) }),
    keptText: 'note',
  }),
  pin: defineKind({
    stream: 'member',
    path: '/pins/:targetType/:targetId',
    key: object({ targetType: choice(PIN_TARGETS), targetId: slug() }),
    content: object({}),
  }),
};
