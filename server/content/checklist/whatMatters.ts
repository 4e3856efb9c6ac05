import { wonderingWhen } from '../articles/care/wonderingWhen';
import { yourself } from '../articles/care/yourself';
import type { ChecklistItemContent } from '../types';

export const whatMatters: ChecklistItemContent[] = [
  {
    id: 'good-day',
    text: 'Describe what a good day looks like',
    why: 'Change comes slowly. Your own words give you something to compare with.',
  },
  {
    id: 'favourite-things',
    text: 'Name the things they love most',
    why: 'Whether they still enjoy these tells you something that no test can.',
  },
  {
    id: 'spare-them',
    text: 'Write down what you want to spare them',
    why: 'It is easier to think about this on a calm day than on a frightening one.',
    articleId: wonderingWhen.id,
  },
  {
    id: 'money',
    text: 'Be honest about what you can spend',
    why: 'Everyone has a limit. Knowing yours lets your vet plan good care within it.',
  },
  {
    id: 'time-and-strength',
    text: 'Think about your own time and strength',
    why: 'Lifting, cleaning and broken nights are part of the picture. So are you.',
    articleId: yourself.id,
  },
  {
    id: 'who-decides',
    text: 'Agree who helps you decide',
    why: 'People who love the same animal can see different things. Talk early.',
  },
];
