import type { Post } from '@sunpatch/rules/community/posts';

import { readCopies, saveCopy } from '@/services/api/useSavedCopy';
import type { MemberThunk } from '@/services/store';

import { postActions } from '../slice';
import type { PostSnapshot } from '../slice';
import { postsApi } from './postsApi';

/** Marks each post saved for offline use as unavailable if the server no longer returns it. */
export function revalidateSavedPosts(): MemberThunk<Promise<void>> {
  return async (dispatch, _getState, { memberId }) => {
    const feeds = await dispatch(readCopies<Post[]>('feed'));
    const snapshots = await dispatch(readCopies<PostSnapshot>('post'));
    const savedPosts = [
      ...feeds.flatMap(({ value }) => value),
      ...snapshots.flatMap(({ value }) => value.post ?? []),
    ];
    // `postTitles` omits a hidden post even for its author, who can still read it.
    const postsToCheck = savedPosts.filter(({ author }) => author.id !== memberId);

    const ids = [...new Set(postsToCheck.map(({ id }) => id))];
    const { data: titles, isSuccess } = await dispatch(
      postsApi.endpoints.postTitles.initiate(ids, { subscribe: false, forceRefetch: true }),
    );
    if (!isSuccess) return;

    const availableIds = new Set(titles.map(({ id }) => id));
    dispatch(postActions.markUnavailable(postsToCheck.filter(({ id }) => !availableIds.has(id))));
  };
}

/** Removes the posts in `ids`, and their comments, from every copy saved for offline use. */
export function removeSavedPosts(ids: readonly string[]): MemberThunk<Promise<void>> {
  return async (dispatch) => {
    for (const { name, value: posts } of await dispatch(readCopies<Post[]>('feed'))) {
      const remainingPosts = posts.filter(({ id }) => !ids.includes(id));
      if (remainingPosts.length < posts.length) await dispatch(saveCopy(name, remainingPosts));
    }
    for (const id of ids) {
      await dispatch(saveCopy(`post/${id}`, undefined));
      await dispatch(saveCopy(`comments/${id}`, undefined));
    }
  };
}
