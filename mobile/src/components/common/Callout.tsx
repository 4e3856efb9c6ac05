import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/layout/Stack';
import { corner, space } from '@/constants/measures';
import { palette, tones } from '@/constants/palette';
import type { Tone } from '@/constants/palette';

import { ActionButton } from './ActionButton';
import { toneStyle } from './Card';
import { Copy } from './Copy';
import { Glyph } from './Glyph';
import type { GlyphName } from './Glyph';

type Props = {
  message: string;
  tone?: Tone;
  glyph?: GlyphName;
  action?: { label: string; onPress: () => unknown };
};

/** A banner inside a page: offline, a refusal, a gentle word. */
export function Callout({
  message,
  tone = 'cream',
  glyph = 'information-circle-outline',
  action,
}: Props): ReactNode {
  return (
    <View role="status" aria-live="polite" style={[styles.callout, toneStyle(tone)]}>
      <Inline style={styles.words}>
        <Glyph name={glyph} color={tones[tone].ink} />
        <Copy variant="quiet" color={palette.text} fill>
          {message}
        </Copy>
      </Inline>
      {action && <ActionButton {...action} variant="link" />}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.small,
    paddingHorizontal: space.medium,
    borderWidth: 1,
    borderRadius: corner.input,
  },
  words: { flexGrow: 1, flexBasis: '65%', paddingVertical: space.medium },
});
