import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Copy } from './Copy';
import { Touch } from './Touch';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
};

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Copy
                variant="quiet"
                centered
                bold={chosen}
                color={chosen ? palette.navy : palette.quiet}
              >
                {option.label}
              </Copy>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: leastHeight.segments,
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: corner.sheet,
  },
  segment: { flexGrow: 1, padding: space.tight, borderRadius: corner.sheet },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.small,
    borderRadius: corner.sheet,
    overflow: 'hidden',
  },
  chosen: { backgroundColor: palette.periwinkle },
});
