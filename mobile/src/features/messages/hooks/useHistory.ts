import type { Message } from '@sunpatch/rules/messages/message';
import { mergeThread } from '@sunpatch/rules/messages/thread';
import { useEffect, useMemo } from 'react';

import { useItems } from '@/features/remote';
import { useSavedCopy } from '@/services/api/useSavedCopy';
import { useMemberSelector } from '@/services/store';

import { messagesApi } from '../services/messagesApi';
import { selectHeard } from '../slice';

export type History = {
  /** Oldest first. Undefined until there is a reply, or a saved copy. */
  messages: Message[] | undefined;
  /** Whether the messages come from the server, with none known to be missing. */
  isCurrent: boolean;
  error: unknown;
  retry: () => unknown;
  loadEarlier: () => void;
  isLoadingEarlier: boolean;
};

const MAX_SAVED_MESSAGES = 100;

// Android refuses a stored value over 2 MB, which a hundred of the longest messages would pass.
const MAX_SAVED_CODE_UNITS = 200_000;

/** Returns the newest `messages` that are within both limits, oldest first. */
function getMessagesToSave(messages: Message[]): Message[] {
  const messagesToSave: Message[] = [];
  let codeUnitCount = 0;
  for (const message of messages.slice(-MAX_SAVED_MESSAGES).reverse()) {
    codeUnitCount += message.body.length;
    if (codeUnitCount > MAX_SAVED_CODE_UNITS) break;
    messagesToSave.unshift(message);
  }
  return messagesToSave;
}

export function useHistory(conversationId: string): History {
  const query = messagesApi.useMessageHistoryInfiniteQuery(conversationId, {
    refetchOnMountOrArgChange: true,
  });
  const { data, isFetching, refetch } = query;
  const error = isFetching ? undefined : query.error;
  const fetched = useItems(data);
  const heard = useMemberSelector((state) => selectHeard(state, conversationId));
  const heardBefore = data?.pages[0]?.heardBefore;

  const live = useMemo(
    () => fetched && mergeThread(fetched, heard.slice(heardBefore)),
    [fetched, heard, heardBefore],
  );
  const saved = useSavedCopy(
    `messages/${conversationId}`,
    useMemo(() => live && getMessagesToSave(live.messages), [live]),
  );
  const thread = useMemo(() => live ?? (saved && mergeThread(saved, heard)), [live, saved, heard]);

  const needsRepair = live?.hasGap && !isFetching && !error;
  useEffect(() => {
    if (needsRepair) void refetch();
  }, [needsRepair, refetch]);

  return {
    messages: thread?.messages,
    isCurrent: live?.hasGap === false,
    error,
    retry: refetch,
    loadEarlier() {
      if (query.hasNextPage && !error) void query.fetchNextPage();
    },
    isLoadingEarlier: query.isFetchingNextPage,
  };
}
