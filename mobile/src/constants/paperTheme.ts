import { configureFonts, MD3LightTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import { corner } from './measures';
import { palette } from './palette';
import { typeface } from './typeScale';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: corner.input,
  fonts: configureFonts({
    config: { fontFamily: typeface.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.link,
    primaryContainer: palette.periwinkle,
    onPrimaryContainer: palette.navy,
    background: palette.page,
    surface: palette.page,
    surfaceVariant: palette.controlBorder,
    onSurface: palette.text,
    onSurfaceVariant: palette.quiet,
    outline: palette.inputOutline,
    outlineVariant: palette.controlBorder,
    error: palette.danger,
    backdrop: palette.scrim,
    inverseSurface: palette.navy,
    inverseOnSurface: palette.page,
    inversePrimary: palette.yellow,
  },
};
