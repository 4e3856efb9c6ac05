import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, glyphSize, space } from '@/constants/measures';
import { tones } from '@/constants/palette';
import type { Tone } from '@/constants/palette';

import { toneStyle } from './Card';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';

type Props = { label: string; tone?: Tone; glyph?: GlyphName };

/** Put tags in an `Inline`, which keeps them from stretching. */
export function Tag({ label, tone = 'outline', glyph }: Props): ReactNode {
  const { ink } = tones[tone];
  return (
    <View style={[styles.tag, toneStyle(tone)]}>
      {glyph && <Glyph name={glyph} size={glyphSize.tag} color={ink} />}
      <Copy variant="tiny" bold color={ink}>
        {label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.small + space.hair,
    paddingVertical: space.hair + 1,
    borderWidth: 1,
    borderRadius: corner.card,
  },
});
