import type { ArticleContent } from '../../types';
import { comfortableHome } from './comfortableHome';

export const noticingPain: ArticleContent = {
  id: '31c8e5f0-6a9d-47b2-8e13-f74b0a2d69c5',
  title: 'Noticing pain',
  summary: 'It is usually quiet, and it can often be eased.',
  relatedId: comfortableHome.id,
  body: `
We expect pain to make a noise. The long, dull kind seldom does. An animal that aches will simply
do a little less, and then a little less again, and it looks very much like getting old.

So the most useful question is this one: what have they stopped doing?

## In a dog

- Slow to get up, or circling a long time before lying down.
- Pausing at the stairs, the car or the sofa.
- Panting at rest, or pacing at night.
- Licking one spot over and over.
- Turning away from a touch they used to lean into.

## In a cat

- No longer jumping up, or getting there in stages.
- A matted coat, or one patch groomed bare.
- Hiding, or sitting hunched with narrowed eyes.
- Going beside the litter tray and not in it.
- A shorter temper.

A purr or a wagging tail doesn’t rule pain out. Nor does a good appetite. Rabbits, guinea pigs and
birds hide pain better still, and if one of them stops eating, call a vet the same day.

> **Never give a painkiller from your own cupboard.** Ordinary ones, such as ibuprofen and
> paracetamol (acetaminophen), can kill a dog or a cat. Don’t share medicine between pets, either.
> If it has already happened, call a vet now.

## Helping your vet to see it

Many animals walk into the clinic looking years younger, because nerves cover a great deal. Take a
short video at home of them getting up, walking away from you and trying a step. Note the time of
day when things seem worst.

If they already have pain relief and you think it isn’t enough, say so, and don’t change the amount
yourself. There is often something else to try.

If you are reading this and realising that they may have been sore for a while, be gentle with
yourself. They are very good at hiding it. You have noticed now.
`,
};
