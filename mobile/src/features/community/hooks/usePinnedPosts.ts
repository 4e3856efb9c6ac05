import type { PostTitle } from '@sunpatch/rules/community/posts';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { useRefreshOnReturn } from '@/features/remote';
import { useKept } from '@/services/storage/useKept';
import { useMemberSelector } from '@/services/store';

import { postsApi } from '../services/postsApi';
import { selectPosts } from '../slice';

type Titles = Record<string, string>;

/** The titles of those posts that the member may still see, in the order given. Works offline. */
export function usePinnedPosts(ids: readonly string[]): PostTitle[] {
  const query = postsApi.usePostTitlesQuery([...ids].sort(), {
    skip: ids.length === 0,
    refetchOnMountOrArgChange: true,
  });
  useRefreshOnReturn(() => {
    if (!query.isUninitialized) void query.refetch();
  });
  const [savedTitles, setSavedTitles] = useKept<Titles>('pinnedPosts');
  const freshPosts = query.isFetching || query.isError ? undefined : query.currentData;

  const titles = useMemberSelector((state): Titles => {
    if (freshPosts) return Object.fromEntries(freshPosts.map(({ id, title }) => [id, title]));

    const cachedTitles: Titles = {};
    for (const id of ids) {
      const post = selectPosts(state).latest[id]?.post;
      if (post === null || post?.hidden) continue;
      // The last response overrides the store, which can still hold a post that it omitted.
      const title = savedTitles?.[id] ?? (query.currentData ? undefined : post?.title);
      if (title) cachedTitles[id] = title;
    }
    return cachedTitles;
  }, shallowEqual);

  useEffect(() => {
    if (!shallowEqual(titles, savedTitles ?? {})) setSavedTitles(titles);
  }, [titles, savedTitles, setSavedTitles]);

  return ids.flatMap((id) => (titles[id] ? [{ id, title: titles[id] }] : []));
}
