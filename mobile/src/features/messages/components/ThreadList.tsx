import type { FlashListRef } from '@shopify/flash-list';
import type { Conversation } from '@sunpatch/rules/messages/conversation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { NativeScrollEvent } from 'react-native';

import { GlyphButton } from '@/components/common/GlyphButton';
import { VirtualList } from '@/components/layout/VirtualList';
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

/** Within this fraction of the list's height from its end, a new message scrolls into view. */
const AUTOSCROLL_THRESHOLD = 0.3;

const CONTENT_POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceFromEnd <= layoutMeasurement.height * AUTOSCROLL_THRESHOLD;
}

export function ThreadList({ ref, lines, history, conversation, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const previousOffset = useRef(0);

  function handleScroll(event: NativeScrollEvent): void {
    // Growing content also increases the distance from the end, so only an upward scroll counts.
    const isScrollingUp = event.contentOffset.y < previousOffset.current;
    previousOffset.current = event.contentOffset.y;
    if (isNearEnd(event)) setIsScrolledBack(false);
    else if (isScrollingUp) setIsScrolledBack(true);
  }

  function revealLastLine(): void {
    if (!isScrolledBack) ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  // FlashList's autoscroll skips a change of `lines` that precedes the next scroll event, such as
  // a refusal right after a send.
  const handleLinesChange = useEffectEvent(revealLastLine);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => handleLinesChange());
    return () => cancelAnimationFrame(frameId);
  }, [lines]);

  return (
    // The keyboard shrinks this view from the bottom without changing the scroll offset.
    <View style={styles.container} onLayout={revealLastLine}>
      <VirtualList
        ref={ref}
        tabIndex={0}
        role="log"
        aria-label={t('tabs.Messages')}
        data={lines}
        keyExtractor={({ id }) => id}
        getItemType={({ delivery }) => (delivery === 'received' ? 'received' : 'own')}
        renderItem={({ item }) => (
          <ThreadLine line={item} conversation={conversation} onChoose={onChoose} />
        )}
        maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        onStartReachedThreshold={1}
        onStartReached={history.loadEarlier}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      />
      {history.isLoadingEarlier && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={palette.link}
          style={styles.spinner}
        />
      )}
      {isScrolledBack && (
        <GlyphButton
          variant="outline"
          glyph="arrow-down"
          label={t('messages.newest')}
          onPress={() => ref.current?.scrollToEnd({ animated: false })}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  spinner: { position: 'absolute', top: space.medium, alignSelf: 'center' },
  scrollButton: { position: 'absolute', bottom: space.medium, alignSelf: 'center' },
});
