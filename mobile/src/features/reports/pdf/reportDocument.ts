import type { Pet } from '@sunpatch/rules/pets/pet';
import { html } from '@sunpatch/rules/printing/html';
import type { HtmlContent } from '@sunpatch/rules/printing/html';
import { countFittingRows, sumHeights } from '@sunpatch/rules/printing/pages';
import type { VetReport } from '@sunpatch/rules/reports/vetReport';

import {
  FOOTER_HEIGHT,
  getMarkup,
  HEADING_HEIGHT,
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

function renderSummary(context: PrintContext, pet: Pet, report: VetReport): Block[] {
  const { t, formats } = context;
  const { from, to } = report.trend.range;
  const dates = t('weeks.range', { from: formats.day(from, 'full'), to: formats.day(to, 'full') });
  return [
    renderDocumentHeader(context, { pet, title: t('report.heading'), dates }),
    renderStatistics(context, report),
    renderChart(context, report),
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

export function buildReportDocument(
  context: PrintContext,
  { pet, report, formatSchedule }: ReportInput,
): PdfDocument {
  const { t, contentSize } = context;
  const summary = renderSummary(context, pet, report);
  const medicineSection = buildMedicineSection(context, report, formatSchedule);
  const questionSection = buildQuestionSection(context, report);
  const hasQuestions = report.questions.length > 0;

  // Medicine and question rows each get half of the free height, plus what the other leaves unused.
  const headingsHeight = (hasQuestions ? 2 : 1) * HEADING_HEIGHT;
  const freeHeight =
    contentSize.height - sumHeights(summary) - headingsHeight - DISCLAIMER_HEIGHT - FOOTER_HEIGHT;
  const questionsHeight = Math.max(freeHeight / 2, freeHeight - sumHeights(medicineSection.rows));
  const questions = splitSection(context, questionSection, questionsHeight);
  const medicines = splitSection(context, medicineSection, freeHeight - questions.usedHeight);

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
