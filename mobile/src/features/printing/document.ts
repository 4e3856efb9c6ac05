import { css, html } from '@sunpatch/rules/printing/html';
import type { Markup } from '@sunpatch/rules/printing/html';
import { PAPER_MARGIN, roomOn } from '@sunpatch/rules/printing/paper';
import type { Size } from '@sunpatch/rules/printing/paper';

import { palette } from '@/constants/palette';

import { ink, LINE, TEXT_SIZE } from './sheets';
import type { Printout } from './types';

const NOTHING_FROM_OUTSIDE = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

// WebKit prints a point larger than it is. A body of the paper's own width makes it scale back.
function baseStyles(paper: Size): Markup {
  const room = roomOn(paper);
  return css`
    @page {
      size: ${paper.width}pt ${paper.height}pt;
      margin: ${PAPER_MARGIN}pt;
    }
    * {
      box-sizing: border-box;
      margin: 0;
      padding: 0;
    }
    body {
      width: ${room.width}pt;
      color: ${ink.text};
      font-family: 'Noto Sans', 'Helvetica Neue', Roboto, Arial, sans-serif;
      font-size: ${TEXT_SIZE}pt;
      line-height: ${LINE}pt;
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    article + article {
      break-before: page;
    }
    .sheet {
      display: flex;
      flex-direction: column;
      min-height: ${room.height}pt;
    }
    .sheet > footer {
      display: flex;
      justify-content: space-between;
      gap: 18pt;
      margin-top: auto;
      padding-top: 6pt;
      color: ${ink.quiet};
      font-size: 7.5pt;
      line-height: 10pt;
    }
    .kicker {
      display: flex;
      justify-content: space-between;
      color: ${palette.link};
      font-weight: 700;
    }
    h1 {
      color: ${ink.head};
      font-size: 22pt;
      line-height: 1.3;
    }
    h1.long {
      font-size: 13pt;
    }
    h2 {
      color: ${ink.head};
      font-size: 10.5pt;
      line-height: 17pt;
    }
    h2 small {
      margin-left: 4pt;
      color: ${ink.quiet};
      font-size: 8pt;
      font-weight: 400;
      line-height: 1;
    }
    .quiet {
      color: ${ink.quiet};
    }
    .whole {
      flex: none;
      white-space: nowrap;
    }
  `;
}

export function wholeDocument({ title, styles, body }: Printout, paper: Size): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${NOTHING_FROM_OUTSIDE}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${baseStyles(paper)} ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}
