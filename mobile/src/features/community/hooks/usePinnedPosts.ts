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
  useRefreshOnReturn(() => query.isUninitialized || query.refetch());
  const [kept, keep] = useKept<Titles>('pinnedPosts');
  const answer = query.isFetching || query.isError ? undefined : query.currentData;

  const titles = useMemberSelector((state): Titles => {
    if (answer) return Object.fromEntries(answer.map(({ id, title }) => [id, title]));
    const { latest } = selectPosts(state);
    const known = ids.map((id) => {
      const post = latest[id]?.post;
      if (post === null || post?.hidden) return [id];
      // A post that the server's last answer left out stays out, whatever an older list held.
      return [id, kept?.[id] ?? (query.currentData ? undefined : post?.title)];
    });
    return Object.fromEntries(known.filter(([, title]) => title));
  }, shallowEqual);

  useEffect(() => {
    if (!shallowEqual(titles, kept ?? {})) keep(titles);
  }, [titles, kept, keep]);

  return ids.flatMap((id) => (titles[id] ? [{ id, title: titles[id] }] : []));
}
