/** In points. */
export type Size = { width: number; height: number };

export const PAPER_MARGIN = 42;

const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };

// The regions for which Unicode's locale data gives US Letter.
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// Print engines round page heights differently, and a hair too much makes a blank page.
const ROUNDING_ROOM = 4;

export function paperFor(region: string | null): Size {
  return region && LETTER_REGIONS.includes(region) ? LETTER : A4;
}

/** The room that a page has inside its margins. */
export function roomOn({ width, height }: Size): Size {
  return { width: width - 2 * PAPER_MARGIN, height: height - 2 * PAPER_MARGIN - ROUNDING_ROOM };
}
