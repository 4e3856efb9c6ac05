import type { EmbeddedPhoto } from '@sunpatch/rules/keepsakes/photoBudget';
import { html, renderUserText } from '@sunpatch/rules/printing/html';
import type { SafeHtml } from '@sunpatch/rules/printing/html';
import { countLines } from '@sunpatch/rules/printing/lines';
import { paginateSections } from '@sunpatch/rules/printing/pages';
import type { Size } from '@sunpatch/rules/printing/paper';
import { clsx } from 'clsx';

import { getMarkup } from '@/features/printing';
import type { Block, PrintContext } from '@/features/printing';

import { isPhotoMissing } from '../services/loadPhotos';
import type { LoadedMemory } from '../types';
import { CAPTION_FONT, CAPTION_WIDTH, GAP, PAGE_HEADER_HEIGHT } from './styles';

const MIN_HALF_PAGE_PHOTO_HEIGHT = 200;
const MIN_PHOTO_HEIGHT = 120;
const MAX_CENTERED_LINES = 3;

/** Scales `photo` to fit `bounds`. It never crops, because the subject's position is unknown. */
export function renderPhoto(photo: EmbeddedPhoto, bounds: Size): Block & Size {
  const scale = Math.min(bounds.width / photo.width, bounds.height / photo.height);
  const width = Math.floor(photo.width * scale);
  const height = Math.floor(photo.height * scale);
  const style = `width: ${width}pt; height: ${height}pt`;
  return { width, height, markup: html`<img alt="" style="${style}" src="${photo.uri}" />` };
}

function renderCaption({ t, formats }: PrintContext, memory: LoadedMemory, width: number): Block {
  const { caption, takenOn } = memory;
  const lineCount = caption ? countLines(caption, CAPTION_FONT.size, width) : 0;
  const labels: string[] = [];
  if (takenOn) labels.push(formats.day(takenOn, 'full'));
  if (isPhotoMissing(memory)) labels.push(t('keepsake.missingPhotoLabel'));
  return {
    height: (lineCount + labels.length) * CAPTION_FONT.lineHeight,
    markup: html`<figcaption class="${clsx({ long: lineCount > MAX_CENTERED_LINES })}">
      ${caption && html`<p>${renderUserText(caption)}</p>`}
      ${labels.map((label) => html`<p class="label">${label}</p>`)}
    </figcaption>`,
  };
}

/** The height available to each of `count` memories on one page. */
function getMemoryHeight({ contentSize }: PrintContext, count: number): number {
  return Math.floor((contentSize.height - PAGE_HEADER_HEIGHT) / count) - GAP;
}

/** Fits the photo and its caption in half a page or, if the caption is too long, in a full page. */
function getStackedPhotoHeight(context: PrintContext, captionHeight: number): number {
  const halfPageHeight = getMemoryHeight(context, 2);
  const heightInHalfPage = halfPageHeight - captionHeight - GAP / 2;
  if (heightInHalfPage >= MIN_HALF_PAGE_PHOTO_HEIGHT) return heightInHalfPage;
  const heightInFullPage = getMemoryHeight(context, 1) - captionHeight - GAP / 2;
  return Math.max(MIN_PHOTO_HEIGHT, Math.min(halfPageHeight, heightInFullPage));
}

/** A photo and its caption take half a page: side by side for a portrait photo, otherwise stacked. */
function renderMemory(context: PrintContext, memory: LoadedMemory): Block {
  const { width } = context.contentSize;
  const { photo } = memory;
  const halfPageHeight = getMemoryHeight(context, 2);

  if (photo && memory.caption && photo.height > photo.width) {
    const image = renderPhoto(photo, { width: width / 2, height: halfPageHeight });
    const sideCaption = renderCaption(context, memory, width - image.width - 3 * GAP);
    if (sideCaption.height <= halfPageHeight) {
      return {
        height: halfPageHeight + GAP,
        markup: html`<figure class="side-by-side">${image.markup}${sideCaption.markup}</figure>`,
      };
    }
  }

  const caption = renderCaption(context, memory, CAPTION_WIDTH);
  if (!photo) {
    return { height: caption.height + 2 * GAP, markup: html`<figure>${caption.markup}</figure>` };
  }
  const image = renderPhoto(photo, {
    width,
    height: getStackedPhotoHeight(context, caption.height),
  });
  return {
    height: image.height + GAP / 2 + caption.height + GAP,
    markup: html`<figure>${image.markup}${caption.markup}</figure>`,
  };
}

export function renderMemoryPages(
  context: PrintContext,
  memories: readonly LoadedMemory[],
): SafeHtml[] {
  const rows = memories.map((memory) => renderMemory(context, memory));
  const section = { headingHeight: PAGE_HEADER_HEIGHT, rows };
  return paginateSections([section], context.contentSize.height)
    .flat()
    .map(
      (page) =>
        html`<article class="page">
          <p class="label page-header">${context.t('keepsake.memories')}</p>
          ${getMarkup(page.rows)}
        </article>`,
    );
}
