import { compareText } from '../days';
import type { Day } from '../days';
import type { Enjoyment } from './kinds';

export type FavouriteMark = { favouriteId: string; day: Day; enjoyment: Enjoyment };

/** A run of marks that all say the same. */
export type Spell = { enjoyment: Enjoyment; from: Day; to: Day };

/** How one favourite thing has gone over time, newest first. */
export function spellsOf(favouriteId: string, marks: readonly FavouriteMark[]): Spell[] {
  const own = marks
    .filter((mark) => mark.favouriteId === favouriteId)
    .sort((a, b) => compareText(b.day, a.day));
  const spells: Spell[] = [];
  for (const { day, enjoyment } of own) {
    const later = spells.at(-1);
    if (later?.enjoyment === enjoyment) later.from = day;
    else spells.push({ enjoyment, from: day, to: day });
  }
  return spells;
}
