import { css } from '@sunpatch/rules/printing/html';

import { palette } from '@/constants/palette';
import { LINE_HEIGHT, PRINT_COLORS } from '@/features/printing';

import {
  COLUMN_GAP,
  DOSE_COUNT_WIDTH,
  FULL_DATE_WIDTH,
  SHORT_DATE_WIDTH,
  STATISTICS_HEIGHT,
  WEEKS_COLUMN_WIDTH,
} from './dimensions';

export const reportStyles = css`
  .statistics {
    display: flex;
    flex: none;
    align-items: center;
    height: ${STATISTICS_HEIGHT - 8}pt;
    margin-top: 8pt;
    border-radius: 7pt;
    background: ${palette.softBlue};
  }
  .statistics > div {
    flex: 1;
    padding-left: 14pt;
  }
  .statistics b {
    color: ${PRINT_COLORS.heading};
    font-size: 15pt;
    line-height: 17pt;
  }
  .symbol {
    width: 7.5pt;
    height: 7.5pt;
    margin-right: 3pt;
    vertical-align: -0.5pt;
  }
  .columns {
    display: flex;
    gap: ${COLUMN_GAP}pt;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .columns > .weeks-column {
    flex: 0 0 ${WEEKS_COLUMN_WIDTH}pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: 0.5pt 0;
    text-align: right;
    vertical-align: top;
  }
  th {
    padding-bottom: 2pt;
    color: ${PRINT_COLORS.muted};
    font-size: 7.5pt;
    font-weight: 400;
    line-height: 10pt;
    vertical-align: bottom;
  }
  tr + tr {
    border-top: 0.5pt solid ${PRINT_COLORS.border};
  }
  .text {
    text-align: left;
  }
  .weeks {
    table-layout: auto;
    white-space: nowrap;
  }
  .heading-cell {
    padding: 0;
  }
  .short-date {
    width: ${SHORT_DATE_WIDTH}pt;
  }
  .full-date {
    width: ${FULL_DATE_WIDTH}pt;
  }
  .dose-count {
    width: ${DOSE_COUNT_WIDTH}pt;
  }
  .total-column {
    width: 42pt;
  }
  .status-column {
    width: 50pt;
  }
  .scores :is(th, td):not(.text) {
    text-align: center;
  }
  .scores tbody {
    border-top: 0.5pt solid ${PRINT_COLORS.border};
    break-inside: avoid;
  }
  .scores td {
    padding: 2pt 0;
  }
  .scores .note {
    border: 0;
    color: ${PRINT_COLORS.heading};
  }
  .scores .note td {
    position: relative;
    top: -2pt;
    padding: 0;
  }
  .score {
    display: inline-block;
    min-width: 17pt;
    vertical-align: top;
  }
  .total,
  .low {
    font-weight: 700;
  }
  .low {
    border: 1pt solid;
    border-radius: 3pt;
    line-height: ${LINE_HEIGHT - 2}pt;
  }
  .disclaimer {
    margin-top: auto;
    padding-top: 10pt;
    color: ${PRINT_COLORS.muted};
    font-size: 7.5pt;
    line-height: 10pt;
  }
  .page > .disclaimer + footer {
    margin-top: 0;
  }
`;
