import type { Pet } from '@sunpatch/rules/pets/pet';
import { css, html, renderUserText } from '@sunpatch/rules/printing/html';
import type { SafeHtml } from '@sunpatch/rules/printing/html';
import { countLines, foldLines } from '@sunpatch/rules/printing/lines';
import { clsx } from 'clsx';

import { palette } from '@/constants/palette';
import {
  LINE_HEIGHT,
  PRINT_COLORS,
  renderDocumentHeader,
  renderHeading,
  renderNumberedPages,
} from '@/features/printing';
import type { Block, PdfDocument, PrintContext, Section } from '@/features/printing';

import { PHONE_SECTION_ID } from '../planSection';
import type { PlanItem, PlanSection } from '../planSection';

type Font = { size: number; lineHeight: number };

// In points.
const BODY_FONT: Font = { size: 10.5, lineHeight: 15 };
const PHONE_FONT: Font = { size: 15, lineHeight: 21 };
const HEADING_HEIGHT = 38;
const MARKER_WIDTH = 11;
const ITEM_INDENT = 18;
const ITEM_SPACING = 6;
const CARD_PADDING = 12;

const MAX_USER_TEXT_LINES = 20;
const MAX_BOLD_ANSWER_LENGTH = 300;

const planStyles = css`
  h2 {
    height: ${HEADING_HEIGHT}pt;
    padding-top: 17pt;
    border-bottom: 0.5pt solid ${PRINT_COLORS.border};
    font-size: 12.5pt;
  }
  .item,
  .phone-cards {
    display: flex;
    padding-top: ${ITEM_SPACING}pt;
    font-size: ${BODY_FONT.size}pt;
    line-height: ${BODY_FONT.lineHeight}pt;
  }
  .item > svg {
    flex: none;
    width: ${MARKER_WIDTH}pt;
    height: ${BODY_FONT.lineHeight}pt;
    margin-right: ${ITEM_INDENT - MARKER_WIDTH}pt;
    fill: none;
    stroke: ${PRINT_COLORS.heading};
  }
  .answer {
    color: ${PRINT_COLORS.heading};
    font-weight: 700;
  }
  .answer.long {
    font-weight: 400;
  }
  .phone-cards {
    gap: ${CARD_PADDING}pt;
  }
  .phone-cards > div {
    flex: 1;
    padding: ${CARD_PADDING}pt;
    border-radius: 7pt;
    background: ${palette.softBlue};
  }
  .phone-cards .answer {
    font-size: ${PHONE_FONT.size}pt;
    line-height: ${PHONE_FONT.lineHeight}pt;
  }
`;

function estimateTextHeight(text: string | null | undefined, font: Font, width: number): number {
  return text ? countLines(text, font.size, width) * font.lineHeight : 0;
}

/** A checkbox for a checklist item, and a bullet for any other item. */
function renderMarker({ t }: PrintContext, { isChecked }: PlanItem): SafeHtml {
  if (isChecked === undefined) {
    return html`<svg viewBox="0 0 14 14"><circle cx="7" cy="7" r="1" stroke-width="2" /></svg>`;
  }
  const label = t(isChecked ? 'ourPlan.checked' : 'ourPlan.unchecked');
  return html`<svg viewBox="0 0 14 14" role="img" aria-label="${label}">
    <rect x="1" y="1" width="12" height="12" rx="3" />
    ${isChecked && html`<path d="M4 7l2 2.5 4-5" stroke-width="1.5" />`}
  </svg>`;
}

function renderItem(context: PrintContext, item: PlanItem): Block {
  const text = foldLines(item.text, MAX_USER_TEXT_LINES);
  const answer = item.answer && foldLines(item.answer, MAX_USER_TEXT_LINES);
  const answerClass = clsx('answer', { long: answer && answer.length > MAX_BOLD_ANSWER_LENGTH });
  const allText = [text, answer, item.detail].filter(Boolean).join('\n');
  const textWidth = context.contentSize.width - ITEM_INDENT;
  return {
    height: ITEM_SPACING + estimateTextHeight(allText, BODY_FONT, textWidth),
    markup: html`<div class="item">
      ${renderMarker(context, item)}
      <div>
        <p class="${clsx({ muted: answer })}">${renderUserText(text)}</p>
        ${answer && html`<p class="${answerClass}">${renderUserText(answer)}</p>`}
        ${item.detail && html`<p class="muted">${item.detail}</p>`}
      </div>
    </div>`,
  };
}

function renderPhoneCards({ contentSize }: PrintContext, items: PlanItem[]): Block {
  const textWidth = contentSize.width / items.length - 3 * CARD_PADDING;
  const textHeights = items.map(
    ({ text, answer }) =>
      estimateTextHeight(text, BODY_FONT, textWidth) +
      estimateTextHeight(answer, PHONE_FONT, textWidth),
  );
  const cards = items.map(
    ({ text, answer }) =>
      html`<div>
        <p>${text}</p>
        <p class="answer">${answer}</p>
      </div>`,
  );
  return {
    height: ITEM_SPACING + 2 * CARD_PADDING + Math.max(...textHeights),
    markup: html`<div class="phone-cards">${cards}</div>`,
  };
}

function buildHeaderSection(context: PrintContext, pet: Pet): Section {
  const { t, formats, today } = context;
  const dates = formats.day(today, 'full');
  return {
    headingHeight: 0,
    rows: [
      renderDocumentHeader(context, { pet, title: t('ourPlan.heading'), dates }),
      { height: LINE_HEIGHT, markup: html`<p class="muted">${t('ourPlan.disclaimer')}</p>` },
    ],
    render: (rows) => rows,
  };
}

function buildItemSection(context: PrintContext, { id, title, items }: PlanSection): Section {
  return {
    headingHeight: HEADING_HEIGHT,
    rows:
      id === PHONE_SECTION_ID
        ? [renderPhoneCards(context, items)]
        : items.map((item) => renderItem(context, item)),
    render: (rows, subtitle) => [renderHeading(title, subtitle), rows],
  };
}

export function buildPlanDocument(
  context: PrintContext,
  pet: Pet,
  planSections: readonly PlanSection[],
): PdfDocument {
  const sections = [
    buildHeaderSection(context, pet),
    ...planSections.map((section) => buildItemSection(context, section)),
  ];
  return {
    title: context.t('ourPlan.fileName', { name: pet.name }),
    styles: planStyles,
    body: renderNumberedPages(context, { petName: pet.name, sections }),
  };
}
