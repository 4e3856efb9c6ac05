import type { ArticleContent } from '../../types';
import { keepsakes } from './keepsakes';

export const cremationAndBurial: ArticleContent = {
  id: '1c69d8f7-2e05-4ab1-97d3-50f8a4e6c2b9',
  title: 'Cremation and burial',
  summary: 'The choices, and what to ask before you make one.',
  relatedId: keepsakes.id,
  body: `
Some people need their pet home again. Others feel that what they loved has already gone, and want
nothing back. What you choose, and what you spend, is no measure of how much they mattered.

## Kinds of cremation

- **Private.** Your pet is cremated alone, and their ashes come back to you.
- **Partitioned.** Several pets are cremated at once, kept apart. You receive ashes, but a little
  mixing can happen.
- **Communal.** Pets are cremated together, and no ashes are returned. It usually costs least.
- **Water cremation.** Offered in some places, this uses warm water and alkali in place of flame.
  You can still have ashes.

Companies use these words differently, and “individual” doesn’t always mean alone. It is fine to
ask:

- Will mine be the only animal in the chamber?
- How do you keep track of who is who?
- Where will they be until then, and when will the ashes be ready?
- What does the price include?

## Burial

A pet cemetery gives you a place to visit even if you move house. Ask about yearly fees, and what
protects the land in future.

Burial at home isn’t allowed everywhere. Check the local law, and get the landowner’s permission.
Keep well away from wells, streams and ground that floods, and find out where pipes and cables run.
Ask your local authority how deep the grave must be. Wrap them in cotton or wool, and cover the
place with something heavy.

> **The medicines used for euthanasia stay in the body for years.** They can kill a pet or wild
> animal that digs there. Talk to your vet before burying a pet who was euthanised, had chemotherapy
> or had an infectious illness.

## If you can’t decide

Ask your clinic how long they can keep your pet. A few days is often possible. If you think you
might want ashes, choose a cremation that returns them. They can wait on a shelf for as long as you
need.
`,
};
