import type { KeepsakeDate } from '@sunpatch/rules/keepsakes/contents';
import { html, renderUserText } from '@sunpatch/rules/printing/html';
import type { SafeHtml } from '@sunpatch/rules/printing/html';
import { countLines, foldLines } from '@sunpatch/rules/printing/lines';
import { clsx } from 'clsx';

import type { PdfDocument, PrintContext } from '@/features/printing';

import type { LoadedVolume } from '../types';
import { renderMemoryPages, renderPhoto } from './memoryPages';
import { COVER_FONT_SIZE, keepsakeStyles } from './styles';

const COVER_PHOTO_BOUNDS = { width: 410, height: 400 };

const SUN_ICON = html`<svg class="sun" viewBox="0 0 64 26" aria-hidden="true">
  <path class="disc" d="M20 24a12 12 0 0 1 24 0z" />
  <path
    d="M2 24h60M32 7V2M20 12l-3.5-3.5M44 12l3.5-3.5M16.3 17.5l-4.6-1.9M47.7 17.5l4.6-1.9M25.5 8.3l-1.9-4.6M38.5 8.3l1.9-4.6"
  />
</svg>`;

function renderCover({ t }: PrintContext, volume: LoadedVolume): SafeHtml {
  const { petName, lifeSpan, number, coverPhoto } = volume;
  const title = foldLines(petName, 1);
  const isLongTitle = countLines(title, COVER_FONT_SIZE, COVER_PHOTO_BOUNDS.width) > 1;
  return html`<article class="${clsx('page cover', { 'no-photo': !coverPhoto })}">
    ${coverPhoto && renderPhoto(coverPhoto, COVER_PHOTO_BOUNDS).markup} ${SUN_ICON}
    <h1 class="${clsx({ compact: isLongTitle })}">${renderUserText(title)}</h1>
    <p>${lifeSpan}</p>
    ${number !== null && html`<p class="label">${t('keepsake.volume', { number })}</p>`}
  </article>`;
}

/** A chapter starts a page, and the print engine breaks it across further pages. */
function renderChapter(title: string, content: SafeHtml[]): SafeHtml {
  return html`<article class="chapter">
    ${SUN_ICON}
    <h2>${title}</h2>
    ${content}
  </article>`;
}

function renderParagraphs(text: string): SafeHtml[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => html`<p class="paragraph">${renderUserText(paragraph.trim())}</p>`);
}

function renderDates({ formats }: PrintContext, dates: readonly KeepsakeDate[]): SafeHtml[] {
  return dates.map(
    ({ date, title }) =>
      html`<div class="milestone">
        <p class="label">${formats.day(date, 'full')}</p>
        <p>${renderUserText(title)}</p>
      </div>`,
  );
}

export function buildKeepsakeDocument(context: PrintContext, volume: LoadedVolume): PdfDocument {
  const { t } = context;
  const { petName: name, number, tribute, dates, memories } = volume;
  return {
    title:
      number === null
        ? t('keepsake.fileName', { name })
        : t('keepsake.volumeFileName', { name, number }),
    styles: keepsakeStyles,
    body: [
      renderCover(context, volume),
      tribute && renderChapter(t('keepsake.tributeTitle', { name }), renderParagraphs(tribute)),
      dates.length > 0 && renderChapter(t('keepsake.dates'), renderDates(context, dates)),
      renderMemoryPages(context, memories),
    ],
  };
}
