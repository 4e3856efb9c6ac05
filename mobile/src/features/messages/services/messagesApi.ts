import type { Conversation } from '@sunpatch/rules/messages/conversation';
import type { Message } from '@sunpatch/rules/messages/message';
import type { Paged } from '@sunpatch/rules/paging';

import { BY_CURSOR } from '@/features/remote';
import { blockAwareApi } from '@/features/safety';
import type { MemberState } from '@/services/store';

import { selectHeard } from '../slice';

/** `heardBefore` counts what the socket had said when the page was asked for: it covers all that. */
type HistoryPage = Paged<Message> & { heardBefore: number };

export const messagesApi = blockAwareApi
  .enhanceEndpoints({ addTagTypes: ['Conversations', 'History'] })
  .injectEndpoints({
    endpoints: (build) => ({
      conversations: build.infiniteQuery<Paged<Conversation>, void, string>({
        infiniteQueryOptions: BY_CURSOR,
        query: ({ pageParam }) => ({ url: '/conversations', params: { cursor: pageParam } }),
        providesTags: ['Conversations', 'Blocks'],
      }),
      unreadMessages: build.query<{ unreadCount: number }, void>({
        query: () => ({ url: '/unread-count' }),
        providesTags: ['Conversations', 'Blocks'],
      }),
      conversation: build.query<Conversation, string>({
        query: (id) => ({ url: `/conversations/${id}` }),
        providesTags: ['Conversations', 'Blocks'],
      }),
      // A query though it posts: it is safe to repeat, and is then retried like any other.
      conversationWith: build.query<Conversation, string>({
        query: (memberId) => ({ method: 'POST', url: '/conversations', data: { memberId } }),
        keepUnusedDataFor: 0,
      }),
      messageHistory: build.infiniteQuery<HistoryPage, string, string>({
        infiniteQueryOptions: BY_CURSOR,
        async queryFn({ queryArg: id, pageParam: cursor }, { getState }, _options, call) {
          const heardBefore: number = selectHeard(getState() as MemberState, id).length;
          const reply = await call({ url: `/conversations/${id}/messages`, params: { cursor } });
          if (reply.error) return { error: reply.error };
          return { data: { ...(reply.data as Paged<Message>), heardBefore } };
        },
        providesTags: ['History'],
      }),
      markMessagesRead: build.mutation<Conversation, { id: string; upToSeq: number }>({
        query: ({ id, ...params }) => ({
          method: 'POST',
          url: `/conversations/${id}/read`,
          params,
        }),
        invalidatesTags: (_reply, error) => (error ? [] : ['Conversations']),
      }),
    }),
  });
