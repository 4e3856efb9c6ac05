import type { TextStyle } from 'react-native';

import { palette } from './palette';

export const typeface = {
  regular: 'NotoSans_400Regular',
  medium: 'NotoSans_500Medium',
  bold: 'NotoSans_700Bold',
} as const;

function step(
  weight: keyof typeof typeface,
  fontSize: number,
  lineHeight: number,
  color: string = palette.text,
): TextStyle {
  return { fontFamily: typeface[weight], fontSize, lineHeight, color };
}

export const typeScale = {
  brand: step('bold', 36, 48, palette.link),
  figure: step('bold', 36, 46),
  display: step('bold', 28, 38),
  title: step('bold', 20, 30),
  heading: step('bold', 17, 26),
  button: step('bold', 16, 22),
  reading: step('regular', 16, 27),
  strong: step('bold', 15, 22),
  body: step('regular', 15, 22),
  label: step('bold', 14, 20),
  quiet: step('regular', 14, 21, palette.quiet),
  small: step('regular', 13, 19, palette.quiet),
  tiny: step('medium', 12, 17, palette.quiet),
};

export type TypeStep = keyof typeof typeScale;
