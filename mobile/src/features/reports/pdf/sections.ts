import type { Schedule } from '@sunpatch/rules/care/schedule';
import { html, renderUserText } from '@sunpatch/rules/printing/html';
import { countLines, foldLines } from '@sunpatch/rules/printing/lines';
import { DOSE_COUNT_KEYS } from '@sunpatch/rules/reports/vetReport';
import type { ReportedMedicine, VetReport } from '@sunpatch/rules/reports/vetReport';

import {
  FONT_SIZE,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  renderHeading,
  renderInlineList,
} from '@/features/printing';
import type { Block, PrintContext, Section } from '@/features/printing';
import { buildMarkLegend } from '@/features/trends';

import { DOSE_COUNT_WIDTH, FULL_DATE_WIDTH, LIST_MARKER_WIDTH, ROW_SPACING } from './dimensions';

export type ScheduleFormatter = (schedule: Schedule) => string;

type LabelledList = { title: string; labelWidth: number; items: { label: string; text: string }[] };

const MAX_USER_TEXT_LINES = 6;

function renderMedicineRow(
  { contentSize }: PrintContext,
  { name, amount, schedule, tally }: ReportedMedicine,
  formatSchedule: ScheduleFormatter,
): Block {
  const details = [amount, formatSchedule(schedule)];
  const textWidth = contentSize.width - DOSE_COUNT_KEYS.length * DOSE_COUNT_WIDTH;
  const lineCount = countLines(foldLines([name, ...details].join(' · '), 1), FONT_SIZE, textWidth);
  const wasNeverDue = schedule.repeat === 'as_needed' && tally.due === 0;
  const counts = DOSE_COUNT_KEYS.map((key) => (wasNeverDue && key !== 'given' ? '–' : tally[key]));
  return {
    height: lineCount * LINE_HEIGHT + ROW_SPACING,
    markup: html`<tr>
      <td class="text"><b>${renderInlineList([name])}</b> · ${renderInlineList(details)}</td>
      ${counts.map((count) => html`<td>${count}</td>`)}
    </tr>`,
  };
}

export function buildMedicineSection(
  context: PrintContext,
  { medicines }: VetReport,
  formatSchedule: ScheduleFormatter,
): Section {
  const { t } = context;
  const columnHeaders = DOSE_COUNT_KEYS.map(
    (key) => html`<th class="dose-count">${t(`report.doseCounts.${key}`)}</th>`,
  );
  return {
    headingHeight: HEADING_HEIGHT,
    rows: medicines.map((medicine) => renderMedicineRow(context, medicine, formatSchedule)),
    render: (rows, subtitle) =>
      html`<table>
        <tr>
          <th class="text heading-cell">${renderHeading(t('report.medicines'), subtitle)}</th>
          ${rows.length > 0 && columnHeaders}
        </tr>
        ${rows}
      </table>`,
  };
}

function buildListSection(
  { contentSize }: PrintContext,
  { title, labelWidth, items }: LabelledList,
): Section {
  return {
    headingHeight: HEADING_HEIGHT,
    rows: items.map((item) => {
      const text = foldLines(item.text, MAX_USER_TEXT_LINES);
      const lineCount = countLines(text, FONT_SIZE, contentSize.width - labelWidth);
      return {
        height: lineCount * LINE_HEIGHT + ROW_SPACING,
        markup: html`<tr>
          <td class="text" style="width: ${labelWidth}pt"><b>${item.label}</b></td>
          <td class="text">${renderUserText(text)}</td>
        </tr>`,
      };
    }),
    render: (rows, subtitle) =>
      html`${renderHeading(title, subtitle)}
        <table>
          ${rows}
        </table>`,
  };
}

export function buildQuestionSection(context: PrintContext, { questions }: VetReport): Section {
  return buildListSection(context, {
    title: context.t('report.questions'),
    labelWidth: LIST_MARKER_WIDTH,
    items: questions.map((text, index) => ({ label: `${index + 1}.`, text })),
  });
}

export function buildLegendSection(context: PrintContext, { marks }: VetReport): Section {
  return buildListSection(context, {
    title: context.t('report.medicineChanges'),
    labelWidth: LIST_MARKER_WIDTH,
    items: buildMarkLegend(context, marks).map(({ letter, text }) => ({ label: letter, text })),
  });
}

export function buildSymptomSection(context: PrintContext, { symptoms }: VetReport): Section {
  const { t, formats } = context;
  return buildListSection(context, {
    title: t('report.symptoms'),
    labelWidth: FULL_DATE_WIDTH,
    items: symptoms.map(({ day, symptom, note }) => {
      const name = t(`symptoms.${symptom}`);
      return { label: formats.day(day, 'medium'), text: note ? `${name}: ${note}` : name };
    }),
  });
}
