import { countGraphemes } from 'unicode-segmenter/grapheme';

const UNSTORABLE = /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?<![\uD800-\uDBFF])[\uDC00-\uDFFF]/;
const VISIBLE = /[^\s\u200B-\u200F\u2060]/;

// Room for the longest emoji in every place, while any one text still fits a request.
const MOST_UNITS_EACH = 16;
const MOST_UNITS = 60_000;

/** Trims, and treats text that shows nothing as empty. */
export function trimText(typed: string): string {
  return VISIBLE.test(typed) ? typed.trim() : '';
}

export function countCharacters(typed: string): number {
  return countGraphemes(trimText(typed));
}

export function findTextProblem(text: string, least: number, most: number): string | null {
  const tooLong = (): string => `Please use ${most.toLocaleString('en')} characters or fewer.`;
  if (text.length > Math.min(most * MOST_UNITS_EACH, MOST_UNITS)) return tooLong();
  if (UNSTORABLE.test(text)) return 'This holds a broken character. Please retype that part.';
  const count = countCharacters(text);
  if (count > most) return tooLong();
  return count < least ? `Please use at least ${least} characters.` : null;
}
