import { ageOf } from '@sunpatch/rules/pets/lifespan';
import type { Pet } from '@sunpatch/rules/pets/pet';
import { html, renderUserText } from '@sunpatch/rules/printing/html';
import type { HtmlContent, SafeHtml } from '@sunpatch/rules/printing/html';
import { countLines, foldLines } from '@sunpatch/rules/printing/lines';
import { clsx } from 'clsx';

import { FONT_SIZE, LINE_HEIGHT, TITLE_FONT_SIZES, TITLE_LINE_HEIGHT_RATIO } from './constants';
import type { Block, PrintContext } from './types';

/** Joins the non-empty `texts` with a middle dot, isolating the direction of each. */
export function renderInlineList(texts: readonly (string | null)[]): HtmlContent {
  return texts
    .flatMap((text) => (text ? renderUserText(foldLines(text, 1)) : []))
    .map((markup, index) => [index > 0 && ' · ', markup]);
}

export function renderHeading(title: string, subtitle?: string): SafeHtml {
  return html`<h2>${title} ${subtitle && html`<small>${subtitle}</small>`}</h2>`;
}

/** The top of a document's first page: its title, its dates and the pet's details. */
export function renderDocumentHeader(
  { t, formats, today, contentSize: { width } }: PrintContext,
  { pet, title, dates }: { pet: Pet; title: string; dates: string },
): Block {
  const age = ageOf(pet, today);
  const details = [
    pet.species,
    pet.breed,
    age && t(`pets.${age.unit}`, { count: age.count }),
    pet.conditions.map((condition) => t(`conditions.${condition}`)).join(', '),
    pet.passedOn && t('printing.passedOn', { day: formats.day(pet.passedOn, 'full') }),
  ];
  const name = foldLines(pet.name, 1);
  const isLongName = countLines(name, TITLE_FONT_SIZES.normal, width) > 1;
  const nameFontSize = isLongName ? TITLE_FONT_SIZES.compact : TITLE_FONT_SIZES.normal;
  const nameHeight = countLines(name, nameFontSize, width) * nameFontSize * TITLE_LINE_HEIGHT_RATIO;
  const detailLineCount = countLines(foldLines(details.join(' · '), 1), FONT_SIZE, width);

  return {
    height: LINE_HEIGHT + nameHeight + detailLineCount * LINE_HEIGHT,
    markup: html`<header>
      <p class="document-title"><span>${title}</span> <span>${dates}</span></p>
      <h1 class="${clsx({ compact: isLongName })}">${renderUserText(name)}</h1>
      <p>${renderInlineList(details)}</p>
    </header>`,
  };
}
