import type { WrittenItem } from '../written';

export const timeTogether: WrittenItem[] = [
  {
    id: 'photos',
    text: 'Take photos with you in them',
    why: 'You probably have hundreds of them, and very few of the two of you.',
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
  },
  {
    id: 'favourite-place',
    text: 'Spend time in a favourite place',
    why: 'It needn’t be far. Sitting on the step in the sun counts.',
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
  },
];
