import type { Post, Reaction } from '@sunpatch/rules/community/posts';

import type { MemberThunk } from '@/services/store';

import { postActions, selectPosts } from '../slice';
import { postsApi } from './postsApi';

/**
 * Applies a reaction optimistically and sends it. Requests for one post and `kind` are serialized,
 * and the last `isActive` value wins. A failure rolls back to the last confirmed state.
 */
export function sendReaction(
  postId: string,
  kind: Reaction,
  isActive: boolean,
): MemberThunk<Promise<void>> {
  return async (dispatch, getState, { client }) => {
    const getPendingState = (): boolean | undefined =>
      selectPosts(getState()).pendingReactions[postId]?.[kind];
    const hasRequestInFlight = getPendingState() !== undefined;
    dispatch(postActions.setPendingReaction({ postId, kind, isActive }));
    if (hasRequestInFlight) return;

    const url = `/posts/${postId}/reactions/${kind}`;
    try {
      let sentState: boolean | undefined;
      while (sentState !== getPendingState()) {
        sentState = getPendingState();
        const { data } = await client.request<Post>({ method: sentState ? 'PUT' : 'DELETE', url });
        dispatch(postActions.storePost(data));
      }
    } catch (error) {
      // The post may be unavailable, or the reaction stored and only the response lost.
      dispatch(postsApi.util.invalidateTags([{ type: 'Post', id: postId }]));
      throw error;
    } finally {
      dispatch(postActions.setPendingReaction({ postId, kind, isActive: undefined }));
    }
  };
}
