import type { Post, PostFilter } from '@sunpatch/rules/community/posts';
import { useMemo } from 'react';

import { useItems, useRefreshOnReturn } from '@/features/remote';
import type { PagedQuery } from '@/features/remote';
import { useSavedCopy } from '@/services/api/useSavedCopy';
import { useMemberSelector } from '@/services/store';
import { usePreference } from '@/sync';

import { postsApi } from '../services/postsApi';
import { resolvePost, selectPosts } from '../slice';

export type Feed = { query: PagedQuery; items: Post[] | undefined; onRefresh: () => unknown };

const MAX_SAVED_POST_COUNT = 20;
const STALE_AFTER_SECONDS = 60;

function useResolvedPosts(posts: readonly Post[] | undefined): Post[] | undefined {
  const postsState = useMemberSelector(selectPosts);
  return useMemo(
    () => posts?.flatMap((post) => resolvePost(postsState, post) ?? []),
    [posts, postsState],
  );
}

function getCacheKey({ q, author, condition, type, without }: PostFilter): string {
  return q ? 'search/none' : `feed/${[author, condition, type, without].join()}`;
}

/** Posts from the server, or the saved first page until they load. Search results are not saved. */
export function useFeed(requestedFilter: PostFilter): Feed {
  const isMuteEnabled = usePreference('mute_memorial_posts').enabled;
  const omitsMemorials = isMuteEnabled && !requestedFilter.type && !requestedFilter.author;
  const filter: PostFilter = {
    ...requestedFilter,
    without: omitsMemorials ? 'memorial' : undefined,
  };
  const query = postsApi.useFeedInfiniteQuery(filter, {
    refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  });

  const fetchedPosts = useResolvedPosts(useItems(query.currentData));
  const postsToSave = useMemo(
    () => (requestedFilter.q ? undefined : fetchedPosts?.slice(0, MAX_SAVED_POST_COUNT)),
    [requestedFilter.q, fetchedPosts],
  );
  const savedPosts = useResolvedPosts(useSavedCopy(getCacheKey(filter), postsToSave));

  // A refetch shifts the rows, so it is skipped once the member has scrolled past the first page.
  useRefreshOnReturn(() => {
    const isStale = Date.now() - (query.fulfilledTimeStamp ?? 0) > STALE_AFTER_SECONDS * 1000;
    const pageCount = query.currentData?.pages.length ?? 0;
    if (isStale && pageCount <= 1) void query.refetch();
  });

  return {
    query,
    items: fetchedPosts ?? savedPosts,
    onRefresh: () => query.refetch({ refetchCachedPages: false }),
  };
}
