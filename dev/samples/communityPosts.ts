import type { PostContent } from '@sunpatch/rules/community/posts';

import type { Cast } from './cast';

export type Writer = keyof Cast | 'priya' | 'jo';

export type SamplePost = Pick<PostContent, 'type' | 'condition' | 'title' | 'body'> & {
  by: Writer;
  hoursAgo: number;
  pet?: string;
  thanks?: Writer[];
  meToo?: Writer[];
  comments?: [by: Writer, body: string][];
};

export const UNKIND_COMMENT =
  'Anyone who lets a dog go on like this is only thinking of themselves.';

export const SAMPLE_POSTS = {
  warmFood: {
    by: 'marta',
    hoursAgo: 2,
    type: 'helping',
    condition: 'kidney_disease',
    title: 'Warming her food brought her back to the bowl',
    body: 'A few seconds of warmth and a flat plate. She has eaten on her own for four days.\n\nI think the deep bowl was bothering her whiskers, and cold food smells of nothing. Small meals, five times a day.',
    pet: 'olive',
    thanks: ['tom', 'alex', 'priya', 'moderator', 'expert'],
    meToo: ['sam', 'priya'],
    comments: [
      ['sam', 'Trying this with Biscuit tonight. Thank you, Marta.'],
      ['expert', 'Stir it and test it with a finger first, as a microwave leaves hot spots.'],
      ['priya', 'The flat plate helped us too. I’m so glad she is eating.'],
    ],
  },
  fluids: {
    by: 'expert',
    hoursAgo: 5,
    type: 'expert_tip',
    condition: 'kidney_disease',
    title: 'Making fluids a calmer part of the day',
    body: 'Same place, same blanket, same time. Ask your clinic to watch you do it once.\n\nIf it has become a struggle for you both, tell your vet. There may be another way.',
    thanks: ['sam', 'marta', 'alex', 'tom', 'priya', 'moderator'],
    meToo: ['marta'],
    comments: [['marta', 'We use the windowsill. She watches the birds and hardly notices.']],
  },
  bruno: {
    by: 'tom',
    hoursAgo: 27,
    type: 'memorial',
    condition: 'cancer',
    title: 'The long way home, with Bruno',
    body: 'He never once took the short cut.\n\nI walked our route again this morning, and stopped at all his lamp posts. Thank you for every slow mile, old friend.',
    pet: 'bruno',
    thanks: ['marta', 'priya', 'moderator'],
    meToo: ['sam', 'alex', 'priya', 'moderator'],
    comments: [
      ['sam', 'I still leave room for Juniper on the sofa. Thinking of you, Tom.'],
      ['marta', 'What a good life you gave him.'],
    ],
  },
  nights: {
    by: 'priya',
    hoursAgo: 52,
    type: 'experience',
    condition: 'dementia',
    title: 'Awake at three again',
    body: 'Milo paces and gets stuck behind the sofa. A night light helps a little. I am so tired, and then I feel guilty for being tired. How do you get through the nights?',
    thanks: ['tom'],
    meToo: ['sam', 'marta', 'tom'],
    comments: [
      ['tom', 'We took turns, one night each. Being tired doesn’t mean you love him less.'],
      ['jo', UNKIND_COMMENT],
    ],
  },
  mats: {
    by: 'sam',
    hoursAgo: 80,
    type: 'helping',
    condition: 'arthritis',
    title: 'A path of yoga mats',
    body: 'Biscuit had stopped crossing the kitchen. We cut up two old mats and laid a path from his bed to the back door. He follows it like a red carpet.',
    pet: 'biscuit',
    thanks: ['tom', 'priya', 'marta'],
    meToo: ['tom'],
  },
  leftovers: {
    by: 'jo',
    hoursAgo: 100,
    type: 'experience',
    condition: 'heart_disease',
    title: 'Leftover heart tablets, half price',
    body: 'Two boxes, nearly full. No prescription needed. Message me and I will post them.',
  },
  comfort: {
    by: 'tom',
    hoursAgo: 1_500,
    type: 'experience',
    condition: 'cancer',
    title: 'We chose comfort over another round',
    body: 'The car journeys had become the worst part of his week. Our vet talked it through with us twice, and never hurried. I wrote my questions down first, which helped.',
    thanks: ['sam', 'marta', 'priya'],
    meToo: ['priya'],
  },
} satisfies Record<string, SamplePost>;
