import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/components/layout/Stack';
import { corner, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Copy } from './Copy';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const percent = Math.round(progress * 100);
  return (
    <Stack
      gap="tight"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Copy variant="small" centered>
        {label}
      </Copy>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: palette.controlBorder, borderRadius: corner.round, overflow: 'hidden' },
  fill: { height: space.tight, backgroundColor: palette.link },
});
