import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { PageHeader } from './PageHeader';
import type { PageHeaderProps } from './PageHeader';

type Props = PageHeaderProps & {
  /** Fixed at the foot, and above the keyboard. */
  footer?: ReactNode;
  /** False for a page that holds its own list. It then gets no padding. */
  scrolls?: boolean;
  children: ReactNode;
};

/** The frame of every screen: safe areas, header, scrolling body and footer. */
export function Page({ footer, scrolls = true, children, ...header }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = isAboveTabs ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  const foot = footer ? (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: bottom }]}>
      <PageHeader {...header} />
      {scrolls ? (
        <>
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={footerHeight + space.panel}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.body}
          >
            {children}
          </KeyboardAwareScrollView>
          {foot && <KeyboardStickyView offset={{ opened: bottom }}>{foot}</KeyboardStickyView>}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>{children}</View>
          {foot}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  body: {
    flexGrow: 1,
    gap: space.card,
    paddingHorizontal: space.side,
    paddingTop: space.tight,
    paddingBottom: space.wide,
  },
  footer: {
    gap: space.small,
    paddingHorizontal: space.side,
    paddingVertical: space.medium,
    backgroundColor: palette.page,
  },
});
