import { NavigationContainerRefContext } from '@react-navigation/native';
import type { Message } from '@sunpatch/rules/messages/message';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useMemberTools } from '@/services/session/hooks';
import { useSocket } from '@/services/socket/hooks';
import { useMemberDispatch } from '@/services/store';
import { usePreference } from '@/sync';

import { messagesApi } from '../services/messagesApi';

/** Says who wrote, never what, when a message arrives on a screen that doesn't show it. */
export function useMessageNotices(): void {
  const { t } = useTranslation();
  const toast = useToast();
  const socket = useSocket();
  const dispatch = useMemberDispatch();
  const navigation = useContext(NavigationContainerRefContext);
  const { memberId } = useMemberTools();
  const { enabled } = usePreference('message_notices');

  useEffect(() => {
    if (!enabled) return;

    function isInView(conversationId: string): boolean {
      const route = navigation?.getCurrentRoute();
      const shown = route?.params as { conversationId?: string } | undefined;
      return route?.name === 'Messages' || shown?.conversationId === conversationId;
    }

    async function showNotice({ conversationId, senderId }: Message): Promise<void> {
      if (senderId === memberId || isInView(conversationId)) return;
      const { data } = await dispatch(
        messagesApi.endpoints.conversation.initiate(conversationId, { subscribe: false }),
      );
      if (!data || isInView(conversationId)) return;
      const openAction = {
        label: t('messages.open'),
        onPress: () => navigation?.navigate('Conversation', { conversationId }),
      };
      toast(t('messages.notice', { name: data.member.displayName }), openAction, 'low');
    }

    socket.on('message:new', showNotice);
    return () => void socket.off('message:new', showNotice);
  }, [enabled, socket, dispatch, navigation, memberId, toast, t]);
}
