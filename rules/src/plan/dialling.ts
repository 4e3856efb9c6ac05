// A slash or a space can sit inside one number, but a slash between spaces parts two.
const NUMBER = /\+?\(?\d(?:(?!\s\/)[\d\s()./\u2010-\u2015-])+\d/g;
const EXTENSION = /^[\s,;]*(?:ext(?:ension)?\.?|x|#)\s*(\d+)/i;
const LEAST_DIGITS = 7;

/** A `tel:` address for a number as people write it, with brackets, an extension or words around it. */
export function dialAddress(written: string): string {
  const plain = written.normalize('NFKC').replace(/(\+\d+\s*)\(0\)/, '$1');
  const found = [...plain.matchAll(NUMBER)].map((match) => ({
    digits: match[0].replace(/[^\d+]/g, ''),
    extension: EXTENSION.exec(plain.slice(match.index + match[0].length))?.[1],
  }));
  const number = found.find(({ digits }) => digits.length >= LEAST_DIGITS) ?? found[0];
  return `tel:${[number?.digits, number?.extension].filter(Boolean).join(',')}`;
}
