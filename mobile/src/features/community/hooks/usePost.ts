import type { Post } from '@sunpatch/rules/community/posts';
import { useMemo } from 'react';

import { useSavedCopy } from '@/services/api/useSavedCopy';
import { useMemberSelector } from '@/services/store';

import { postsApi } from '../services/postsApi';
import { freshest, selectPosts } from '../slice';

export type SoughtPost = {
  /** Null if it is gone, and undefined until that or the post is known. */
  post: Post | null | undefined;
  error: unknown;
  onRetry: () => unknown;
};

/** A post at once from any list that showed it, or from its saved copy, and then from the server. */
export function usePost(id: string): SoughtPost {
  const { error, isFetching, refetch } = postsApi.usePostQuery(id, {
    refetchOnMountOrArgChange: true,
  });
  const known = useMemberSelector(selectPosts);
  const sighting = useSavedCopy(`post/${id}`, known.latest[id]);
  const post = useMemo(() => sighting?.post && freshest(known, sighting.post), [known, sighting]);
  return { post, error: isFetching ? undefined : error, onRetry: refetch };
}
