import type { ScoredDay } from '@sunpatch/rules/assessments/kind';
import { itemsToRaise, MONITOR_FROM, SCORE_ITEMS } from '@sunpatch/rules/assessments/scoring';
import { html, renderUserText } from '@sunpatch/rules/printing/html';
import type { SafeHtml } from '@sunpatch/rules/printing/html';
import { countLines, foldLines } from '@sunpatch/rules/printing/lines';
import type { VetReport } from '@sunpatch/rules/reports/vetReport';
import { clsx } from 'clsx';

import { FONT_SIZE, HEADING_HEIGHT, LINE_HEIGHT, renderHeading } from '@/features/printing';
import type { Block, PrintContext, Section } from '@/features/printing';

import { FULL_DATE_WIDTH, SCORE_ROW_SPACING } from './dimensions';
import { renderStatusLabel } from './statusSymbols';

const TABLE_HEADER_HEIGHT = 34;
const MAX_NOTE_LINES = 12;

function renderScoreCell(score: number, classes: { low: boolean; total?: boolean }): SafeHtml {
  return html`<td><span class="${clsx('score', classes)}">${score}</span></td>`;
}

function renderNoteRow({ contentSize }: PrintContext, note: string): Block {
  const text = foldLines(note, MAX_NOTE_LINES);
  return {
    height: countLines(text, FONT_SIZE, contentSize.width - FULL_DATE_WIDTH) * LINE_HEIGHT,
    markup: html`<tr class="note">
      <td></td>
      <td class="text" colspan="${SCORE_ITEMS.length + 2}">${renderUserText(text)}</td>
    </tr>`,
  };
}

function renderAssessment(context: PrintContext, assessment: ScoredDay): Block {
  const { day, scores, total, dayStatus, note } = assessment;
  const lowItems = itemsToRaise(scores);
  const scoreCells = SCORE_ITEMS.map((item) =>
    renderScoreCell(scores[item], { low: lowItems.includes(item) }),
  );
  const noteRow = note ? renderNoteRow(context, note) : null;

  return {
    height: LINE_HEIGHT + SCORE_ROW_SPACING + (noteRow?.height ?? 0),
    markup: html`<tbody>
      <tr>
        <td class="text">${context.formats.day(day, 'medium')}</td>
        ${scoreCells} ${renderScoreCell(total, { total: true, low: total < MONITOR_FROM })}
        <td class="text">${renderStatusLabel(context, dayStatus)}</td>
      </tr>
      ${noteRow?.markup}
    </tbody>`,
  };
}

export function buildScoreSection(context: PrintContext, { trend }: VetReport): Section {
  const { t } = context;
  return {
    headingHeight: HEADING_HEIGHT + TABLE_HEADER_HEIGHT,
    rows: trend.entries.map((assessment) => renderAssessment(context, assessment)),
    render: (rows) =>
      html`${renderHeading(t('report.scores'), t('report.scoresSubtitle'))}
        <table class="scores">
          <thead>
            <tr>
              <th class="text full-date">${t('report.columns.day')}</th>
              ${SCORE_ITEMS.map((item) => html`<th>${t(`scoreItems.${item}.name`)}</th>`)}
              <th class="total-column">${t('report.total')}</th>
              <th class="text status-column">${t('report.columns.status')}</th>
            </tr>
          </thead>
          ${rows}
        </table>`,
  };
}
