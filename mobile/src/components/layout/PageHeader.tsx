import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/common/BrandMark';
import { Copy } from '@/components/common/Copy';
import type { GlyphName } from '@/components/common/Glyph';
import { GlyphButton } from '@/components/common/GlyphButton';
import {
  leastHeight,
  NAVIGATION_MAX_FONT_SCALE,
  space,
  TIGHT_TEXT_GROWTH,
} from '@/constants/measures';

export type HeaderAction = { glyph: GlyphName; label: string; onPress: () => unknown };

export type PageHeaderProps = {
  /** Text is centred. Anything else fills the row. */
  title: ReactNode;
  /** A page with nowhere to go back to shows the mark. */
  home?: boolean;
  actions?: HeaderAction[];
};

export function PageHeader({ title, home, actions = [] }: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isText = typeof title === 'string';
  const sideWidth = leastHeight.touch * Math.max(1, actions.length);

  return (
    <View style={styles.header}>
      <View style={[styles.start, isText && { width: sideWidth }]}>
        {home ? (
          <BrandMark size={leastHeight.touch} />
        ) : (
          <GlyphButton
            glyph="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      {isText ? (
        <Copy
          variant="title"
          role="heading"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={actions.length > 1 ? NAVIGATION_MAX_FONT_SCALE : TIGHT_TEXT_GROWTH}
          style={styles.title}
        >
          {title}
        </Copy>
      ) : (
        <View style={styles.custom}>{title}</View>
      )}
      <View style={[styles.end, { width: sideWidth }]}>
        {actions.map((action) => (
          <GlyphButton key={action.label} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: leastHeight.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  start: { minWidth: leastHeight.touch, flexShrink: 1000, alignItems: 'flex-start' },
  title: { flexGrow: 1 },
  custom: { flex: 1 },
  end: { flexDirection: 'row', justifyContent: 'flex-end' },
});
