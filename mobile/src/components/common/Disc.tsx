import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner } from '@/constants/measures';
import { tones } from '@/constants/palette';
import type { Tone } from '@/constants/palette';

import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';

type Props = { glyph: GlyphName; size?: number; tone?: Tone };

export function Disc({ glyph, size = 38, tone = 'cream' }: Props): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Glyph name={glyph} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
});
