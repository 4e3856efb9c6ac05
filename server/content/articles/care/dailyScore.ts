import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';

import type { ArticleContent } from '../../types';
import { noticingPain } from './noticingPain';

export const dailyScore: ArticleContent = {
  id: ARTICLE_IDS.dailyScore,
  title: 'How the daily score works',
  summary: 'What the number is for, and what it cannot tell you.',
  relatedId: noticingPain.id,
  body: `
Memory is a poor witness when you love someone. One bright morning can wipe out a hard week, and
one bad night can make everything look hopeless. A short daily record gives you something steadier.

## The seven items

You score comfort from pain, appetite, hydration, hygiene, happiness, mobility, and whether the
past week had more good days than bad. Each runs from 0 to 10, and higher is always better.

The seven come from the HHHHHMM quality of life scale, created by Dr. Alice Villalobos. The wording
of the questions, and the three kinds of day below, are Sunpatch’s own.

- **Good** is a total of 50 or more, out of 70.
- **Monitor** is 35 to 49.
- **Difficult** is less than 35.

If any item is 2 or less, the day moves down one step, because one very hard thing can spoil a day
however well the rest went.

## Scoring without agonising

Pick roughly the same time each day, and go with your first honest answer. Nobody knows the true
difference between a 6 and a 7. What helps is that the same eyes are judging in the same way.

A few words in the note often say more than the numbers. If you miss a day, it is only a gap. It
never counts as a zero.

## What it cannot tell you

The score is not a diagnosis, and it hasn’t been tested as a medical measure. It can’t see anything
that you can’t. A total can also hide something serious: a pet in real pain may still eat, drink
and add up to a good day.

> If pain or breathing worries you, call your vet, whatever the total says.

Above all, **no number means that it is time.** Look at the direction over weeks, take the report to
your vet, and use it to begin a conversation. You know things about this animal that will never fit
into seven questions.
`,
};
