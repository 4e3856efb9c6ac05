import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';

import type { ArticleContent } from '../../types';
import { whenToCall } from './whenToCall';

export const heartDisease: ArticleContent = {
  id: ARTICLE_IDS.heartDisease,
  title: 'Living with heart disease',
  summary: 'Counting breaths while they sleep, and what else to watch.',
  relatedId: whenToCall.id,
  body: `
When a heart is struggling, fluid can gather in or around the lungs. Often the first sign is that
breathing gets a little faster during sleep, before a pet seems ill at all. You can watch for that
from your armchair.

## How to count

- Wait until they are sound asleep, somewhere that isn’t hot. Don’t count while they are dreaming,
  purring or panting.
- Watch the chest. One rise and one fall is one breath.
- Count for a full minute, or for half a minute and double it.
- Write the number down.

Do it daily for a week, and you will know what is usual for them.

Advice on when to call varies, from 30 breaths a minute to about 36. **Ask your vet which number is
right for your pet.** Call if the count is over it, or keeps climbing from one day to the next.

> **Don’t stop to count** if they are working hard to breathe, can’t settle lying down, have blue or
> grey gums, or collapse. The same goes for a cat breathing through its mouth, or suddenly unable to
> use its back legs. Call a vet at once.

## Also worth a call

A new or worsening cough, a swelling belly, restless nights, less interest in food, or tiring
sooner than last week.

## Medicines and water

Heart medicines work best when given steadily, so order more before you run low, and don’t stop
one because things seem better. Ask ahead of time what to do about a missed or spat-out dose.

Some of these medicines make a pet drink and urinate much more. Always leave water down, even if
it means a puddle. Ask before giving salty treats such as ham or cheese.

Let them set the pace on walks, and keep out of the heat. And once the day’s count is done, let it
be done. You are allowed to just watch them sleep.
`,
};
