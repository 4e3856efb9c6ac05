type Measured = { height: number };

/** Rows under a head, which is drawn again on every page that they reach. */
type Listing = { headHeight: number; rows: readonly Measured[] };

/** Splits rows into the first ones, which fit the room, and the rest. */
export function splitToFit<Row extends Measured>(
  rows: readonly Row[],
  room: number,
): [fitting: Row[], rest: Row[]] {
  let used = 0;
  const count = rows.filter(({ height }) => (used += height) <= room).length;
  return [rows.slice(0, count), rows.slice(count)];
}

/**
 * Deals listings onto pages, never splitting a row. iOS prints with WebKit, which repeats no table
 * header and numbers no page, so the breaks can't be left to it.
 */
export function dealPages<Part extends Listing>(
  listings: readonly Part[],
  room: number,
): (Part & { isContinued: boolean })[][] {
  const pages: (Part & { isContinued: boolean })[][] = [];
  let left = 0;
  for (const listing of listings) {
    let waiting = listing.rows;
    while (waiting.length > 0) {
      if (listing.headHeight + waiting[0]!.height > left) {
        pages.push([]);
        left = room;
      }
      left -= listing.headHeight;
      const rows = waiting.slice(0, Math.max(1, splitToFit(waiting, left)[0].length));
      pages.at(-1)!.push({ ...listing, rows, isContinued: waiting !== listing.rows });
      for (const { height } of rows) left -= height;
      waiting = waiting.slice(rows.length);
    }
  }
  return pages;
}
