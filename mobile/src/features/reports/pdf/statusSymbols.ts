import type { DayStatus } from '@sunpatch/rules/assessments/scoring';
import { html } from '@sunpatch/rules/printing/html';
import type { SafeHtml } from '@sunpatch/rules/printing/html';

import { palette, tones } from '@/constants/palette';
import type { PrintContext } from '@/features/printing';

// A circle, a diamond and a triangle, so that statuses stay distinct in greyscale.
const SHAPES = {
  good: { path: 'M-3.4 0a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0-6.8 0', fill: palette.page },
  monitor: { path: 'M0-4 4 0 0 4-4 0Z', fill: '#E8B94A' },
  difficult: { path: 'M-3.8-3H3.8L0 3.8Z', fill: tones.difficult.ink },
};

/** An SVG path centred on the origin. */
export function renderStatusShape(status: DayStatus, scale = 1): SafeHtml {
  const { path, fill } = SHAPES[status];
  return html`<path
    d="${path}"
    fill="${fill}"
    stroke="${tones[status].ink}"
    stroke-width="1.3"
    transform="scale(${scale})"
  />`;
}

export function renderStatusLabel({ t }: PrintContext, status: DayStatus): SafeHtml {
  const symbol = html`<svg class="symbol" viewBox="-5 -5 10 10">${renderStatusShape(status)}</svg>`;
  return html`${symbol}${t(`statuses.${status}`)}`;
}
