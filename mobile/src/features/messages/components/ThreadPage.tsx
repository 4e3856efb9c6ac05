import type { FlashListRef } from '@shopify/flash-list';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BlankSlate } from '@/components/common/BlankSlate';
import { Page } from '@/components/layout/Page';
import type { HeaderAction } from '@/components/layout/PageHeader';
import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { ConnectionCallout, NotLoaded } from '@/features/remote';

import { useHistory } from '../hooks/useHistory';
import { useLines } from '../hooks/useLines';
import type { Line } from '../hooks/useLines';
import { useMarkRead } from '../hooks/useMarkRead';
import { useMessageAnnouncements } from '../hooks/useMessageAnnouncements';
import { useThreadMenus } from '../hooks/useThreadMenus';
import { ReconnectingCallout } from './ReconnectingCallout';
import { ThreadFooter } from './ThreadFooter';
import { ThreadList } from './ThreadList';
import { ThreadTitle } from './ThreadTitle';

export function ThreadPage({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const { id, member } = conversation;
  const listRef = useRef<FlashListRef<Line>>(null);
  const history = useHistory(id);
  const lines = useLines(id, history.messages);
  const menus = useThreadMenus(conversation, lines);
  useMarkRead(conversation, history);
  useMessageAnnouncements(conversation);

  const errorProps = { error: history.error, onRetry: history.retry };
  const hasContent = history.messages !== undefined || lines.length > 0;
  const menuAction: HeaderAction = {
    glyph: 'ellipsis-horizontal',
    label: t('messages.menu'),
    onPress: menus.openForConversation,
  };

  return (
    <Page
      scrolls={false}
      title={<ThreadTitle member={member} />}
      actions={member.id ? [menuAction] : []}
      footer={
        <ThreadFooter
          conversation={conversation}
          onSend={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      }
    >
      <View style={styles.thread}>
        {lines.length > 0 ? (
          <ThreadList
            ref={listRef}
            lines={lines}
            history={history}
            conversation={conversation}
            onChoose={menus.openForMessage}
          />
        ) : (
          <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
            {hasContent ? (
              <BlankSlate
                glyph="chatbubble-outline"
                title={t('messages.startTitle', { name: member.displayName })}
                body={t('messages.startBody')}
              />
            ) : (
              <NotLoaded {...errorProps} />
            )}
          </ScrollView>
        )}
      </View>
      {/* Outside the footer, so that a tall banner never pushes the composer under the keyboard. */}
      <View style={styles.banners}>
        <View style={styles.divider} />
        {hasContent && <ConnectionCallout {...errorProps} offlineMessage={t('messages.offline')} />}
        {!history.error && <ReconnectingCallout />}
      </View>
      {menus.sheets}
    </Page>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, borderTopWidth: 1, borderColor: palette.cardBorder },
  banners: { gap: space.medium, paddingHorizontal: space.side },
  divider: { height: 1, marginHorizontal: -space.side, backgroundColor: palette.cardBorder },
  empty: { flexGrow: 1, padding: space.side },
});
