// In points. Shared by the stylesheet and the height estimates.
export const COLUMN_GAP = 20;
export const STATISTICS_HEIGHT = 50;
export const WEEKS_COLUMN_WIDTH = 272;
export const SHORT_DATE_WIDTH = 40;
export const FULL_DATE_WIDTH = 80;
export const DOSE_COUNT_WIDTH = 42;
export const LIST_MARKER_WIDTH = 18;

/** The height that padding and borders add to a table row's text. */
export const ROW_SPACING = 2;
export const SCORE_ROW_SPACING = 5;
