import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { corner, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Copy } from './Copy';
import { Disc } from './Disc';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';
import { Touch } from './Touch';
import type { TouchProps } from './Touch';

export type ListRowProps = Partial<Omit<TouchProps, 'children'>> & {
  title: string;
  detail?: string | null;
  /** Drawn in a cream disc. `leading` puts anything else there. */
  glyph?: GlyphName;
  leading?: ReactNode;
  /** A pressable row shows a chevron, unless this is given. Null shows nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
};

const ICON_MIN_WINDOW_WIDTH = 340;
const ICON_MAX_FONT_SCALE = 1.5;

/** Omitted on a narrow screen or at a large font scale, where the title needs the width. */
function RowIcon({ glyph, destructive }: { glyph: GlyphName; destructive?: boolean }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width < ICON_MIN_WINDOW_WIDTH || fontScale > ICON_MAX_FONT_SCALE) return null;
  return <Disc glyph={glyph} tone={destructive ? 'difficult' : 'cream'} />;
}

export function ListRow({
  title,
  detail,
  glyph,
  leading,
  trailing,
  destructive,
  onPress,
  style,
  ...touch
}: ListRowProps): ReactNode {
  const content = (
    <>
      {glyph ? <RowIcon glyph={glyph} destructive={destructive} /> : leading}
      <View style={styles.text}>
        <Copy variant="strong" color={destructive ? palette.danger : undefined}>
          {title}
        </Copy>
        {detail ? <Copy variant="small">{detail}</Copy> : null}
      </View>
      {trailing === undefined && onPress ? (
        <Glyph name="chevron-forward" color={palette.quiet} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touch {...touch} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.tight,
    borderRadius: corner.tick,
  },
  text: { flex: 1 },
});
