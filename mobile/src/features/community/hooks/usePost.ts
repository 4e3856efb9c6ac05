import type { Post } from '@sunpatch/rules/community/posts';
import { useMemo } from 'react';

import { useSavedCopy } from '@/services/api/useSavedCopy';
import { useMemberSelector } from '@/services/store';

import { postsApi } from '../services/postsApi';
import { resolvePost, selectPosts } from '../slice';

export type PostResult = {
  /** Null if it is deleted, hidden or by a blocked member. Undefined until loaded. */
  post: Post | null | undefined;
  error: unknown;
  onRetry: () => unknown;
};

/** Returns the post from the store or its saved copy at once, and refetches it. */
export function usePost(id: string): PostResult {
  const { error, isFetching, refetch } = postsApi.usePostQuery(id, {
    refetchOnMountOrArgChange: true,
  });
  const postsState = useMemberSelector(selectPosts);
  const snapshot = useSavedCopy(`post/${id}`, postsState.latest[id]);
  const post = useMemo(
    () => snapshot?.post && resolvePost(postsState, snapshot.post),
    [postsState, snapshot],
  );
  return { post, error: isFetching ? undefined : error, onRetry: refetch };
}
