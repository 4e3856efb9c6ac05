import type { Conversation } from '@sunpatch/rules/messages/conversation';
import { useEffect, useMemo } from 'react';

import { useItems } from '@/features/remote';
import type { PagedQuery } from '@/features/remote';
import { useSavedCopy } from '@/services/api/useSavedCopy';

import { messagesApi } from '../services/messagesApi';

type Inbox = { query: PagedQuery; conversations: Conversation[] | undefined };

const MAX_SAVED_CONVERSATIONS = 100;

export function useInbox(): Inbox {
  const query = messagesApi.useConversationsInfiniteQuery();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const fetchedConversations = useItems(data);
  const savedConversations = useSavedCopy(
    'inbox/newest',
    useMemo(() => fetchedConversations?.slice(0, MAX_SAVED_CONVERSATIONS), [fetchedConversations]),
  );

  // The list omits empty conversations, so a page of them adds no row and triggers no `onEndReached`.
  const lastPageHasMessages = data?.pages.at(-1)?.items.some(({ lastMessage }) => lastMessage);
  const needsNextPage = hasNextPage && !lastPageHasMessages && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return { query, conversations: fetchedConversations ?? savedConversations };
}

export function useUnreadCount(): number {
  return messagesApi.useUnreadMessagesQuery(undefined, {
    selectFromResult: ({ data }) => ({ count: data?.unreadCount ?? 0 }),
  }).count;
}
