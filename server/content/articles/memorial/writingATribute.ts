import { ARTICLE_IDS } from '@sunpatch/rules/plan/resources';

import type { ArticleContent } from '../../types';
import { keepsakes } from './keepsakes';

export const writingATribute: ArticleContent = {
  id: ARTICLE_IDS.writingATribute,
  title: 'Writing a tribute',
  summary: 'You don’t need to be a writer. You only need to have known them.',
  relatedId: keepsakes.id,
  body: `
It is tempting to begin with the largest thing: that they were the best dog, or that there will
never be another cat like her. It is true, and then it is hard to know what comes next.

Try beginning with something small. The ear that never stood up. The way he carried one shoe to the
door, and never chewed it. Small things are where they still are, and they are the ones you will be
glad you wrote down.

## If the page is blank

Answer any one of these, as you would to a friend.

- How did you meet, and who chose whom?
- What did you really call them?
- Where did they sleep, and where were they supposed to?
- What was the worst thing they ever did?
- What were they afraid of? What were they sure of?
- What did they see you through?
- What do you still catch yourself doing?

## A shape, if you want one

Say how they came. Give three things that were theirs alone. Finish with what you want to thank them
for.

> “You came for a weekend and stayed thirteen years. You hated the postman, loved the vet, and
> believed that every sandwich was partly yours. Thank you for getting me out of the house the winter
> I didn’t want to go.”

Many people find it easier to write to their pet than about them. It is fine to be funny. You can
leave the illness out altogether, since it was only the last page of a long book.

## In your own time

Three lines can be a whole tribute. If you can’t write yet, jot down single words as they come, or
talk, and let someone else take it down. Ask the family for their stories too. They will have some
that you never saw.

In Sunpatch, a tribute stays private unless you choose to share it. You can come back and add to it
whenever you remember something, and you will keep remembering things.
`,
};
