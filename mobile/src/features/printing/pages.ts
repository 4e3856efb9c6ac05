import { html } from '@sunpatch/rules/printing/html';
import type { SafeHtml } from '@sunpatch/rules/printing/html';
import { paginateSections } from '@sunpatch/rules/printing/pages';

import { FOOTER_HEIGHT } from './constants';
import { renderInlineList } from './headings';
import type { Block, PrintContext, Section } from './types';

type PageContents = { petName: string; firstPage?: SafeHtml; sections: Section[] };

export function getMarkup(blocks: readonly Block[]): SafeHtml[] {
  return blocks.map(({ markup }) => markup);
}

/** Renders `firstPage`, if given, then the paginated `sections`, with a footer on every page. */
export function renderNumberedPages(
  { t, formats, today, contentSize }: PrintContext,
  { petName, firstPage, sections }: PageContents,
): SafeHtml[] {
  const sectionPages = paginateSections(sections, contentSize.height - FOOTER_HEIGHT).map((page) =>
    page.map(({ render, rows, isContinued }) =>
      render(getMarkup(rows), isContinued ? t('printing.continued') : undefined),
    ),
  );
  const pages = firstPage ? [firstPage, ...sectionPages] : sectionPages;
  const credit = t('printing.made', { day: formats.day(today, 'full') });

  return pages.map(
    (content, index) =>
      html`<article class="page">
        ${content}
        <footer>
          <span class="truncated">${renderInlineList([petName, credit])}</span>
          <span>${t('printing.page', { page: index + 1, pages: pages.length })}</span>
        </footer>
      </article>`,
  );
}
