import { object } from 'yup';

import type { Day } from '../days';
import { choice, day, optionalText, uuid } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import { Refusal } from '../refusals';

export const MEMORY_KINDS = ['photo', 'text'] as const;

export const memorySchema = object({
  kind: choice(MEMORY_KINDS),
  photoKey: uuid()
    .notRequired()
    .test(
      'photo-required',
      'Please choose a photo.',
      (key, { parent }) => parent.kind !== 'photo' || !!key,
    )
    .test(
      'photo-forbidden',
      'A text memory can’t hold a photo.',
      (key, { parent }) => parent.kind !== 'text' || !key,
    ),
  caption: optionalText(MOST_CHARACTERS.memory).test(
    'caption-required',
    'Please write a few words, or add a photo.',
    (caption, { parent }) => parent.kind !== 'text' || !!caption,
  ),
  takenOn: day().notRequired(),
});

export function assertMemoryDay(takenOn: Day | null | undefined, today: Day): void {
  if (!takenOn || takenOn <= today) return;
  throw Refusal.ofField('takenOn', 'A memory’s date can’t be in the future.');
}
