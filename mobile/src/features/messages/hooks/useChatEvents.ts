import type { Message, ReadMark } from '@sunpatch/rules/messages/message';
import { useEffect } from 'react';

import { useMemberTools } from '@/services/session/hooks';
import { useSocket } from '@/services/socket/hooks';
import { useMemberDispatch } from '@/services/store';
import { addForegroundListener } from '@/utils/addForegroundListener';

import { dropUnsent } from '../services/outgoing';
import { messagesApi } from '../services/messagesApi';
import { chatActions } from '../slice';

const { invalidateTags } = messagesApi.util;

/** Stores socket events, and refetches whenever some may have been missed. */
export function useChatEvents(): void {
  const socket = useSocket();
  const dispatch = useMemberDispatch();
  const { memberId } = useMemberTools();

  useEffect(() => {
    const refetchChats = (): void => void dispatch(invalidateTags(['Conversations', 'History']));

    function onMessage(message: Message): void {
      dispatch(chatActions.heard({ message }));
      if (message.senderId === memberId) dispatch(dropUnsent(message.conversationId, message.id));
      dispatch(invalidateTags(['Conversations']));
    }

    function onRead(mark: ReadMark): void {
      dispatch(chatActions.heard({ mark }));
      if (mark.readerId === memberId) dispatch(invalidateTags(['Conversations']));
    }

    const foregroundSubscription = addForegroundListener(refetchChats);
    socket.on('connect', refetchChats).on('conversations:changed', refetchChats);
    socket.on('message:new', onMessage).on('message:read', onRead);
    return () => {
      foregroundSubscription.remove();
      socket.off('connect', refetchChats).off('conversations:changed', refetchChats);
      socket.off('message:new', onMessage).off('message:read', onRead);
    };
  }, [socket, dispatch, memberId]);
}
