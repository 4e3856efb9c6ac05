import { choice, list } from './input/fields';
import { isDistinct } from './input/isDistinct';

export const CONDITIONS = [
  'cancer',
  'kidney_disease',
  'heart_disease',
  'arthritis',
  'dementia',
  'diabetes',
  'other',
] as const;

export type Condition = (typeof CONDITIONS)[number];

export const conditionsField = list(choice(CONDITIONS), CONDITIONS.length).test(
  'distinct',
  'Please choose each condition once.',
  isDistinct,
);
