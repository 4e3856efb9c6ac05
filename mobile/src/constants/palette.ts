export const palette = {
  page: '#FFFFFF',
  card: '#F7F7F7',
  cardBorder: '#F0F0F0',
  controlBorder: '#E3E3E3',
  inputOutline: '#8A8A8A',
  periwinkle: '#8CA9FF',
  navy: '#14204A',
  link: '#3F5BC4',
  softBlue: '#EDF1FF',
  cream: '#FFF8DE',
  paleCream: '#FFFBEC',
  yellow: '#FFF2C6',
  text: '#1A1A1A',
  quiet: '#666666',
  danger: '#B23A3A',
  scrim: 'rgba(26, 26, 26, 0.42)',
  pressed: 'rgba(20, 32, 74, 0.12)',
  shadow: 'rgba(26, 26, 26, 0.1)',
} as const;

/** Fills that go with their own border and readable ink. */
export const tones = {
  plain: { fill: palette.card, border: palette.cardBorder, ink: palette.quiet },
  outline: { fill: palette.page, border: palette.controlBorder, ink: palette.quiet },
  blue: { fill: palette.softBlue, border: '#DFE6FF', ink: palette.link },
  cream: { fill: palette.cream, border: palette.yellow, ink: palette.link },
  good: { fill: '#D7F0E3', border: '#D7F0E3', ink: '#1E6B47' },
  monitor: { fill: palette.yellow, border: palette.yellow, ink: '#854F0B' },
  difficult: { fill: '#FDEAEA', border: '#FDEAEA', ink: palette.danger },
  remembered: { fill: '#EFEAF8', border: '#EFEAF8', ink: '#5E4A8C' },
} as const;

export type Tone = keyof typeof tones;
