import { TOP_TOTAL } from '@sunpatch/rules/assessments/scoring';
import type { Trend } from '@sunpatch/rules/assessments/trend';
import { countDays, daysBetween, eachDay } from '@sunpatch/rules/days';
import type { Day, DayRange } from '@sunpatch/rules/days';
import { css, html } from '@sunpatch/rules/printing/html';
import type { HtmlContent } from '@sunpatch/rules/printing/html';
import { countLines } from '@sunpatch/rules/printing/lines';
import type { VetReport } from '@sunpatch/rules/reports/vetReport';
import { TOTAL_BANDS, TOTAL_TICKS } from '@sunpatch/rules/trends/lines';

import { palette, tones } from '@/constants/palette';
import { HEADING_HEIGHT, PRINT_COLORS, renderHeading, renderInlineList } from '@/features/printing';
import type { Block, PrintContext } from '@/features/printing';
import { buildMarkLegend } from '@/features/trends';

import { renderStatusShape } from './statusSymbols';

// In points.
const PLOT = { minHeight: 70, maxHeight: 230, marginTop: 12, marginBottom: 15 };
const LEGEND = { fontSize: 8, lineHeight: 11 };

const MAX_LEGEND_LINES = 2;
const MAX_DATE_LABELS = 7;
const MAX_FULL_SIZE_POINTS = 55;
const MIN_POINT_SCALE = 0.45;

// Coordinates are percentages, so they are independent of the paper width and the plot height.
function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(2)}%`;
}

function getX(range: DayRange, day: Day): string {
  return formatPercent((daysBetween(range.from, day) + 0.5) / countDays(range));
}

function getY(total: number): string {
  return formatPercent(1 - total / TOP_TOTAL);
}

function renderBands({ t }: PrintContext): HtmlContent {
  return TOTAL_BANDS.map(
    ({ from, to, tone }) => html`
      <rect
        y="${getY(to)}"
        width="100%"
        height="${formatPercent((to - from) / TOP_TOTAL)}"
        fill="${tones[tone].fill}"
        fill-opacity="0.7"
      />
      <text x="100%" y="${getY((from + to) / 2)}" dx="7" dy="3.5">${t(`statuses.${tone}`)}</text>
    `,
  );
}

function renderAxes({ formats }: PrintContext, range: DayRange): HtmlContent {
  const gridLines = TOTAL_TICKS.map(
    (tick) => html`
      <line class="grid-line" x2="100%" y1="${getY(tick)}" y2="${getY(tick)}" />
      <text x="-6" y="${getY(tick)}" dy="3.5" text-anchor="end">${tick}</text>
    `,
  );
  const labelInterval = Math.ceil(countDays(range) / MAX_DATE_LABELS);
  const dateLabels = eachDay(range)
    .filter((day) => daysBetween(day, range.to) % labelInterval === 0)
    .map((day) => {
      const label = formats.day(day, 'short');
      return html`<text x="${getX(range, day)}" y="100%" dy="14" text-anchor="middle"
        >${label}</text
      >`;
    });
  return [gridLines, dateLabels];
}

function renderMedicineMarks({ marks, trend }: VetReport): HtmlContent {
  return marks.map(({ day, letter, leads }) => {
    const x = getX(trend.range, day);
    return html`
      <line class="mark-line" x1="${x}" x2="${x}" y2="100%" />
      ${leads && html`<text class="letter" x="${x}" y="-4" text-anchor="middle">${letter}</text>`}
    `;
  });
}

/** One point per assessment. Only consecutive days are connected. */
function renderSeries({ range, entries, daysInRange }: Trend): HtmlContent {
  const points = entries.map(({ day, total, dayStatus }) => ({
    day,
    dayStatus,
    x: getX(range, day),
    y: getY(total),
  }));
  const segments = points.map(({ day, x, y }, index) => {
    const next = points[index + 1];
    if (!next || daysBetween(day, next.day) > 1) return null;
    return html`<line class="series-line" x1="${x}" y1="${y}" x2="${next.x}" y2="${next.y}" />`;
  });
  const scale = Math.max(MIN_POINT_SCALE, Math.min(1, MAX_FULL_SIZE_POINTS / daysInRange));
  const symbols = points.map(
    ({ dayStatus, x, y }) =>
      html`<svg x="${x}" y="${y}">${renderStatusShape(dayStatus, scale)}</svg>`,
  );
  return [segments, symbols];
}

function getLegendTexts(context: PrintContext, { marks }: VetReport): string[] {
  return buildMarkLegend(context, marks).map(({ letter, text }) => `${letter}:\u00A0${text}`);
}

function countLegendLines({ contentSize }: PrintContext, texts: string[]): number {
  return texts.length > 0 ? countLines(texts.join(' · '), LEGEND.fontSize, contentSize.width) : 0;
}

/** If true, the legend is printed as a section after the first page. */
export function isLegendTooLong(context: PrintContext, report: VetReport): boolean {
  return countLegendLines(context, getLegendTexts(context, report)) > MAX_LEGEND_LINES;
}

/**
 * The plot grows from its minimum height by up to `extraHeight`. Its height is explicit, because
 * WebKit prints an SVG in a flex item at the flex basis instead of the grown height.
 */
export function renderChart(context: PrintContext, report: VetReport, extraHeight: number): Block {
  const { t } = context;
  const legendTexts = isLegendTooLong(context, report)
    ? [t('report.legendOnLaterPage')]
    : getLegendTexts(context, report);
  const legendHeight = countLegendLines(context, legendTexts) * LEGEND.lineHeight;
  const hasPoints = report.trend.entries.length > 0;
  const plotHeight = hasPoints
    ? Math.min(PLOT.maxHeight, PLOT.minHeight + extraHeight)
    : PLOT.minHeight;
  const subtitle = hasPoints ? t('report.chartSubtitle', { top: TOP_TOTAL }) : t('report.nothing');

  return {
    height: HEADING_HEIGHT + PLOT.marginTop + plotHeight + PLOT.marginBottom + legendHeight,
    markup: html`
      ${renderHeading(t('trends.dailyTotal'), subtitle)}
      <div class="plot">
        <svg role="img" aria-label="${t('report.chartText')}" style="height: ${plotHeight}pt">
          ${renderBands(context)} ${renderAxes(context, report.trend.range)}
          ${renderMedicineMarks(report)} ${renderSeries(report.trend)}
        </svg>
      </div>
      <p class="legend">${renderInlineList(legendTexts)}</p>
    `,
  };
}

export const chartStyles = css`
  .plot {
    margin: ${PLOT.marginTop}pt 38pt ${PLOT.marginBottom}pt 15pt;
  }
  .plot svg {
    overflow: visible;
  }
  .plot > svg {
    display: block;
    width: 100%;
  }
  .plot text {
    fill: ${PRINT_COLORS.muted};
    font-size: 7.5pt;
  }
  .plot .letter {
    fill: ${PRINT_COLORS.text};
    font-weight: 700;
  }
  .grid-line {
    stroke: ${palette.inputOutline};
    stroke-width: 0.5;
  }
  .series-line {
    stroke: ${PRINT_COLORS.heading};
    stroke-width: 1.1;
  }
  .mark-line {
    stroke: ${PRINT_COLORS.muted};
    stroke-dasharray: 3 3;
  }
  .legend {
    font-size: ${LEGEND.fontSize}pt;
    line-height: ${LEGEND.lineHeight}pt;
  }
`;
