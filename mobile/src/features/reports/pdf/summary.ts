import { DAY_STATUSES, SCORE_ITEMS, TOP_TOTAL } from '@sunpatch/rules/assessments/scoring';
import { html } from '@sunpatch/rules/printing/html';
import type { HtmlContent, SafeHtml } from '@sunpatch/rules/printing/html';
import { countLines } from '@sunpatch/rules/printing/lines';
import { countFittingRows } from '@sunpatch/rules/printing/pages';
import type { VetReport } from '@sunpatch/rules/reports/vetReport';

import {
  FONT_SIZE,
  getMarkup,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  renderHeading,
} from '@/features/printing';
import type { Block, PrintContext } from '@/features/printing';
import { describeBasis, describeWeek, getWeeksTitle } from '@/features/trends';

import { describeLowDay, describeObservations } from '../descriptions';
import {
  COLUMN_GAP,
  ROW_SPACING,
  SHORT_DATE_WIDTH,
  STATISTICS_HEIGHT,
  WEEKS_COLUMN_WIDTH,
} from './dimensions';
import { renderStatusLabel } from './statusSymbols';

const WEEKS_HEADER_HEIGHT = 24;
const WEEKS_TABLE_HEIGHT = WEEKS_HEADER_HEIGHT + SCORE_ITEMS.length * (LINE_HEIGHT + ROW_SPACING);

function renderMutedText(text: string): SafeHtml {
  return html`<p class="muted">${text}</p>`;
}

export function renderStatistics(context: PrintContext, { trend }: VetReport): Block {
  const { t } = context;
  const renderStatistic = (label: HtmlContent, value: HtmlContent, maximum?: number): SafeHtml =>
    html`<div>
      <p><b>${value}</b> ${maximum !== undefined && t('trends.outOf', { top: maximum })}</p>
      <p>${label}</p>
    </div>`;
  const statistics = [
    renderStatistic(t('report.daysLogged'), trend.entries.length, trend.daysInRange),
    renderStatistic(t('report.average'), trend.average ?? '–', TOP_TOTAL),
    ...DAY_STATUSES.map((status) =>
      renderStatistic(renderStatusLabel(context, status), trend.counts[status]),
    ),
  ];
  return { height: STATISTICS_HEIGHT, markup: html`<div class="statistics">${statistics}</div>` };
}

function formatChange(change: number): string {
  const magnitude = Math.abs(change).toFixed(1);
  if (change === 0) return magnitude;
  return change > 0 ? `+${magnitude}` : `−${magnitude}`;
}

function renderWeekComparison(context: PrintContext, { weeks }: VetReport): HtmlContent {
  const { t, today } = context;
  const title = getWeeksTitle(t, weeks, today);
  if (weeks.items.length === 0) {
    return [renderHeading(title), renderMutedText(describeBasis(context, weeks))];
  }
  const weekHeaders = [weeks.earlier, weeks.later].map(
    ({ range, daysLogged: count }) =>
      html`<th>${describeWeek(context, range)}<br />${t('weeks.days', { count })}</th>`,
  );
  const rows = weeks.items.map(
    ({ item, earlier, later }) =>
      html`<tr>
        <td class="text">${t(`scoreItems.${item}.name`)}</td>
        <td>${earlier.toFixed(1)}</td>
        <td><b>${later.toFixed(1)}</b></td>
        <td>${formatChange(later - earlier)}</td>
      </tr>`,
  );
  return html`${renderHeading(title, t('report.weeksSubtitle'))}
    <table class="weeks">
      <tr>
        <td></td>
        ${weekHeaders}
        <th>${t('report.change')}</th>
      </tr>
      ${rows}
    </table>`;
}

/** Lists the most recent low-score days that fit beside the week comparison, and counts the rest. */
function renderLowDays(context: PrintContext, { lowDays, trend }: VetReport): HtmlContent {
  const { t, formats, contentSize } = context;
  if (lowDays.length === 0) {
    return [renderHeading(t('report.lowDays')), renderMutedText(t('report.noLowDays'))];
  }
  const textWidth = contentSize.width - WEEKS_COLUMN_WIDTH - COLUMN_GAP - SHORT_DATE_WIDTH;
  const rows = lowDays.map((assessment) => {
    const description = describeLowDay(context, assessment);
    return {
      height: countLines(description, FONT_SIZE, textWidth) * LINE_HEIGHT + ROW_SPACING,
      markup: html`<tr>
        <td class="text short-date"><b>${formats.day(assessment.day, 'short')}</b></td>
        <td class="text">${description}</td>
      </tr>`,
    };
  });
  const visibleCount = countFittingRows(rows, WEEKS_TABLE_HEIGHT - LINE_HEIGHT);
  const omittedCount = rows.length - visibleCount;
  const subtitle = t('report.lowDayCount', { count: rows.length, logged: trend.entries.length });
  return html`${renderHeading(t('report.lowDays'), subtitle)}
    <table>
      ${getMarkup(rows.slice(0, visibleCount))}
    </table>
    ${omittedCount > 0 && renderMutedText(t('report.earlierLowDays', { count: omittedCount }))}`;
}

export function renderWeeksAndLowDays(context: PrintContext, report: VetReport): Block {
  return {
    height: HEADING_HEIGHT + WEEKS_TABLE_HEIGHT,
    markup: html`<div class="columns">
      <section class="weeks-column">${renderWeekComparison(context, report)}</section>
      <section>${renderLowDays(context, report)}</section>
    </div>`,
  };
}

export function renderObservations(context: PrintContext, report: VetReport): Block {
  const { t, contentSize } = context;
  const observations = describeObservations(context, report);
  const columnWidth = (contentSize.width + COLUMN_GAP) / observations.length - COLUMN_GAP;
  const lineCounts = observations.map(({ lines }) =>
    countLines(lines.join('\n'), FONT_SIZE, columnWidth),
  );
  const columns = observations.map(({ kind, lines: [firstLine, ...otherLines] }) => {
    const content = firstLine
      ? [html`<p>${firstLine}</p>`, otherLines.map(renderMutedText)]
      : renderMutedText(t('report.noneRecorded'));
    return html`<section>${renderHeading(t(`report.${kind}`))} ${content}</section>`;
  });
  return {
    height: HEADING_HEIGHT + Math.max(...lineCounts) * LINE_HEIGHT,
    markup: html`<div class="columns">${columns}</div>`,
  };
}
