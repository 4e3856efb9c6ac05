import type { NewComment, PostComment } from '@sunpatch/rules/community/comments';
import type { ViewedProfile } from '@sunpatch/rules/community/members';
import { MOST_TITLES_ASKED } from '@sunpatch/rules/community/posts';
import type {
  NewPost,
  Post,
  PostContent,
  PostFilter,
  PostTitle,
} from '@sunpatch/rules/community/posts';
import type { Paged } from '@sunpatch/rules/paging';

import { BY_CURSOR } from '@/features/remote';
import { blockAwareApi } from '@/features/safety';

const taggedApi = blockAwareApi.enhanceEndpoints({ addTagTypes: ['Feed', 'Post', 'PostTitles'] });

export const postsApi = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    feed: build.infiniteQuery<Paged<Post>, PostFilter, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: '/posts',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Feed', 'Blocks'],
    }),
    post: build.query<Post, string>({
      query: (id) => ({ url: `/posts/${id}` }),
      providesTags: (_post, _error, id) => [{ type: 'Post', id }, 'Blocks'],
    }),
    postTitles: build.query<PostTitle[], readonly string[]>({
      async queryFn(ids, _api, _options, call) {
        const titles: PostTitle[] = [];
        for (let from = 0; from < ids.length; from += MOST_TITLES_ASKED) {
          const params = { ids: ids.slice(from, from + MOST_TITLES_ASKED).join() };
          const { data, error } = await call({ url: '/post-titles', params });
          if (error) return { error };
          titles.push(...(data as Paged<PostTitle>).items);
        }
        return { data: titles };
      },
      providesTags: ['PostTitles', 'Blocks'],
    }),
    publishPost: build.mutation<Post, NewPost>({
      query: (data) => ({ method: 'POST', url: '/posts', data }),
      invalidatesTags: ['Feed'],
    }),
    editPost: build.mutation<Post, PostContent & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: `/posts/${id}`, data }),
      invalidatesTags: ['Feed', 'PostTitles'],
    }),
    deletePost: build.mutation<null, string>({
      query: (id) => ({ method: 'DELETE', url: `/posts/${id}` }),
      // A failure may be a lost reply, so ask whether the post is still there.
      invalidatesTags: (_reply, error, id) => (error ? [{ type: 'Post', id }] : ['PostTitles']),
    }),
    comments: build.infiniteQuery<Paged<PostComment>, string, string>({
      infiniteQueryOptions: BY_CURSOR,
      query: ({ queryArg, pageParam }) => ({
        url: `/posts/${queryArg}/comments`,
        params: { cursor: pageParam },
      }),
      providesTags: (_pages, _error, id) => [{ type: 'Post', id }, 'Blocks'],
    }),
    addComment: build.mutation<PostComment, NewComment & { postId: string }>({
      query: ({ postId, ...data }) => ({ method: 'POST', url: `/posts/${postId}/comments`, data }),
      invalidatesTags: (comment) => (comment ? [{ type: 'Post', id: comment.postId }] : []),
    }),
    deleteComment: build.mutation<null, PostComment>({
      query: ({ postId, id }) => ({ method: 'DELETE', url: `/posts/${postId}/comments/${id}` }),
      invalidatesTags: (_reply, _error, { postId }) => [{ type: 'Post', id: postId }],
    }),
    memberProfile: build.query<ViewedProfile, string>({
      query: (id) => ({ url: `/members/${id}` }),
      providesTags: ['Blocks'],
    }),
  }),
});
