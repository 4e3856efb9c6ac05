type Measured = { height: number };

/** Rows under a heading that repeats on every page. */
type Section = { headingHeight: number; rows: readonly Measured[] };

/** The part of a section on one page. `isContinued` is true if it started on an earlier page. */
type Fragment<Source extends Section> = Source & { isContinued: boolean };

export function sumHeights(rows: readonly Measured[]): number {
  return rows.reduce((sum, { height }) => sum + height, 0);
}

/** The number of leading `rows` whose total height is at most `availableHeight`. */
export function countFittingRows(rows: readonly Measured[], availableHeight: number): number {
  let usedHeight = 0;
  for (const [index, { height }] of rows.entries()) {
    usedHeight += height;
    if (usedHeight > availableHeight) return index;
  }
  return rows.length;
}

/**
 * Assigns rows to pages without splitting a row. A row taller than `pageHeight` gets its own page.
 * The app paginates because WebKit, which prints on iOS, neither repeats table headers nor numbers
 * pages.
 */
export function paginateSections<Source extends Section>(
  sections: readonly Source[],
  pageHeight: number,
): Fragment<Source>[][] {
  const pages: Fragment<Source>[][] = [];
  let remainingHeight = 0;
  for (const section of sections) {
    let remainingRows = section.rows;
    while (remainingRows.length > 0) {
      if (section.headingHeight + remainingRows[0]!.height > remainingHeight) {
        pages.push([]);
        remainingHeight = pageHeight;
      }
      remainingHeight -= section.headingHeight;
      const rowCount = Math.max(1, countFittingRows(remainingRows, remainingHeight));
      const rows = remainingRows.slice(0, rowCount);
      const isContinued = remainingRows.length < section.rows.length;
      pages.at(-1)!.push({ ...section, rows, isContinued });
      remainingHeight -= sumHeights(rows);
      remainingRows = remainingRows.slice(rowCount);
    }
  }
  return pages;
}
