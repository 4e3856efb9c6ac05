import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Inline } from '@/components/layout/Stack';
import { glyphSize, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Card } from './Card';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';

type Props = { items: { glyph: GlyphName; label: string; onPress: () => unknown }[] };

/** A row of tiles, each of which opens a screen. */
export function Shortcuts({ items }: Props): ReactNode {
  return (
    <Inline wrap>
      {items.map(({ glyph, label, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.tile}>
          <Glyph name={glyph} size={glyphSize.large} color={palette.link} />
          <Copy variant="label" centered style={styles.label}>
            {label}
          </Copy>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.hair,
    paddingHorizontal: space.tight,
    paddingVertical: space.medium,
  },
  // Gives every tile the same flex basis at the default font scale, so that rows align.
  label: { minWidth: 78 },
});
