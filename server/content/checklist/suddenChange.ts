import { whenToCall } from '../articles/care/whenToCall';
import type { ChecklistItemContent } from '../types';

export const suddenChange: ChecklistItemContent[] = [
  {
    id: 'who-drives',
    text: 'Agree who drives, day or night',
    why: 'You may want your hands free to hold them. Name a second person too.',
  },
  {
    id: 'out-of-hours-number',
    text: 'Save the out-of-hours number',
    why: 'It may be a different clinic. Find out where it is, and how long the journey takes.',
  },
  {
    id: 'at-home',
    text: 'Ask what you can do at home',
    why: 'Your vet can tell you what is safe to try, and what means leaving at once.',
    articleId: whenToCall.id,
  },
  {
    id: 'how-far',
    text: 'Decide how far treatment should go',
    why: 'An emergency vet may ask about surgery, a hospital stay or resuscitation.',
  },
  {
    id: 'ready-to-go',
    text: 'Keep a blanket and a medicine list by the door',
    why: 'A vet who has never met them will want to know what they take.',
  },
  {
    id: 'if-away',
    text: 'Leave your wishes with anyone who looks after them',
    why: 'If you can’t be reached, they won’t have to guess.',
  },
];
