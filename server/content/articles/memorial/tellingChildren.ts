import type { ArticleContent } from '../../types';
import { keepsakes } from './keepsakes';

export const tellingChildren: ArticleContent = {
  id: 'cb2f9146-70d8-4e5c-83a7-1e9a6d4b2f05',
  title: 'Telling children',
  summary: 'Honest, simple words, and room for questions.',
  relatedId: keepsakes.id,
  body: `
This may be the first death a child has known, and you can’t make it painless. What you can do is
show them that it may be talked about, and that nobody has to be sad alone.

Choose a quiet, familiar place. If the death is expected, tell them beforehand, so that they can
say goodbye. Say a little, then let their questions lead.

## Use the real words

“Put to sleep” can make a young child afraid of bedtime. “Went away” leaves them waiting, or
wondering what they did. “Died” is harder to say, and easier to understand.

> “Pepper was very old and very ill, and the vet couldn’t make her better. She died today. That means
> her body has stopped working, and she can’t come back. Nothing hurts her now. It wasn’t anybody’s
> fault.”

For euthanasia, you might add that the vet gave a special medicine which helped her die gently, and
that it is nothing like the medicine children take. Share your family’s beliefs if you have them. “I
don’t know” is a good answer too.

## At different ages

- **Small children** may ask again and again when the pet is coming home. Give the same calm answer.
- **School-age children** may want blunt details, or worry that you will die too. Some privately
  believe that they caused it.
- **Teenagers** may not remember life without this animal. They may want a say in the decisions, and
  may prefer to talk to friends.

Children often grieve in short bursts, sobbing one minute and playing the next. Both are real.

## Give them something to do

They could draw a picture, choose a photo or help to plant something. If an older child asks to be
there at the end, explain what they will see, and bring an adult who can leave with them. Never
insist.

It is all right for them to see you cry. Tell their teacher what has happened. If sleep, school or
worry is still difficult after several weeks, talk to their doctor.
`,
};
