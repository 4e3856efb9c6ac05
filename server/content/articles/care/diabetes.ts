import type { ArticleContent } from '../../types';
import { whenToCall } from './whenToCall';

export const diabetes: ArticleContent = {
  id: '0f3e9c68-5d21-4b7a-86c4-a9b17e52d3f0',
  title: 'Living with diabetes',
  summary: 'A steady routine, and how to recognise low blood sugar.',
  relatedId: whenToCall.id,
  body: `
Diabetes likes a dull life: the same food, the same walk and the same injections at about the same
times. It is a great deal to learn at first. For most people it becomes as ordinary as making tea.

## The emergency to know

Blood sugar can fall too low, especially after a missed meal, vomiting, unusual exercise or a dose
given twice. Look for:

- Weakness, or being unusually hard to wake.
- Wobbling, or seeming lost.
- Trembling or twitching.
- A seizure, or collapse.

> **If you see these, call a vet at once, and give no more insulin until you have spoken to them.**
> If your pet is alert and can swallow, offer food while you call. Never pour anything into the
> mouth of a pet who is unconscious or having a seizure.

Ask your vet now what to keep in the cupboard for this, and how to use it. Put the answer on the
fridge.

## Keeping doses straight

If more than one person gives injections, record each one as it is given. When you aren’t sure that
a dose went in, don’t repeat it. Ring the clinic.

Ask ahead of time what to do when they won’t eat, or vomit after a meal. Don’t change the amount
yourself. Store the insulin as its label says, and use only the syringes or pen meant for it.

## Signs that something has shifted

More thirst, more urine, weight loss or a sudden change in sight all deserve a call. So do weak back
legs in a cat. A diabetic pet who is vomiting, refusing food or very listless needs a vet urgently.

Needs change with age and other illnesses. A run of poor readings doesn’t mean that you have done
anything wrong.

## Your life, too

Twice a day, every day, is a real tie. Teach one other person, so that you can be ill or late or
away. If the timetable is more than you can manage, tell your vet. There may be more room in it
than you think.
`,
};
