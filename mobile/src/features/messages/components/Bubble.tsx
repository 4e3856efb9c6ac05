import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Touch } from '@/components/common/Touch';
import { corner, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

export function OwnBubble({
  text,
  isDelivered,
}: {
  text: string;
  isDelivered: boolean;
}): ReactNode {
  return (
    <View style={[styles.bubble, styles.own, !isDelivered && styles.undelivered]}>
      <Copy selectable color={palette.navy}>
        {text}
      </Copy>
    </View>
  );
}

type ReceivedBubbleProps = { senderName: string; text: string; onPress: () => void };

// A long press selects the text. Without an `onLongPress` handler, its release also fires `onPress`.
function ignoreLongPress(): void {}

export function ReceivedBubble({ senderName, text, onPress }: ReceivedBubbleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touch
      aria-label={t('messages.spokenMessage', { name: senderName, text })}
      accessibilityHint={t('messages.optionsHint')}
      onPress={onPress}
      onLongPress={ignoreLongPress}
      style={[styles.bubble, styles.received]}
    >
      <Copy selectable>{text}</Copy>
    </Touch>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minWidth: leastHeight.touch,
    maxWidth: '80%',
    paddingHorizontal: space.card,
    paddingVertical: space.medium - 1,
    borderRadius: corner.card,
  },
  received: {
    alignSelf: 'flex-start',
    backgroundColor: palette.card,
    borderBottomLeftRadius: space.tight,
  },
  own: {
    alignSelf: 'flex-end',
    backgroundColor: palette.periwinkle,
    borderBottomRightRadius: space.tight,
  },
  undelivered: { backgroundColor: palette.softBlue },
});
