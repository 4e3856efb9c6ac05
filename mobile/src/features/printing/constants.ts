import { palette } from '@/constants/palette';

/** Darker than the screen palette, because printers lighten small grey text and thin borders. */
export const PRINT_COLORS = {
  text: palette.text,
  muted: '#555555',
  border: '#CFCFCF',
  heading: palette.navy,
};

// In points. Shared by the stylesheets and the height estimates.
export const FONT_SIZE = 9;
export const LINE_HEIGHT = 13;
export const HEADING_HEIGHT = 26;
export const FOOTER_HEIGHT = 18;
export const TITLE_FONT_SIZES = { normal: 22, compact: 13 };

export const TITLE_LINE_HEIGHT_RATIO = 1.3;
