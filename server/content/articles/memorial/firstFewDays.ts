import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';

import type { ArticleContent } from '../../types';
import { guilt } from './guilt';

export const firstFewDays: ArticleContent = {
  id: ARTICLE_IDS.firstFewDays,
  title: 'The first few days',
  summary: 'When the house is too quiet.',
  relatedId: guilt.id,
  body: `
You may still be stepping over the place where they lay. You may wake in time for a tablet that
nobody needs, or hear them in the hall. Your body learned this animal over years, and it will take
a while to learn that they have gone.

## Whatever you feel

Some people can’t stop crying. Some feel nothing yet, and worry about that. You may be exhausted,
forgetful, angry or not hungry. After a long illness there is often relief, too, and it is nothing
to be ashamed of. You were carrying a great deal.

It can hurt as much as losing a person, and sometimes more. They were there for nearly every
ordinary hour of your life.

## What needs doing

Very little. If their body is at home, or the clinic is waiting to hear about cremation or burial,
that is the one thing to settle. The rest of the checklist will keep.

The bowl and the bed can stay where they are. If you can’t bear to see them, put them in a box, and
decide another time. You might leave one blanket unwashed.

## Getting through the day

- Eat something, and drink some water.
- Tell one person who will understand. A message is enough.
- Take time off if you can.
- Think which hour will be hardest, perhaps the morning walk or coming home, and have someone to
  ring then.

Somebody may say that it was only a pet, or ask when you will get another. You don’t owe them an
answer. Spend your words on people who know.

> If you would like a voice at the other end of the phone, there are people to call under
> **Talk to someone,** below. If you don’t feel safe, please call a crisis line now.

## The last day is not the whole story

For now, the end may be all that you can see, playing over and over. For most people that eases,
and the other days begin to come back: the thousands when nothing happened, and you were together.
`,
};
