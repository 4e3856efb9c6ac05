import type { ArticleContent } from '../../types';

export const keepsakes: ArticleContent = {
  id: 'e0d61a74-5b89-4c2e-a1f5-37c9b8e4d620',
  title: 'Keepsakes and ceremonies',
  summary: 'Something to hold, and a way to say goodbye.',
  body: `
When a person dies, there are customs to carry us along. When an animal dies, we are often back at
work the next morning. Making some small occasion of it is a way of saying that this life happened,
and that it mattered.

## Things to ask for in time

A few keepsakes can only be had before cremation or burial. Your clinic or crematorium will usually
help.

- A paw print, in clay or ink.
- A lock of fur, a whisker or a feather.
- Their collar and tag, or the blanket they were wrapped in.

If you aren’t sure, say yes, and put them in a drawer. If the chance has passed, you have lost nothing
of who they were. There is very likely some fur in the brush, and on your best coat.

## Things that can wait

- A box for the lead, the toy and the cards that people sent.
- A small printed book of photographs.
- Their tag on your key ring.
- A plant for their favourite spot. A pot can move house with you. If you have other animals, check
  that it is safe: lilies are deadly to cats.
- A gift to a shelter in their name.

## A simple ceremony

It can take five minutes, and you can be the only one there. Choose a place that was theirs. Light
a candle, or set down a stone. Say their name, tell one story, and thank them. Then do something
that marks the end: blow out the candle, walk the old route, or eat the toast that they would have
wanted half of.

Children often have good ideas about what should happen. Let them.

> Before scattering ashes, ask whoever owns the land, and check the local rules. Ashes are coarser
> than people expect, more like pale sand. Stand with the wind behind you. You can keep some back.

None of this has a deadline, and none of it is owed. If you want no objects and no occasion, you
will remember them just as well.
`,
};
