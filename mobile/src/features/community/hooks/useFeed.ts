import type { Post, PostFilter } from '@sunpatch/rules/community/posts';
import { useMemo } from 'react';

import { useItems, useRefreshOnReturn } from '@/features/remote';
import type { PagedQuery } from '@/features/remote';
import { useSavedCopy } from '@/services/api/useSavedCopy';
import { useMemberSelector } from '@/services/store';
import { usePreference } from '@/sync';

import { postsApi } from '../services/postsApi';
import { freshest, selectPosts } from '../slice';

export type Feed = { query: PagedQuery; items: Post[] | undefined; onRefresh: () => unknown };

const MOST_SAVED_POSTS = 20;
const STALE_AFTER_SECONDS = 60;

function useFreshest(copies: readonly Post[] | undefined): Post[] | undefined {
  const known = useMemberSelector(selectPosts);
  return useMemo(() => copies?.flatMap((copy) => freshest(known, copy) ?? []), [copies, known]);
}

function copyName({ q, author, condition, type, without }: PostFilter): string {
  if (q) return 'search/none';
  return author ? `member/${author}/posts` : `feed/${[condition, type, without].join()}`;
}

/** Posts from the server, or the saved first page until they come. Searches are not saved. */
export function useFeed(asked: PostFilter): Feed {
  const isMuted = usePreference('mute_memorial_posts').enabled && !asked.type && !asked.author;
  const filter: PostFilter = { ...asked, without: isMuted ? 'memorial' : undefined };
  const query = postsApi.useFeedInfiniteQuery(filter, {
    refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  });

  const live = useFreshest(useItems(query.currentData));
  const toSave = useMemo(
    () => (asked.q ? undefined : live?.slice(0, MOST_SAVED_POSTS)),
    [asked.q, live],
  );
  const saved = useFreshest(useSavedCopy(copyName(filter), toSave));

  // Someone far down the list keeps their place.
  useRefreshOnReturn(() => {
    const isStale = Date.now() - (query.fulfilledTimeStamp ?? 0) > STALE_AFTER_SECONDS * 1000;
    if (isStale && (query.currentData?.pages.length ?? 0) <= 1) void query.refetch();
  });

  return {
    query,
    items: live ?? saved,
    onRefresh: () => query.refetch({ refetchCachedPages: false }),
  };
}
