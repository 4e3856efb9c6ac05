import { createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { REACTIONS } from '@sunpatch/rules/community/posts';
import type { Post, Reaction } from '@sunpatch/rules/community/posts';
import { withReaction } from '@sunpatch/rules/community/reactions';

import { isNotFound } from '@/features/remote';
import { safetyApi } from '@/features/safety';
import { rootReducer } from '@/services/store';
import type { MemberState } from '@/services/store';

import { postsApi } from './services/postsApi';

/** A post is null once it is gone. Only a reply newer than `asOf` can bring it back. */
type Sighting = { asOf: string; post: Post | null };

export type PostsState = {
  /** The newest word on each post from any reply, so that every list shows the same. */
  latest: Record<string, Sighting>;
  /** Reactions that the member has chosen and the server has yet to confirm. */
  wanted: Record<string, Partial<Record<Reaction, boolean>>>;
};

export type Wish = { postId: string; kind: Reaction; on: boolean | undefined };

const AFTER_EVERY_INSTANT = '~';

function note(state: PostsState, posts: readonly Post[]): void {
  const known = original(state)!.latest;
  for (const post of posts) {
    if (post.asOf > (known[post.id]?.asOf ?? '')) state.latest[post.id] = { asOf: post.asOf, post };
  }
}

const { feed, post: onePost, publishPost, editPost, deletePost } = postsApi.endpoints;

const slice = createSlice({
  name: 'posts',
  initialState: { latest: {}, wanted: {} } as PostsState,
  reducers: {
    seen: (state, { payload }: PayloadAction<Post>) => note(state, [payload]),
    wished(state, { payload: { postId, kind, on } }: PayloadAction<Wish>) {
      state.wanted[postId] = { ...state.wanted[postId], [kind]: on };
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(feed.matchFulfilled, (state, { payload }) =>
        note(
          state,
          payload.pages.flatMap(({ items }) => items),
        ),
      )
      .addMatcher(
        isAnyOf(onePost.matchFulfilled, publishPost.matchFulfilled, editPost.matchFulfilled),
        (state, { payload }) => note(state, [payload]),
      )
      .addMatcher(onePost.matchRejected, ({ latest }, { payload, meta }) => {
        const id = meta.arg.originalArgs;
        if (isNotFound(payload)) latest[id] = { asOf: latest[id]?.asOf ?? '', post: null };
      })
      .addMatcher(deletePost.matchFulfilled, ({ latest }, { meta }) => {
        latest[meta.arg.originalArgs] = { asOf: AFTER_EVERY_INSTANT, post: null };
      })
      .addMatcher(safetyApi.endpoints.setBlocked.matchFulfilled, ({ latest }, { meta }) => {
        const { memberId, blocked } = meta.arg.originalArgs;
        for (const sighting of blocked ? Object.values(latest) : []) {
          if (sighting.post?.author.id === memberId) sighting.post = null;
        }
      }),
}).injectInto(rootReducer);

export const postActions = slice.actions;

export function selectPosts(state: MemberState): PostsState {
  return slice.selectSlice(state as MemberState & { posts?: PostsState });
}

/** A post as every screen should show it now, given some copy of it. Null if it is gone. */
export function freshest({ latest, wanted }: PostsState, copy: Post): Post | null {
  const sighting = latest[copy.id];
  const post = sighting && sighting.asOf >= copy.asOf ? sighting.post : copy;
  const wishes = wanted[copy.id];
  if (!post || !wishes) return post;
  return REACTIONS.reduce((shown, kind) => {
    const on = wishes[kind];
    return on === undefined ? shown : withReaction(shown, kind, on);
  }, post);
}
