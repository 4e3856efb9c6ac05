import { object } from 'yup';

import type { Day } from '../days';
import { day, optionalText, wholeNumber } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';
import { petKey } from '../pets/kinds';
import { Refusal } from '../refusals';
import { defineKind } from '../sync/defineKind';
import { SCORE_ITEMS, scoreDay, TOP_SCORE } from './scoring';
import type { DayStatus, ScoreItem, Scores } from './scoring';

/** What trends and reports read of an assessment. */
export type ScoredDay = {
  day: Day;
  scores: Scores;
  total: number;
  dayStatus: DayStatus;
  note: string | null;
};

const score = wholeNumber(0, TOP_SCORE, 'Please choose a score.');
const scoreFields = Object.fromEntries(SCORE_ITEMS.map((item) => [item, score]));

export const assessmentKind = defineKind({
  stream: 'pet',
  path: '/pets/:petId/assessments/:day',
  key: petKey.shape({ day: day() }),
  content: object({
    scores: object(scoreFields as Record<ScoreItem, typeof score>).required(
      'Please score all seven items.',
    ),
    note: optionalText(MOST_CHARACTERS.assessmentNote),
  }),
  keptText: 'note',
  derive: ({ scores }) => scoreDay(scores),
});

export function assertDayHasCome(loggedDay: Day, today: Day): void {
  if (loggedDay > today) throw Refusal.ofField('day', 'A day in the future can’t be logged yet.');
}
