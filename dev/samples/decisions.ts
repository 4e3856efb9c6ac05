import { localDay, shiftDay } from '@sunpatch/rules/days';
import type { Enjoyment } from '@sunpatch/rules/decisions/kinds';
import { favouriteMarks } from '@sunpatch/server/features/decisions/tables';
import type { ServerParts } from '@sunpatch/server/parts';
import { eq } from 'drizzle-orm';

import type { Cast } from './cast';

const MARKED_DAYS_AGO = [60, 32, 4];

const FAVOURITES: Record<string, Enjoyment[]> = {
  'The sunny spot by the window': ['still_enjoys', 'still_enjoys', 'still_enjoys'],
  'The walk to the gate': ['still_enjoys', 'still_enjoys', 'sometimes'],
  'Chasing his tennis ball': ['still_enjoys', 'sometimes', 'no_longer'],
};

const JOTTINGS = {
  favourites: Object.keys(FAVOURITES).map((text) => ({ text })),
  signs: [
    {
      text: 'When the hard days come close together, and he doesn’t bounce back.',
      watches: 'difficult',
      days: 3,
      within: 7,
    },
    { text: 'If he stops lifting his head when Alex comes in.' },
  ],
  'vet-questions': [
    { text: 'He is stiffest first thing in the morning. Is there more we can do?', asked: false },
    { text: 'Could feeling sick be why he leaves his breakfast?', asked: false },
    { text: 'Is the kidney food all right to warm up?', asked: true },
  ],
};

export async function seedDecisions({ sam }: Cast, { db }: ServerParts): Promise<void> {
  const pet = `/pets/${sam.idFor('biscuit')}`;
  for (const [folder, jottings] of Object.entries(JOTTINGS)) {
    for (const [index, content] of jottings.entries()) {
      const writtenAt = `2024-01-01T12:0${index}:00.000Z`;
      await sam.write(`${pet}/${folder}/${sam.idFor(content.text)}`, content, writtenAt);
    }
  }

  // Marks are keyed by day, so seeding them on a later day would add a second set.
  if (await db.$count(favouriteMarks, eq(favouriteMarks.userId, sam.id))) return;
  for (const [text, marks] of Object.entries(FAVOURITES)) {
    for (const [index, enjoyment] of marks.entries()) {
      const day = shiftDay(localDay(), -MARKED_DAYS_AGO[index]!);
      await sam.write(`${pet}/favourites/${sam.idFor(text)}/marks/${day}`, { enjoyment });
    }
  }
}
