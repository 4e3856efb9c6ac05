import type { Conversation } from '@sunpatch/rules/messages/conversation';
import type { ComponentProps } from 'react';

import { useItems } from '@/features/remote';
import type { PagedList } from '@/features/remote';
import { useSavedCopy } from '@/services/api/useSavedCopy';

import { messagesApi } from '../services/messagesApi';

type Inbox = {
  query: ComponentProps<typeof PagedList>['query'];
  conversations: Conversation[] | undefined;
};

export function useInbox(): Inbox {
  const query = messagesApi.useConversationsInfiniteQuery();
  const saved = useSavedCopy('inbox/newest', query.data?.pages[0]?.items);
  return { query, conversations: useItems(query.data) ?? saved };
}

export function useUnreadCount(): number {
  return messagesApi.useUnreadMessagesQuery(undefined, {
    selectFromResult: ({ data }) => ({ count: data?.unreadCount ?? 0 }),
  }).count;
}
