import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';

import type { ArticleContent } from '../../types';
import { beforeTheLoss } from '../memorial/beforeTheLoss';

export const yourself: ArticleContent = {
  id: ARTICLE_IDS.yourself,
  title: 'Looking after yourself',
  summary: 'Caring is work, even when it is done for love.',
  relatedId: beforeTheLoss.id,
  body: `
You sleep with one ear open. You plan the day around tablets, and hurry back from the shops. You
have washed the same blanket three times this week. If you were doing all this for a person, someone
would call you a carer and ask how you were.

Research has found more stress and low mood among people nursing a sick pet than among those whose
pets are well. If you are worn out, it is because this is wearing.

## Feelings people don’t mention

Irritation. Dread about money. Wishing, for a moment, that it were over, and then feeling ashamed.
These are very common, and they sit alongside love without cancelling it. Wanting the hard part to
end is not the same as wanting to lose them.

## Making the load lighter

- **Tell your vet what you can’t keep up.** Ask which parts matter most. A medicine may come in an
  easier form, or at an easier hour.
- **Ask for one definite thing.** People who say “let me know” often mean it. Try “Could you sit
  with her on Thursday morning?”
- **Write the routine down,** so that someone else can follow it.
- **Mind your back.** A sling or a ramp helps both of you.
- **Keep your own appointments,** and take your own medicines.

## Ten minutes off duty

Once a day, be with your pet without checking anything. No counting, no coaxing. Just sit the way
you used to, before you became the nurse. They probably miss that too.

And go out sometimes. Resting is part of how you keep going.

> If you can’t sleep or eat, or the days have begun to feel hopeless, please tell your own doctor.
> If you have thoughts of harming yourself, call a crisis line now. They answer day and night, and
> you will find one under **Talk to someone,** below.

Pet loss lines take calls before a death as well as after. You needn’t wait until things are worse.
`,
};
