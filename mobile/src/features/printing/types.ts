import type { Day } from '@sunpatch/rules/days';
import type { Markup, Piece } from '@sunpatch/rules/printing/html';
import type { Size } from '@sunpatch/rules/printing/paper';
import type { TFunction } from 'i18next';

import type { Formats } from '@/hooks/useFormats';

/** What every printed page is set with. */
export type Press = { t: TFunction; formats: Formats; today: Day; room: Size };

/** The title also names the file. */
export type Printout = { title: string; styles: Piece; body: Piece };

/** The height is in points. */
export type PrintedRow = { height: number; markup: Markup };

export type Listing = {
  headHeight: number;
  rows: readonly PrintedRow[];
  /** Draws the rows that fall on one page, under their head. */
  frame: (rows: Markup[], isContinued: boolean) => Piece;
};
