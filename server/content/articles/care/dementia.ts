import type { ArticleContent } from '../../types';
import { yourself } from './yourself';

export const dementia: ArticleContent = {
  id: '6b1d47e9-f0a3-4c85-bd26-38c5e9a0714f',
  title: 'Living with dementia',
  summary: 'When they seem lost at home, and the nights are long.',
  relatedId: yourself.id,
  body: `
They wait at the hinge side of the door. They stand in a corner, or call out at three in the
morning, or look at you for a moment as though trying to place you. Old brains can change, in
animals as in people. Vets call it cognitive dysfunction.

## What you may notice

- Getting lost or stuck in familiar rooms.
- Sleeping all day, then pacing or crying at night.
- Soiling indoors after years of being clean.
- Being clingier, or more distant.
- New fears, or forgetting old routines.

> **See your vet before putting it down to age.** Pain, failing sight or hearing, infections and
> other illnesses can look just the same, and many can be treated. Confusion that comes on suddenly
> needs a call today.

If it is dementia, there is no cure, but your vet may be able to ease the anxiety and improve the
nights. A video of what you are seeing will help.

## Making the world simpler

- Keep meals, walks and bedtime at the same hours.
- Leave the furniture, bowls and litter trays where they are.
- Block the gaps where they get stuck, and guard stairs, ponds and gates.
- Leave a soft light on at night.
- Offer daylight and something gentle to do: a slow sniff outside, an easy game.
- Let them see or smell you before you touch them.

Scolding can’t help, because they don’t know what went wrong. If you have snapped at them in the
small hours, you are a tired person who loves them. Take turns at night if there is anyone to take
turns with.

## Missing them while they are here

This illness is lonely, because the body can look well while the friend you knew is fading. Fear
and confusion count when you think about their comfort, just as pain does. Tell your vet how much of
the day they seem at ease, and how you are sleeping too.

Even on a day when they can’t place you, a warm hand and a low voice still feel good.
`,
};
