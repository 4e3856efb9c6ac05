/** In points. */
export type Size = { width: number; height: number };

export const PAPER_MARGIN = 36;

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };

// The regions for which Unicode's locale data gives US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// Print engines round the page height differently, and any overflow adds a blank page.
const HEIGHT_TOLERANCE = 4;

export function getPaperSize(region: string | null): Size {
  return region && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

/** The area of a page inside its margins. */
export function getContentSize({ width, height }: Size): Size {
  return { width: width - 2 * PAPER_MARGIN, height: height - 2 * PAPER_MARGIN - HEIGHT_TOLERANCE };
}
