import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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
      {glyph ? <Disc glyph={glyph} tone={destructive ? 'difficult' : 'cream'} /> : leading}
      <View style={styles.words}>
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
  words: { flex: 1 },
});
