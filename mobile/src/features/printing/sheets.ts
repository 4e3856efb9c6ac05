import { html } from '@sunpatch/rules/printing/html';
import type { Markup, Piece } from '@sunpatch/rules/printing/html';
import { dealPages } from '@sunpatch/rules/printing/pages';

import { palette } from '@/constants/palette';

import type { Listing, Press } from './types';

/** Darker than on screen, since a printer thins small grey type and fine rules. */
export const ink = { text: palette.text, quiet: '#555555', rule: '#CFCFCF', head: palette.navy };

export const TEXT_SIZE = 9;
export const LINE = 13;

const FOOT_HEIGHT = 34;

type Sheets = { opening?: Markup; listings: Listing[]; footer: Piece };

/** An opening page if there is one, then the listings over as many pages as they need. */
export function numberedSheets(
  { t, room }: Press,
  { opening, listings, footer }: Sheets,
): Markup[] {
  const dealt = dealPages(listings, room.height - FOOT_HEIGHT).map((parts) =>
    parts.map(({ frame, rows, isContinued }) =>
      frame(
        rows.map(({ markup }) => markup),
        isContinued,
      ),
    ),
  );
  const pages = opening ? [opening, ...dealt] : dealt;
  return pages.map(
    (page, index) =>
      html`<article class="sheet">
        ${page}
        <footer>
          <span>${footer}</span>
          <span class="whole">${t('printing.page', { page: index + 1, pages: pages.length })}</span>
        </footer>
      </article>`,
  );
}
