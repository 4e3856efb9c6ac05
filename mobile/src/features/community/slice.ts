import { createSelector, createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { REACTIONS } from '@sunpatch/rules/community/posts';
import type { Post, Reaction } from '@sunpatch/rules/community/posts';
import { withReaction } from '@sunpatch/rules/community/reactions';

import { isNotFound } from '@/features/remote';
import { safetyApi } from '@/features/safety';
import { rootReducer } from '@/services/store';
import type { MemberState } from '@/services/store';

import { postsApi } from './services/postsApi';

/** `post` is null once it is unavailable. Only a response newer than `asOf` replaces a snapshot. */
export type PostSnapshot = { asOf: string; post: Post | null };

export type PostsState = {
  /** The newest snapshot of each post from any response, by id, so that all lists agree. */
  latest: Record<string, PostSnapshot>;
  /** Optimistic reaction states that the server has not confirmed, by post id. */
  pendingReactions: Record<string, Partial<Record<Reaction, boolean>>>;
};

/** An undefined `isActive` clears the pending state. */
type PendingReaction = { postId: string; kind: Reaction; isActive: boolean | undefined };

const MAX_TIMESTAMP = '9999-12-31T23:59:59.999Z';

function storeSnapshots(state: PostsState, posts: readonly Post[]): void {
  // Reading through `original` avoids an Immer proxy for each post.
  const { latest } = original(state)!;
  for (const post of posts) {
    const storedAsOf = latest[post.id]?.asOf ?? '';
    if (post.asOf > storedAsOf) state.latest[post.id] = { asOf: post.asOf, post };
  }
}

const { feed, post: postById, publishPost, editPost, deletePost } = postsApi.endpoints;

const slice = createSlice({
  name: 'posts',
  initialState: { latest: {}, pendingReactions: {} } as PostsState,
  reducers: {
    storePost: (state, { payload }: PayloadAction<Post>) => storeSnapshots(state, [payload]),
    markUnavailable({ latest }, { payload: posts }: PayloadAction<Post[]>) {
      for (const { id, asOf } of posts) {
        const storedAsOf = latest[id]?.asOf ?? '';
        latest[id] = { asOf: asOf > storedAsOf ? asOf : storedAsOf, post: null };
      }
    },
    setPendingReaction({ pendingReactions }, { payload }: PayloadAction<PendingReaction>) {
      const { postId, kind, isActive } = payload;
      pendingReactions[postId] = { ...pendingReactions[postId], [kind]: isActive };
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(feed.matchFulfilled, (state, { payload }) => {
        const posts = payload.pages.flatMap(({ items }) => items);
        storeSnapshots(state, posts);
      })
      .addMatcher(
        isAnyOf(postById.matchFulfilled, publishPost.matchFulfilled, editPost.matchFulfilled),
        (state, { payload }) => storeSnapshots(state, [payload]),
      )
      .addMatcher(postById.matchRejected, ({ latest }, { payload, meta }) => {
        const id = meta.arg.originalArgs;
        if (isNotFound(payload)) latest[id] = { asOf: latest[id]?.asOf ?? '', post: null };
      })
      .addMatcher(deletePost.matchFulfilled, ({ latest }, { meta }) => {
        latest[meta.arg.originalArgs] = { asOf: MAX_TIMESTAMP, post: null };
      })
      .addMatcher(safetyApi.endpoints.setBlocked.matchFulfilled, ({ latest }, { meta }) => {
        const { memberId, blocked } = meta.arg.originalArgs;
        if (!blocked) return;
        for (const snapshot of Object.values(latest)) {
          if (snapshot.post?.author.id === memberId) snapshot.post = null;
        }
      }),
}).injectInto(rootReducer);

export const postActions = slice.actions;

export function selectPosts(state: MemberState): PostsState {
  return slice.selectSlice(state as MemberState & { posts?: PostsState });
}

export const selectUnavailablePostIds = createSelector(
  [(state: MemberState) => selectPosts(state).latest],
  (latest): string[] => Object.keys(latest).filter((id) => latest[id]?.post === null),
);

/** Returns the newest version of `cachedPost` with pending reactions applied, or null if unavailable. */
export function resolvePost(state: PostsState, cachedPost: Post): Post | null {
  const snapshot = state.latest[cachedPost.id];
  let post = snapshot && snapshot.asOf >= cachedPost.asOf ? snapshot.post : cachedPost;
  if (!post) return null;
  for (const kind of REACTIONS) {
    const isActive = state.pendingReactions[cachedPost.id]?.[kind];
    if (isActive !== undefined) post = withReaction(post, kind, isActive);
  }
  return post;
}
