import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { corner, leastHeight, space } from '@/constants/measures';
import { palette, tones } from '@/constants/palette';

import { Copy } from './Copy';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';
import { Touch } from './Touch';
import type { TouchProps } from './Touch';

const VARIANTS = {
  primary: { fill: palette.periwinkle, border: palette.periwinkle, ink: palette.navy },
  outline: { ...tones.outline, ink: palette.text },
  soft: { ...tones.blue, border: palette.periwinkle },
  danger: tones.difficult,
  link: { fill: 'transparent', border: 'transparent', ink: palette.link },
  dangerLink: { fill: 'transparent', border: 'transparent', ink: palette.danger },
};

type Props = Omit<TouchProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  glyph?: GlyphName;
  /** Links are always small. */
  small?: boolean;
  /** Shares a row evenly with the buttons beside it. */
  grow?: boolean;
};

export function ActionButton({
  label,
  variant = 'primary',
  glyph,
  small,
  grow,
  style,
  ...touch
}: Props): ReactNode {
  const { fill, border, ink } = VARIANTS[variant];
  const isLink = fill === 'transparent';
  const isSmall = small || isLink;
  return (
    <Touch
      {...touch}
      style={[
        styles.button,
        isSmall && styles.small,
        isLink && styles.link,
        grow && styles.grow,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden color={ink} />
          ) : (
            glyph && <Glyph name={glyph} color={ink} />
          )}
          <Copy variant={isSmall ? 'label' : 'button'} color={ink} centered>
            {label}
          </Copy>
        </>
      )}
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: leastHeight.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.card,
    paddingVertical: space.small,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  small: {
    minHeight: leastHeight.touch,
    minWidth: leastHeight.touch,
    paddingHorizontal: space.medium,
    borderRadius: corner.input,
  },
  link: { paddingHorizontal: space.tight },
  grow: { flexGrow: 1 },
});
