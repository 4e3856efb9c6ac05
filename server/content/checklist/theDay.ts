import { euthanasia } from '../articles/care/euthanasia';
import type { ChecklistItemContent } from '../types';

export const theDay: ChecklistItemContent[] = [
  {
    id: 'home-or-clinic',
    text: 'Choose home or the clinic',
    why: 'Either can be peaceful. Home visits often need booking ahead.',
  },
  {
    id: 'who-is-there',
    text: 'Decide who will be there',
    why: 'You can stay for all of it, part of it or none. Each can be done with love.',
    articleId: euthanasia.id,
  },
  {
    id: 'consent-and-payment',
    text: 'Sign and pay beforehand',
    why: 'Then there is no desk to stop at afterwards.',
  },
  {
    id: 'each-step',
    text: 'Ask your vet to explain each step',
    why: 'A sedative often comes first. It can take up to 15 minutes, and you can stay close.',
    articleId: euthanasia.id,
  },
  {
    id: 'what-you-may-see',
    text: 'Know what you may see',
    why: 'Eyes may stay open, a reflex breath may come and the bladder may empty. These are not signs of pain.',
    articleId: euthanasia.id,
  },
  {
    id: 'comforts',
    text: 'Have their blanket and a treat ready',
    why: 'Familiar smells help. Ask your vet whether they may eat beforehand.',
  },
  {
    id: 'getting-home',
    text: 'Ask someone to take you home, and keep the day clear',
    why: 'You may not feel able to drive, or to do much else.',
  },
];
