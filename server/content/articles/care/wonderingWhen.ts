import type { ArticleContent } from '../../types';
import { beforeTheLoss } from '../memorial/beforeTheLoss';

export const wonderingWhen: ArticleContent = {
  id: 'd27c8b05-4e96-4f31-9a0d-7b3f61c8e5a2',
  title: 'Wondering whether it is time',
  summary: 'Ways to think about a question with no exact answer.',
  relatedId: beforeTheLoss.id,
  body: `
People may tell you that you will just know. Some do. Many loving, attentive people never feel
certain, before or afterwards, and it doesn’t mean that they missed a sign.

It can help to stop looking for the one right day. There is usually a window: a stretch of days or
weeks in which saying goodbye would be kind, and carrying on with good comfort care could be kind
too. Two families might choose differently inside it, and neither would be wrong.

## Questions to sit with

- What did they always love, and how much of it can they still enjoy?
- Can they rest, and breathe easily?
- How does this month compare with the last?
- What are we hoping that more time will bring, for them?
- What do I most want to spare them?
- Which could I live with more easily: a little early, or a little late?

Your own limits belong here as well. Money, strength and sleep are not selfish things to weigh.

## Questions for your vet

Ask what the coming weeks are likely to hold, and whether this illness tends to end slowly or
suddenly. Ask what more could be done for comfort. You can also ask, plainly, whether they think
you are inside that window yet. Some vets wait to be invited before they say.

## If you hope for a natural death

Many of us hope that they will slip away in their sleep. It does happen, but dying can also be slow
or frightening. A natural death still needs a vet’s help, with pain relief, nursing and a plan for
what you will do if they become distressed.

> Struggling to breathe, or pain that can’t be eased, should never wait on a decision. Call a vet at
> once.

A good day after you have decided doesn’t prove you wrong. You may change your mind, and you may
also let a good day be the last one. Nothing in this app can make the choice, but you don’t have to
make it alone.
`,
};
