import { useIsFocused } from '@react-navigation/native';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsLive } from '@/services/socket/hooks';

import { messagesApi } from '../services/messagesApi';
import type { History } from './useHistory';

function watchAppState(onChange: () => void): () => void {
  const watching = AppState.addEventListener('change', onChange);
  return () => watching.remove();
}

/** Marks messages read while they are in front of the member, and none that have yet to show. */
export function useMarkRead({ id, unreadCount }: Conversation, history: History): void {
  const [markRead] = messagesApi.useMarkMessagesReadMutation();
  const isLive = useIsLive();
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');
  const isDue = unreadCount > 0 && history.isCurrent && isFocused && isInFront;
  const upToSeq = history.messages?.at(-1)?.seq;

  // A mark that failed with the connection is tried again when that returns.
  useEffect(() => {
    if (isDue && upToSeq) void markRead({ id, upToSeq });
  }, [markRead, id, isDue, upToSeq, isLive]);
}
