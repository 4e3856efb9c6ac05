import type { ArticleContent } from '../../types';
import { writingATribute } from './writingATribute';

export const guilt: ArticleContent = {
  id: '93e4a7b6-d150-482f-ac68-2f7b9e3c05d1',
  title: 'Guilt and second-guessing',
  summary: 'Too soon, too late, and all the if-onlys.',
  relatedId: writingATribute.id,
  body: `
I waited too long. I gave up too soon. I should have noticed, should have asked, should have been
there. Many people believe several of these at once, even the ones that contradict each other.

Guilt is one of the commonest parts of losing a pet. You decided everything for them, from breakfast
onwards, so it can feel as though you must have decided this as well. But feeling guilty is not
evidence that you did wrong.

## You know the ending now

Looking back, the signs stand in a neat row: the skipped meal, the quiet afternoon. At the time they
were scattered among a hundred other skipped meals and quiet afternoons that meant nothing. The
person who made those choices didn’t know what you know today.

If you chose euthanasia, you did not choose for them to be old or ill. That was already happening.
What was left to you was some say in how it went.

If money set a limit, it does for almost everyone. Your pet never knew what else might have been
bought. They knew who came when they called.

## Things that can help

- **Write down what you knew then,** and what you were hoping for when you chose.
- **Ask your vet.** It is fine to ring weeks later with the question that keeps you awake.
- **Hear it as a friend’s story.** Notice what you would say to them.
- **Write to your pet.** Say sorry if you need to. Then tell them the rest, too.

## If something did go wrong

Sometimes there really was a gate left open, or a visit put off. You can regret that deeply and
still be someone who loved them well. You would never have chosen it, and one moment doesn’t
outweigh the years.

> If the same thoughts go round for weeks, or keep you from sleeping or working, talk to your doctor,
> a counsellor or a pet loss line. They will have heard it before.

Letting the guilt go, when you can, will not mean letting them go.
`,
};
