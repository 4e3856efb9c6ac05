import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Copy } from '@/components/common/Copy';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Inline } from '@/components/layout/Stack';
import { corner, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { Overlay } from './Overlay';

type Props = PropsWithChildren<{ title: string; onClose: () => void }>;

/**
 * A bottom sheet, open while it is mounted. `children` render in a portal, one commit after their
 * parent, so keep the state of a text field in a component inside the sheet.
 */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight = useWindowDimensions().height - insets.top - space.wide;

  return (
    <Overlay
      role="dialog"
      label={title}
      onClose={onClose}
      placement={styles.placement}
      panel={styles.panel}
    >
      <View style={{ maxHeight, paddingBottom: Math.max(insets.bottom, keyboardHeight) }}>
        <View style={styles.handle} />
        <Inline style={styles.heading}>
          <Copy variant="title" role="heading" fill>
            {title}
          </Copy>
          <GlyphButton glyph="close" label={t('common.close')} onPress={onClose} />
        </Inline>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end', marginBottom: 0 },
  panel: {
    backgroundColor: palette.page,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  handle: {
    width: leastHeight.touch,
    height: space.tight,
    alignSelf: 'center',
    marginVertical: space.small,
    backgroundColor: palette.controlBorder,
    borderRadius: corner.round,
  },
  heading: { paddingLeft: space.side, paddingRight: space.small },
  body: { gap: space.medium, padding: space.side, paddingTop: space.small },
});
