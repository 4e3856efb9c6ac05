import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, glyphSize, leastHeight } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';
import { Touch } from './Touch';
import type { TouchProps } from './Touch';

type Props = Omit<TouchProps, 'children'> & {
  glyph: GlyphName;
  label: string;
  color?: string;
  size?: number;
  variant?: 'bare' | 'outline' | 'filled';
};

export function GlyphButton({
  glyph,
  label,
  color,
  size = glyphSize.large,
  variant = 'bare',
  style,
  ...touch
}: Props): ReactNode {
  return (
    <Touch {...touch} aria-label={label} style={[styles.bare, styles[variant], style]}>
      <Glyph
        name={glyph}
        size={size}
        color={color ?? (variant === 'filled' ? palette.navy : palette.text)}
      />
    </Touch>
  );
}

const styles = StyleSheet.create({
  bare: { minWidth: leastHeight.touch, alignItems: 'center', borderRadius: corner.round },
  outline: { backgroundColor: palette.page, borderWidth: 1, borderColor: palette.controlBorder },
  filled: { backgroundColor: palette.periwinkle },
});
