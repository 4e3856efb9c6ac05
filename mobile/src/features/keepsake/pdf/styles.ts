import { css } from '@sunpatch/rules/printing/html';

import { palette, tones } from '@/constants/palette';

// In points. Shared by the stylesheet and the height estimates.
export const COVER_FONT_SIZE = 42;
export const CAPTION_FONT = { size: 11.5, lineHeight: 17 };
export const CAPTION_WIDTH = 450;
export const PAGE_HEADER_HEIGHT = 24;
export const GAP = 20;

const GOLD = '#C9A13B';

export const keepsakeStyles = css`
  body {
    font-family: Georgia, 'Noto Serif', serif;
    font-size: ${CAPTION_FONT.size}pt;
    line-height: ${CAPTION_FONT.lineHeight}pt;
  }
  img {
    display: block;
    flex: none;
    margin: 0 auto;
    border-radius: 3pt;
  }
  bdi {
    display: block;
  }
  .label {
    color: ${tones.monitor.ink};
    font-size: 9.5pt;
    font-style: italic;
  }
  .sun {
    display: block;
    width: 48pt;
    margin: 0 auto;
    fill: none;
    stroke: ${GOLD};
    stroke-linecap: round;
  }
  .sun .disc {
    fill: ${palette.yellow};
  }
  .cover {
    justify-content: center;
    padding: 40pt;
    background: ${palette.paleCream};
    outline: 0.75pt solid ${GOLD};
    outline-offset: -14pt;
    font-size: 13pt;
    line-height: 22pt;
    text-align: center;
  }
  .cover img {
    margin-bottom: 36pt;
  }
  .cover.no-photo .sun {
    width: 120pt;
    stroke-width: 0.5;
  }
  h1 {
    margin: 8pt 0 6pt;
    font-size: ${COVER_FONT_SIZE}pt;
    font-weight: 400;
  }
  h1.compact {
    font-size: 20pt;
  }
  .chapter {
    width: 400pt;
    margin: 0 auto;
    padding-top: 84pt;
  }
  h2 {
    margin-bottom: 28pt;
    font-size: 22pt;
    font-weight: 400;
    line-height: 30pt;
    text-align: center;
  }
  .paragraph {
    font-size: 13pt;
    line-height: 21.5pt;
  }
  .paragraph + .paragraph,
  .milestone + .milestone {
    margin-top: 16pt;
  }
  .milestone {
    font-size: 13pt;
    line-height: 19pt;
    text-align: center;
    break-inside: avoid;
  }
  .page-header {
    height: ${PAGE_HEADER_HEIGHT}pt;
    letter-spacing: 0.18em;
    font-size: 7.5pt;
    font-style: normal;
    text-align: center;
    text-transform: uppercase;
  }
  figure {
    margin: auto 0;
    padding: ${GAP / 2}pt 0;
  }
  figcaption {
    max-width: ${CAPTION_WIDTH}pt;
    margin: ${GAP / 2}pt auto 0;
    text-align: center;
  }
  figcaption.long {
    text-align: start;
  }
  .side-by-side {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: ${GAP}pt;
    padding-inline: ${GAP}pt;
  }
  .side-by-side:nth-of-type(even) {
    flex-direction: row-reverse;
  }
  .side-by-side > * {
    margin: 0;
    text-align: start;
  }
`;
