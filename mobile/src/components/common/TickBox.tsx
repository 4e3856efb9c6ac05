import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, glyphSize, leastHeight } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Glyph } from './Glyph';
import { Touch } from './Touch';

type Props = {
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => unknown;
  disabled?: boolean;
};

const BOX = 24;

export function TickBox({ label, ticked, onChange, disabled }: Props): ReactNode {
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      disabled={disabled}
      onPress={() => onChange(!ticked)}
      style={styles.target}
    >
      <View style={[styles.box, ticked && styles.ticked]}>
        {ticked && <Glyph name="checkmark" size={glyphSize.small} color={palette.navy} />}
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  // The target overhangs on the left, so that the box lines up with the text above it.
  target: {
    width: leastHeight.touch,
    marginLeft: (BOX - leastHeight.touch) / 2,
    alignItems: 'center',
    borderRadius: corner.round,
  },
  box: {
    width: BOX,
    height: BOX,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.page,
    borderWidth: 1,
    borderColor: palette.inputOutline,
    borderRadius: corner.tick,
  },
  ticked: { backgroundColor: palette.periwinkle, borderColor: palette.periwinkle },
});
