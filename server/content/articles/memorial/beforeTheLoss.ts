import type { ArticleContent } from '../../types';

export const beforeTheLoss: ArticleContent = {
  id: '57b0c3e8-8f4a-4167-b9e2-c6d1f05a938b',
  title: 'Grieving before the loss',
  summary: 'Missing them while they are still beside you.',
  body: `
They are asleep at your feet, and you are crying because one day they won’t be. You stand in the
shop, wondering whether to buy the large bag of food. Each morning you watch for the rise of their
side before you do anything else.

This is grief, arriving early. It often begins with a diagnosis, or on the day they first can’t
manage the stairs. It doesn’t mean that you have given up on them.

## Some of the loss has already happened

The long walks may be over, or the weight on the end of the bed, or the greeting at the door. Those
are real things to miss. Other people may not see it, since your pet is still here, and that can
make it lonely.

Hope and dread can change places several times a day, depending on how much breakfast was eaten. It
is very tiring. You may catch yourself wishing that you simply knew when.

## Living in the meantime

- **Make the plan, then put it away.** Once the hard choices are written down, you needn’t keep
  rehearsing them.
- **Give the worry somewhere to go.** Keep a list of questions for the vet, and add to it at night
  in place of searching.
- **Keep it small.** They don’t need a grand last adventure. They would probably like you to sit on
  the floor.
- **Say it now.** Tell them what they have been to you. They have always liked your voice.
- **Tell someone.** Pet loss lines welcome calls before a death, too.

You will not treasure every moment. Nobody can. You will still be busy, or bored, or cross about
the carpet, and that is just what living together is.

> Your pet isn’t counting the days. As far as we can tell, they have this afternoon: a warm place,
> something good to smell, and you nearby.

When you find that you have run ahead to the end again, put a hand on them. They are warm. It is
still today.
`,
};
