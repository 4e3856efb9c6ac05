import type { ArticleContent } from '../../types';
import { firstFewDays } from './firstFewDays';

export const otherPets: ArticleContent = {
  id: '7a85e2d9-c31b-40f7-9e64-b8f2a5c7d013',
  title: 'Your other pets',
  summary: 'How they may take it, and what steadies them.',
  relatedId: firstFewDays.id,
  body: `
We can’t know what an animal understands about death. They certainly know that someone is missing,
that the days have changed shape, and that you are sad.

## What you may see

- Searching the house, or waiting at a door or window.
- Following you everywhere, or keeping to themselves.
- Eating less, and playing less.
- Calling out, or sleeping in new places.

Some show nothing at all, and a few plainly enjoy having the sofa. That isn’t disloyalty, and it
says nothing about the years they shared.

## What helps

**Keep the routine.** Meals, walks and bedtime at the usual hours tell them that the world still
works. It may do the same for you.

**Offer company, without pressing it.** Try an extra walk, a brush or a quiet game. Let a cat come
to you.

**Leave the old bedding for a while,** so that the scent fades by itself. If the illness was
infectious, or was treated with chemotherapy, ask your vet first.

**Build up time alone slowly.** A pet who always had a companion may never have been alone before.
Start with a few minutes.

If you have several animals, they may squabble while they work out who sleeps where. Give each their
own bowl and their own place to retreat to.

Some people let the others see and sniff the body. Nobody knows for certain whether it helps. Stay
with them if you do, and don’t worry if there was no chance.

> **Don’t assume that it is only grief.** Call your vet if a cat or dog goes a day without eating,
> and sooner for a rabbit or other small animal. Call too about vomiting, weight loss, or low spirits
> that don’t lift.

## Another animal?

There is no hurry. They are missing one particular friend, and a stranger may be one more upheaval.
Most settle over weeks or months. Wait until you want another yourself, if you ever do.

For now, the two of you are missing the same someone. You can do that together.
`,
};
