import { useNavigation } from '@react-navigation/native';
import { localDay } from '@sunpatch/rules/days';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Tag } from '@/components/common/Tag';
import { Touch } from '@/components/common/Touch';
import { Inline, Stack } from '@/components/layout/Stack';
import { corner, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { InitialDisc } from '@/features/members';
import { useToday } from '@/hooks/useClock';
import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useFormats } from '@/hooks/useFormats';
import { useMemberSelector } from '@/services/store';

import { selectDraft, selectUnsent } from '../services/outgoing';

function usePreview({ id, member, blocked, unreadCount, lastMessage }: Conversation): string {
  const { t } = useTranslation();
  const draft = useMemberSelector((state) => selectDraft(state, id));

  if (blocked) return t('messages.blockedPreview');
  if (draft && unreadCount === 0) return t('messages.draft', { text: draft });
  if (!lastMessage) return '';
  const text = lastMessage.hidden ? t('safety.hidden') : lastMessage.body;
  return lastMessage.senderId === member.id ? text : t('messages.fromYou', { text });
}

export function InboxRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, member, unreadCount, lastMessageAt } = conversation;
  const formats = useFormats();
  const today = useToday();
  const formatDay = useDayFormatter(today);
  const lastMessageDay = localDay(new Date(lastMessageAt));
  const timeLabel =
    lastMessageDay === today ? formats.time(lastMessageAt) : formatDay(lastMessageDay);
  const preview = usePreview(conversation).replace(/\s+/g, ' ');
  const hasUnsent = useMemberSelector((state) => selectUnsent(state, id).length > 0);
  const isUnread = unreadCount > 0;
  const labelParts = [
    member.displayName,
    isUnread && t('messages.unread', { count: unreadCount }),
    hasUnsent && t('common.notSent'),
    timeLabel,
    preview,
  ];

  return (
    <Touch
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <InitialDisc member={member} size={leastHeight.input} />
      <Stack gap="hair" fill style={styles.words}>
        <Inline spread wrap style={styles.top}>
          <Copy variant="heading" numberOfLines={1}>
            {member.displayName}
          </Copy>
          <Copy variant="small" bold={isUnread} color={isUnread ? palette.link : undefined}>
            {timeLabel}
          </Copy>
        </Inline>
        <Inline>
          <Copy variant="quiet" color={isUnread ? palette.text : undefined} numberOfLines={2} fill>
            {preview}
          </Copy>
          {isUnread && (
            <View style={styles.count}>
              <Copy variant="small" bold whole color={palette.navy}>
                {unreadCount}
              </Copy>
            </View>
          )}
        </Inline>
        {hasUnsent && (
          <Inline>
            <Tag tone="difficult" glyph="alert-circle-outline" label={t('common.notSent')} />
          </Inline>
        )}
      </Stack>
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.medium, paddingTop: space.tight },
  words: {
    minHeight: leastHeight.input + space.card,
    paddingBottom: space.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.cardBorder,
  },
  top: { rowGap: 0 },
  count: {
    minWidth: space.wide,
    minHeight: space.wide,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.small,
    backgroundColor: palette.periwinkle,
    borderRadius: corner.round,
  },
});
