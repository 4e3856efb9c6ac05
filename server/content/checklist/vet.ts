import { dailyScore } from '../articles/care/dailyScore';
import { noticingPain } from '../articles/care/noticingPain';
import { wonderingWhen } from '../articles/care/wonderingWhen';
import type { ChecklistItemContent } from '../types';

export const vet: ChecklistItemContent[] = [
  {
    id: 'what-to-expect',
    text: 'Ask what is likely to happen next',
    why: 'A change is less frightening when you have been told it may come.',
  },
  {
    id: 'every-option',
    text: 'Talk through treatment, hospice care and euthanasia',
    why: 'For each one, ask what an ordinary day would be like for your pet.',
  },
  {
    id: 'pain-plan',
    text: 'Ask how pain would show, and what to do',
    why: 'Animals often hurt quietly, and each illness has its own signs.',
    articleId: noticingPain.id,
  },
  {
    id: 'natural-death',
    text: 'Ask what a natural death would be like',
    why: 'It is not always peaceful, and it still needs comfort care from a vet.',
    articleId: wonderingWhen.id,
  },
  {
    id: 'the-window',
    text: 'Talk about how you’ll know',
    why: 'There is usually a stretch of time when the choice is kind, not one right day.',
    articleId: wonderingWhen.id,
  },
  {
    id: 'costs',
    text: 'Ask what each choice would cost',
    why: 'An estimate now means that money won’t surprise you at the worst moment.',
  },
  {
    id: 'share-report',
    text: 'Share a vet report before the next visit',
    why: 'Many pets perk up at the clinic. Your record shows how things are at home.',
    articleId: dailyScore.id,
  },
];
