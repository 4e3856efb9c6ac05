import { useIsFocused } from '@react-navigation/native';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import type { Message } from '@sunpatch/rules/messages/message';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSocket } from '@/services/socket/hooks';

/** Has VoiceOver or TalkBack read each message from `member` while the screen is focused. */
export function useMessageAnnouncements({ member }: Conversation): void {
  const { t } = useTranslation();
  const socket = useSocket();
  const isFocused = useIsFocused();
  const { id: memberId, displayName } = member;

  useEffect(() => {
    if (!isFocused) return;

    function announceMessage({ senderId, body }: Message): void {
      if (senderId !== memberId) return;
      AccessibilityInfo.announceForAccessibility(
        t('messages.spokenMessage', { name: displayName, text: body }),
      );
    }

    socket.on('message:new', announceMessage);
    return () => {
      socket.off('message:new', announceMessage);
    };
  }, [socket, isFocused, memberId, displayName, t]);
}
