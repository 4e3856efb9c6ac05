import type { Day } from '@sunpatch/rules/days';
import type { HtmlContent, SafeHtml } from '@sunpatch/rules/printing/html';
import type { Size } from '@sunpatch/rules/printing/paper';
import type { TFunction } from 'i18next';

import type { Formats } from '@/hooks/useFormats';

export type PrintContext = { t: TFunction; formats: Formats; today: Day; contentSize: Size };

/** `title` is also the file name. */
export type PdfDocument = { title: string; styles: HtmlContent; body: HtmlContent };

/** `height` is an upper estimate in points: expo-print cannot measure content before printing. */
export type Block = { height: number; markup: SafeHtml };

export type Section = {
  headingHeight: number;
  rows: readonly Block[];
  /** Renders the heading and the rows of one page. `subtitle` follows the heading's title. */
  render: (rows: SafeHtml[], subtitle?: string) => HtmlContent;
};
