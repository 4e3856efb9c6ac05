import { css, html } from '@sunpatch/rules/printing/html';
import type { SafeHtml } from '@sunpatch/rules/printing/html';
import { getContentSize, PAPER_MARGIN } from '@sunpatch/rules/printing/paper';
import type { Size } from '@sunpatch/rules/printing/paper';

import { palette } from '@/constants/palette';

import {
  FONT_SIZE,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  PRINT_COLORS,
  TITLE_FONT_SIZES,
  TITLE_LINE_HEIGHT_RATIO,
} from './constants';
import type { PdfDocument } from './types';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const HEADING_LINE_HEIGHT = 17;

// WebKit lays a page out at 1.25 CSS pixels per point instead of 1.33, unless the content is wider.
// The explicit body width makes it scale to fit, so a CSS point is a paper point on both platforms.
function renderBaseStyles(paper: Size): SafeHtml {
  const contentSize = getContentSize(paper);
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
      width: ${contentSize.width}pt;
      color: ${PRINT_COLORS.text};
      font-family: 'Noto Sans', 'Helvetica Neue', Roboto, Arial, sans-serif;
      font-size: ${FONT_SIZE}pt;
      line-height: ${LINE_HEIGHT}pt;
      overflow-wrap: anywhere;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    article + article {
      break-before: page;
    }
    .page {
      display: flex;
      flex-direction: column;
      min-height: ${contentSize.height}pt;
    }
    .page > footer {
      display: flex;
      justify-content: space-between;
      gap: 18pt;
      margin-top: auto;
      padding-top: 6pt;
      color: ${PRINT_COLORS.muted};
      font-size: 7.5pt;
      line-height: 10pt;
      white-space: nowrap;
    }
    .document-title {
      display: flex;
      justify-content: space-between;
      color: ${palette.link};
      font-weight: 700;
    }
    h1 {
      color: ${PRINT_COLORS.heading};
      font-size: ${TITLE_FONT_SIZES.normal}pt;
      line-height: ${TITLE_LINE_HEIGHT_RATIO};
    }
    h1.compact {
      font-size: ${TITLE_FONT_SIZES.compact}pt;
    }
    h2 {
      padding-top: ${HEADING_HEIGHT - HEADING_LINE_HEIGHT}pt;
      color: ${PRINT_COLORS.heading};
      font-size: 10.5pt;
      line-height: ${HEADING_LINE_HEIGHT}pt;
    }
    h2 small {
      margin-left: 4pt;
      color: ${PRINT_COLORS.muted};
      font-size: 8pt;
      font-weight: 400;
      line-height: 1;
    }
    .muted {
      color: ${PRINT_COLORS.muted};
    }
    .truncated {
      overflow: hidden;
      text-overflow: ellipsis;
    }
  `;
}

export function renderHtmlDocument({ title, styles, body }: PdfDocument, paper: Size): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${renderBaseStyles(paper)} ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}
