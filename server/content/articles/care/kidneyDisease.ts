import type { ArticleContent } from '../../types';
import { whenToCall } from './whenToCall';

export const kidneyDisease: ArticleContent = {
  id: '84d2f6a1-3b7c-4e09-9f58-d0a6c1b5e237',
  title: 'Living with kidney disease',
  summary: 'Water, appetite, and the days when the bowl stays full.',
  relatedId: whenToCall.id,
  body: `
Kidney disease tends to move slowly and unevenly, with good weeks and poor days mixed together.
Much of the care happens at home, and most of it comes down to two bowls.

## Water

Worn kidneys can’t hold on to water, so your pet drinks more to keep up. **Never limit it,** even
if there are accidents at night.

Put wide, fresh bowls wherever they spend time. Some cats prefer a fountain, or water kept well
away from their food. Wet food helps, and so can a spoonful of water stirred into it.

## Food

A pet who walks to the bowl, sniffs, licks their lips and walks away may be feeling queasy. Tell
your vet, because nausea can often be treated.

- Offer small, fresh meals, and clear away what is left.
- Warm the food slightly, so that it smells stronger.
- Bring in a kidney diet gradually, and not on a day when they feel ill.
- Keep medicine out of the main meal, so that they go on trusting it.

If they won’t eat the special diet, ask what else they may have. Eating something matters most.
Call if a whole day passes without food, especially for a cat.

## Fluids at home

Some pets are prescribed fluids under the skin. Nearly everyone is nervous at first, and you can
ask to be shown as many times as you need. Give only the amount prescribed. More is not better, and
it can be dangerous for a weak heart.

> Call at once if they stop drinking, keep vomiting, pass little or no urine, become very weak, or
> breathe faster after fluids.

## The longer view

Weigh them every week or so, since fur hides a slow loss. And if any part of the routine has become
a daily fight, tell your vet. Together you can decide which parts matter most, and leave more of
the day for simply being together.
`,
};
