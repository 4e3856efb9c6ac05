import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** A name's first character as a person sees it, so that an emoji or an accent stays whole. */
export function initialOf(name: string): string {
  const [first = ''] = splitGraphemes(name.toUpperCase());
  return first;
}
