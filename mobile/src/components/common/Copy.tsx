import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';

import { typeface, typeScale } from '@/constants/typeScale';
import type { TypeStep } from '@/constants/typeScale';

type Props = TextProps & {
  variant?: TypeStep;
  color?: string;
  bold?: boolean;
  centered?: boolean;
  /** Takes the room that its row has left. */
  fill?: boolean;
  /** Never squeezed or broken by its row, as a number must not be. */
  whole?: boolean;
};

/** All text. Give a title `role="heading"`. */
export function Copy({
  variant = 'body',
  color,
  bold,
  centered,
  fill,
  whole,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Text
      {...rest}
      style={[
        styles.wraps,
        steps[variant],
        bold && styles.bold,
        centered && styles.centered,
        fill && styles.fill,
        whole && styles.whole,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

const steps = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  wraps: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  bold: { fontFamily: typeface.bold },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
  whole: { flexShrink: 0 },
});
