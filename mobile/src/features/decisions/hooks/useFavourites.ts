import { spellsOf } from '@sunpatch/rules/decisions/favourites';
import type { Spell } from '@sunpatch/rules/decisions/favourites';
import { useMemo } from 'react';

import { useRecords } from '@/sync';
import type { Saved } from '@/sync';

import { useJottings } from './useJottings';

export type Favourite = Saved<'favourite'> & { spells: Spell[] };

export function useFavourites(petId: string): { favourites: Favourite[]; ready: boolean } {
  const things = useJottings('favourite', petId);
  const { records: marks, ready } = useRecords('favouriteMark', { petId });
  const favourites = useMemo(
    () => things.map((thing) => ({ ...thing, spells: spellsOf(thing.id, marks) })),
    [things, marks],
  );
  return { favourites, ready };
}
