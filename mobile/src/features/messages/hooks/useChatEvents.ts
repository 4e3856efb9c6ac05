import type { Message, ReadMark } from '@sunpatch/rules/messages/message';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useMemberTools } from '@/services/session/hooks';
import { useSocket } from '@/services/socket/hooks';
import { useMemberDispatch } from '@/services/store';

import { dropUnsent } from '../services/outgoing';
import { messagesApi } from '../services/messagesApi';
import { chatActions } from '../slice';

const { invalidateTags } = messagesApi.util;

/** Takes in what the socket says, and catches up wherever it may have been silent. */
export function useChatEvents(): void {
  const socket = useSocket();
  const dispatch = useMemberDispatch();
  const { memberId } = useMemberTools();

  useEffect(() => {
    const catchUp = (): void => void dispatch(invalidateTags(['Conversations', 'History']));

    function onMessage(message: Message): void {
      dispatch(chatActions.heard({ message }));
      if (message.senderId === memberId) dispatch(dropUnsent(message.conversationId, message.id));
      dispatch(invalidateTags(['Conversations']));
    }

    function onRead(mark: ReadMark): void {
      dispatch(chatActions.heard({ mark }));
      if (mark.readerId === memberId) dispatch(invalidateTags(['Conversations']));
    }

    const waking = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    socket.on('connect', catchUp).on('conversations:changed', catchUp);
    socket.on('message:new', onMessage).on('message:read', onRead);
    return () => {
      waking.remove();
      socket.off('connect', catchUp).off('conversations:changed', catchUp);
      socket.off('message:new', onMessage).off('message:read', onRead);
    };
  }, [socket, dispatch, memberId]);
}
