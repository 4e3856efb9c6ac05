import type { Paged } from '@sunpatch/rules/paging';
import { useMemo } from 'react';

/** The `infiniteQueryOptions` of any list that the server pages. The first page has no cursor. */
export const BY_CURSOR = {
  initialPageParam: '',
  getNextPageParam: ({ nextCursor }: Paged<unknown>): string | null => nextCursor,
};

export function useItems<Item>(data: { pages: Paged<Item>[] } | undefined): Item[] | undefined {
  return useMemo(() => data?.pages.flatMap(({ items }) => items), [data]);
}
