import type { Post, Reaction } from '@sunpatch/rules/community/posts';

import type { MemberThunk } from '@/services/store';

import { postActions, selectPosts } from '../slice';

/**
 * Shows a reaction at once, and sends it. One request is open at a time, and the last choice
 * made meanwhile follows it. If the server refuses, the post goes back to what it last confirmed.
 */
export function react(postId: string, kind: Reaction, on: boolean): MemberThunk<Promise<void>> {
  return async (dispatch, getState, { client }) => {
    const wish = (): boolean | undefined => selectPosts(getState()).wanted[postId]?.[kind];
    const isSending = wish() !== undefined;
    dispatch(postActions.wished({ postId, kind, on }));
    if (isSending) return;

    try {
      let sent: boolean | undefined;
      while (sent !== wish()) {
        sent = wish();
        const url = `/posts/${postId}/reactions/${kind}`;
        const { data } = await client.request<Post>({ method: sent ? 'PUT' : 'DELETE', url });
        dispatch(postActions.seen(data));
      }
    } finally {
      dispatch(postActions.wished({ postId, kind, on: undefined }));
    }
  };
}
