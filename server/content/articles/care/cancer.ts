import type { ArticleContent } from '../../types';
import { noticingPain } from './noticingPain';

export const cancer: ArticleContent = {
  id: 'b95a0e72-c8d4-41f6-a37b-62e9d4f108ac',
  title: 'Living with cancer',
  summary: 'Questions to ask, and staying safe during treatment.',
  relatedId: noticingPain.id,
  body: `
Most people hear very little after the word itself. It is fine to ring back and ask for all of it
again. Your pet, meanwhile, has not had any news. They know only how today feels, and that is a good
thing to steer by.

## Questions to ask

- Is the aim to cure it, to slow it, or to keep them comfortable?
- What is likely with treatment, and without?
- How many visits would it take, and what would it cost?
- What would an emergency look like with this kind of cancer?
- Can we start, and stop if it doesn’t suit them?

Choosing comfort care alone is a real choice, and there is plenty that a vet can do within it.

## If they have chemotherapy

Treatment for animals is usually planned to keep side effects mild. The medicines are still
hazardous to people, so follow your clinic’s instructions closely.

- **Wear disposable gloves** to handle the pills. Never split or crush them.
- **Wear gloves to clear up** urine, stool, vomit and litter, for as many days as the clinic says.
- Wash soiled bedding on its own, and then wash your hands.
- Store the pills away from food, children and other pets.
- Anyone who is pregnant, breastfeeding or has a weak immune system should leave these jobs to
  someone else.

You can still stroke them and sit with them as you always have.

> **A fever during chemotherapy is urgent.** If they feel hot, are shivering or are suddenly weak
> and listless, call at once, day or night. Call too for pale gums, collapse, bleeding, trouble
> breathing, or repeated vomiting or diarrhoea.

## From day to day

Watch appetite, sleep, comfort and whether they still come to find you. Mention pain or nausea
early, when they are easiest to ease.

Any length of time you have been given is an estimate drawn from many animals. Yours may have more,
or less. If there is something you want to do together, do it on the next good day.
`,
};
