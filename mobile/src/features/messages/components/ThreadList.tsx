import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import { useState } from 'react';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { NativeScrollEvent } from 'react-native';

import { GlyphButton } from '@/components/common/GlyphButton';
import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import type { History } from '../hooks/useHistory';
import type { Line } from '../hooks/useLines';
import { ThreadLine } from './ThreadLine';

type Props = {
  ref: RefObject<FlashListRef<Line> | null>;
  lines: Line[];
  history: History;
  conversation: Conversation;
  onChoose: (messageId: string) => void;
};

/** Within this share of the list's height from its foot, a new message scrolls into view. */
const NEAR_FOOT = 0.3;

const FROM_THE_FOOT = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_FOOT,
  animateAutoScrollToBottom: false,
};

function isNearFoot({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + NEAR_FOOT);
}

export function ThreadList({ ref, lines, history, conversation, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [isAtFoot, setIsAtFoot] = useState(true);

  return (
    <View style={styles.frame}>
      <FlashList
        ref={ref}
        tabIndex={0}
        role="log"
        aria-label={t('tabs.Messages')}
        data={lines}
        keyExtractor={({ id }) => id}
        getItemType={({ delivery }) => (delivery === 'received' ? 'theirs' : 'own')}
        renderItem={({ item }) => (
          <ThreadLine line={item} conversation={conversation} onChoose={onChoose} />
        )}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_FOOT}
        onStartReachedThreshold={1}
        onStartReached={history.loadEarlier}
        onScroll={({ nativeEvent }) => setIsAtFoot(isNearFoot(nativeEvent))}
      />
      {history.isLoadingEarlier && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.link}
          style={styles.earlier}
        />
      )}
      {!isAtFoot && (
        <GlyphButton
          variant="outline"
          glyph="arrow-down"
          label={t('messages.newest')}
          onPress={() => ref.current?.scrollToEnd({ animated: false })}
          style={styles.newest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  earlier: { position: 'absolute', top: space.medium, alignSelf: 'center' },
  newest: { position: 'absolute', bottom: space.medium, alignSelf: 'center' },
});
