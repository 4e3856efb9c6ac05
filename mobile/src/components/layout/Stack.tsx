import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { space } from '@/constants/measures';

type Props = ViewProps & { gap?: keyof typeof space; fill?: boolean };

/** One thing above another. */
export function Stack({ gap = 'small', fill, style, ...rest }: Props): ReactNode {
  return (
    <View {...rest} style={[styles.bounded, { gap: space[gap] }, fill && styles.fill, style]} />
  );
}

/** Things side by side. `wrap` lets them drop to another line when text is large. */
export function Inline({
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <Stack {...rest} style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

const styles = StyleSheet.create({
  bounded: { maxWidth: '100%' },
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
