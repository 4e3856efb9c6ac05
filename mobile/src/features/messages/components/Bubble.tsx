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

type TheirProps = { name: string; text: string; onPress: () => void };

export function TheirBubble({ name, text, onPress }: TheirProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touch
      aria-label={t('messages.spokenMessage', { name, text })}
      accessibilityHint={t('messages.optionsHint')}
      onPress={onPress}
      style={[styles.bubble, styles.theirs]}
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
  theirs: {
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
