import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';

import type { ArticleContent } from '../../types';
import { cremationAndBurial } from './cremationAndBurial';

export const diesAtHome: ArticleContent = {
  id: ARTICLE_IDS.diesAtHome,
  title: 'If your pet dies at home',
  summary: 'What to do, one step at a time.',
  relatedId: cremationAndBurial.id,
  body: `
If this has just happened, we are so sorry.

> **If you aren’t sure that they have died, call a vet now.** They will tell you how to check for
> breathing and a heartbeat. Small animals and reptiles that are cold or hibernating can be very
> still, so always ask.

If you are sure, nothing has to be done in the next few minutes. You can sit with them. You can
stroke them, and say what you want to say.

## What is normal

Their eyes may be open. There may be a twitch, or a sound like a sigh when they are moved. Fluid
may come from the mouth or nose, and the bladder and bowel may empty. Within a few hours the body
grows cool and stiff. None of this means that they suffered.

## When you are ready

- **Ask someone to come,** especially if your pet is heavy.
- **Lay down something waterproof,** with a towel or blanket on top. Wear gloves to clean up.
- **Curl them gently,** as if asleep, before stiffness sets in. It makes them easier to carry.
- **Wrap them** in the blanket.
- **Move them to the coolest place you have,** safe from other animals. Wrapped ice packs beside
  the body will help.

If you can’t face doing this, that is all right. Ask a friend, or ring for someone to collect them.

## Who to call

Ring your clinic, or its out-of-hours line. Clinics can often keep a body while you decide what you
would like, and many pet crematoriums will come to the house. Try to arrange this within a day, and
sooner in warm weather.

If you want to know why they died, tell the vet straight away, and keep the body cool but not frozen.
Before a burial at home, check the local rules.

## If you weren’t there

Many animals die in the night, or in the one hour when the house is empty. You could not have known
which hour it would be. They were at home, among the smells of the people they loved.
`,
};
