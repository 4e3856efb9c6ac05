import type { ArticleContent } from '../../types';
import { writingATribute } from './writingATribute';

export const anniversaries: ArticleContent = {
  id: '26f4b8c1-e97d-4308-bc52-d4a07f1e693a',
  title: 'Anniversaries',
  summary: 'When the date comes round, and when grief comes without one.',
  relatedId: writingATribute.id,
  body: `
Sometimes you feel it before you know why. The light is at a certain angle, or the same flowers are
out, and you have been low for a week before you look at the calendar.

Birthdays, the day they came home and the day they died can all bring grief close again. So can
things with no date: the first snow, a tennis ball under the sofa, a photo that your phone decides to
show you. A hard day after many easier ones doesn’t put you back at the beginning.

## Before the day

Many people find the days leading up to it worse than the day itself. It can help to make a loose
plan, and to feel free to drop it. Tell one person that the date is coming, since others are
unlikely to remember, even those who care.

## Ways to mark it

- Walk their walk, or sit in their spot.
- Look through photographs from the middle of their life, when they were well.
- Add a line to their tribute.
- Ring someone who knew them, and swap stories.
- Take food or old towels to a shelter.

You might prefer to keep the day you met, and let the day they died go by. You might keep none. And
if one year you notice that the date has passed without you, that is no betrayal. They have become
part of every day, and need one of their own a little less.

> Sunpatch won’t remind you of these dates unless you ask. If you would like a quiet note on the day,
> turn on **Memorial anniversaries** in Settings. You can turn it off again at any time.

## How long it takes

There is no timetable. For most people the waves come further apart, and in time a memory brings a
smile before it brings the ache. If many months have gone by and grief still fills most of your
days, a doctor or counsellor can help.

Being happy again takes nothing from them. Nor does loving another animal. You are good at it
because of this one.
`,
};
