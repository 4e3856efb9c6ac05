import { beforeTheLoss } from '../articles/memorial/beforeTheLoss';
import { keepsakes } from '../articles/memorial/keepsakes';
import { tellingChildren } from '../articles/memorial/tellingChildren';
import type { ChecklistItemContent } from '../types';

export const timeTogether: ChecklistItemContent[] = [
  {
    id: 'photos',
    text: 'Take photos with you in them',
    why: 'You probably have hundreds of your pet, and very few of the two of you.',
  },
  {
    id: 'sounds',
    text: 'Record the everyday sounds',
    why: 'A purr, a snore, paws in the hall. These are the hardest things to call back.',
  },
  {
    id: 'paw-print',
    text: 'Make a paw print, or keep a lock of fur',
    why: 'Made now, it will remind you of an ordinary afternoon together.',
    articleId: keepsakes.id,
  },
  {
    id: 'favourite-place',
    text: 'Spend time in a favourite place',
    why: 'It needn’t be far. Sitting on the step in the sun counts.',
    articleId: beforeTheLoss.id,
  },
  {
    id: 'visits',
    text: 'Invite the people who love them',
    why: 'Others may want to say goodbye. Short, quiet visits are the easiest.',
  },
  {
    id: 'tell-children',
    text: 'Tell any children what is happening',
    why: 'Simple, honest words give them time to ask questions and to help.',
    articleId: tellingChildren.id,
  },
];
