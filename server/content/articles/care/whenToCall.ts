import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';

import type { ArticleContent } from '../../types';
import { noticingPain } from './noticingPain';

export const whenToCall: ArticleContent = {
  id: ARTICLE_IDS.whenToCall,
  title: 'When to call the vet at once',
  summary: 'The signs that shouldn’t wait until morning.',
  relatedId: noticingPain.id,
  body: `
With an old pet you get used to watching and waiting, and often that is right. The signs below are
different. If you see one, call now, whatever the hour.

## Call straight away for

- **Trouble breathing,** or a cat breathing through its mouth.
- **Collapse,** or a seizure.
- **Severe pain:** crying out, trembling, or not letting you near.
- **Straining to pass urine,** with little or nothing coming.
- **Legs that suddenly won’t move.**
- **Bleeding** that is heavy, or hasn’t stopped in five minutes.
- **A swollen belly with retching,** even if nothing comes up.
- **Anything poisonous,** including a person’s medicine or too much of their own.
- **Heatstroke:** heavy panting, drooling or weakness after being somewhere warm.
- **An injured eye.**
- **Vomiting or diarrhoea** more than twice in a day.
- **A whole day without drinking.**

> No list covers everything. If something feels badly wrong and you can’t say what, that is reason
> enough to call.

## On the phone

If your clinic is closed, listen to the whole message. It usually says who is on call.

Say what you can see and when it began. Then give your pet’s age, their conditions and their
medicines. If they have swallowed something, have the packet in your hand. Don’t give any medicine,
or try to make them vomit, unless the vet tells you to.

## On the way

Call before you set off, so that they are ready for you. A blanket makes a stretcher for a large
dog. A cat or a small dog is safest in a carrier with a towel in it. Even the gentlest animal may
bite when hurt or frightened, so move slowly and keep your face back.

Let someone else drive if you can.

And if it turns out to be nothing much, you have not wasted anyone’s time. You get to take them
home.
`,
};
