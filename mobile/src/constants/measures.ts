export const space = {
  hair: 2,
  tight: 4,
  small: 8,
  medium: 12,
  card: 16,
  side: 18,
  wide: 24,
  panel: 30,
} as const;

export const corner = {
  tick: 8,
  input: 12,
  card: 18,
  post: 22,
  sheet: 24,
  panel: 34,
  round: 999,
} as const;

/** Minimums, so that text can grow. */
export const leastHeight = {
  touch: 44,
  segments: 46,
  header: 48,
  input: 54,
  button: 56,
  tabBar: 82,
} as const;

export const glyphSize = { tag: 13, small: 16, medium: 20, large: 24 } as const;

/** How far text may grow in a place whose width is fixed, such as a tab or a day cell. */
export const TIGHT_TEXT_GROWTH = 1.3;

/** The largest scale at which five tab labels, or a title beside two actions, fit 320 pt. */
export const NAVIGATION_MAX_FONT_SCALE = 1.15;
