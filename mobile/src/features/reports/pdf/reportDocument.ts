import type { Pet } from '@sunpatch/rules/pets/pet';
import { html } from '@sunpatch/rules/printing/html';
import type { HtmlContent } from '@sunpatch/rules/printing/html';
import { countFittingRows, sumHeights } from '@sunpatch/rules/printing/pages';
import type { VetReport } from '@sunpatch/rules/reports/vetReport';

import {
  FOOTER_HEIGHT,
  getMarkup,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  renderDocumentHeader,
  renderNumberedPages,
} from '@/features/printing';
import type { Block, PdfDocument, PrintContext, Section } from '@/features/printing';

import { chartStyles, isLegendTooLong, renderChart } from './chart';
import { buildScoreSection } from './scoreSection';
import {
  buildLegendSection,
  buildMedicineSection,
  buildQuestionSection,
  buildSymptomSection,
} from './sections';
import type { ScheduleFormatter } from './sections';
import { reportStyles } from './styles';
import { renderObservations, renderStatistics, renderWeeksAndLowDays } from './summary';

type ReportInput = { pet: Pet; report: VetReport; formatSchedule: ScheduleFormatter };

type SplitSection = { firstPageContent: HtmlContent; usedHeight: number; overflow: Section };

const DISCLAIMER_HEIGHT = 40;

// Left empty on the first page, in case the device's font wraps one line more than estimated.
const RESERVED_HEIGHT = LINE_HEIGHT;

function renderSummary(
  context: PrintContext,
  { pet, report }: ReportInput,
  extraChartHeight: number,
): Block[] {
  const { t, formats } = context;
  const { from, to } = report.trend.range;
  const dates = t('weeks.range', { from: formats.day(from, 'full'), to: formats.day(to, 'full') });
  return [
    renderDocumentHeader(context, { pet, title: t('report.heading'), dates }),
    renderStatistics(context, report),
    renderChart(context, report, extraChartHeight),
    renderWeeksAndLowDays(context, report),
    renderObservations(context, report),
  ];
}

/** Renders the rows that fit `availableHeight` for the first page. The others become `overflow`. */
function splitSection(
  { t }: PrintContext,
  section: Section,
  availableHeight: number,
): SplitSection {
  const rowCount = countFittingRows(section.rows, availableHeight);
  const firstPageRows = section.rows.slice(0, rowCount);
  const overflowRows = section.rows.slice(rowCount);
  let subtitle: string | undefined;
  if (section.rows.length === 0) subtitle = t('report.noneRecorded');
  if (overflowRows.length > 0) subtitle = t('report.overflowCount', { count: overflowRows.length });

  return {
    firstPageContent: section.render(getMarkup(firstPageRows), subtitle),
    usedHeight: sumHeights(firstPageRows),
    overflow: {
      ...section,
      rows: overflowRows,
      render: (rows) => section.render(rows, t('printing.continued')),
    },
  };
}

export function buildReportDocument(context: PrintContext, input: ReportInput): PdfDocument {
  const { t, contentSize } = context;
  const { pet, report, formatSchedule } = input;
  const medicineSection = buildMedicineSection(context, report, formatSchedule);
  const questionSection = buildQuestionSection(context, report);
  const hasQuestions = report.questions.length > 0;

  const minSummaryHeight = sumHeights(renderSummary(context, input, 0));
  const headingsHeight = (hasQuestions ? 2 : 1) * HEADING_HEIGHT;
  const bottomHeight = RESERVED_HEIGHT + DISCLAIMER_HEIGHT + FOOTER_HEIGHT;
  const freeHeight = contentSize.height - minSummaryHeight - headingsHeight - bottomHeight;

  // Medicine and question rows each get half of the free height, plus what the other leaves unused.
  // The chart takes the remainder.
  const questionsHeight = Math.max(freeHeight / 2, freeHeight - sumHeights(medicineSection.rows));
  const questions = splitSection(context, questionSection, questionsHeight);
  const medicines = splitSection(context, medicineSection, freeHeight - questions.usedHeight);
  const remainingHeight = Math.max(0, freeHeight - questions.usedHeight - medicines.usedHeight);
  const summary = renderSummary(context, input, remainingHeight);

  const firstPage = html`
    ${getMarkup(summary)} ${medicines.firstPageContent}
    ${hasQuestions && questions.firstPageContent}
    <p class="disclaimer">
      ${t('report.disclaimer', { credit: t('assessment.credit') })}
      ${report.medicines.length > 0 && t('report.missedDoseDefinition')}
    </p>
  `;
  const sections = [
    questions.overflow,
    medicines.overflow,
    ...(isLegendTooLong(context, report) ? [buildLegendSection(context, report)] : []),
    buildScoreSection(context, report),
    buildSymptomSection(context, report),
  ];

  return {
    title: t('report.fileName', { name: pet.name, ...report.trend.range }),
    styles: [reportStyles, chartStyles],
    body: renderNumberedPages(context, { petName: pet.name, firstPage, sections }),
  };
}
