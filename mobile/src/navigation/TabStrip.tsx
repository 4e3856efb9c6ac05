import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import {
  corner,
  glyphSize,
  leastHeight,
  NAVIGATION_MAX_FONT_SCALE,
  space,
} from '@/constants/measures';
import { palette } from '@/constants/palette';
import { useUnreadCount } from '@/features/messages';
import type { TabRoutes } from '@/types/routes/core';

const GLYPHS = {
  Today: 'sunny',
  Pets: 'paw',
  Community: 'people',
  Messages: 'chatbubbles',
  Plan: 'list',
} as const;

type TabButtonProps = {
  name: keyof TabRoutes;
  active: boolean;
  unread: number;
  onPress: () => void;
};

function TabButton({ name, active, unread, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`tabs.${name}`);
  const color = active ? palette.link : palette.quiet;
  return (
    <Touch
      role="tab"
      aria-selected={active}
      aria-label={unread > 0 ? t('tabs.withUnread', { tab: label, count: unread }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, active && styles.activePill]}>
        <Glyph
          name={active ? GLYPHS[name] : `${GLYPHS[name]}-outline`}
          size={glyphSize.large}
          color={color}
        />
        {unread > 0 && (
          <View style={styles.badge}>
            <Copy variant="tiny" bold color={palette.page} maxFontSizeMultiplier={1}>
              {unread > 99 ? '99+' : unread}
            </Copy>
          </View>
        )}
      </View>
      <Copy
        variant="tiny"
        bold={active}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={NAVIGATION_MAX_FONT_SCALE}
      >
        {label}
      </Copy>
    </Touch>
  );
}

export function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const unread = useUnreadCount();
  return (
    <View role="tablist" style={[styles.strip, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabRoutes}
          active={index === state.index}
          unread={name === 'Messages' ? unread : 0}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: leastHeight.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.tight,
    backgroundColor: palette.page,
    borderTopWidth: 1,
    borderTopColor: palette.cardBorder,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.hair,
    paddingVertical: space.tight,
    borderRadius: corner.card,
  },
  pill: {
    width: 52,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.page,
    borderRadius: corner.card,
  },
  activePill: { backgroundColor: palette.cream },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: space.side,
    alignItems: 'center',
    paddingHorizontal: space.tight,
    backgroundColor: palette.link,
    borderRadius: corner.round,
  },
});
