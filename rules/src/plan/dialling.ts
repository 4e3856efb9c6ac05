const FORMAT_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;
const OPENING_HOURS = /\b24\/7\b|\b\d{1,2}([:.]\d\d)? ?(am|pm|h|hrs?|hours?)\b/gi;
const TRUNK_PREFIX_AFTER_COUNTRY_CODE = /(\+\d+\s*)\(0\)/;
const DIGIT_SEQUENCE = /[+\d][\d\s()./\u2010-\u2015-]+\d/g;
const EXTENSION = /\d[\s,;(]*(?:ext(?:ension)?\.?|x|#)\s*(\d+)/i;
const MIN_FULL_NUMBER_LENGTH = 7;

/** A slash after an area code continues the number. A slash after a full number starts a second. */
function extractFirstNumber(digitSequence: string): string {
  let digits = '';
  for (const segment of digitSequence.split('/')) {
    if (digits.length >= MIN_FULL_NUMBER_LENGTH) break;
    digits += segment.replace(/[^\d+]/g, '');
  }
  return digits;
}

/** Builds a `tel:` URL from free-form `phoneText`. An extension is dialled after a pause (`,`). */
export function buildTelUrl(phoneText: string): string {
  const normalizedText = phoneText
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(OPENING_HOURS, ',')
    .replace(TRUNK_PREFIX_AFTER_COUNTRY_CODE, '$1');
  const candidates = (normalizedText.match(DIGIT_SEQUENCE) ?? []).map(extractFirstNumber);
  const fullNumber = candidates.find(({ length }) => length >= MIN_FULL_NUMBER_LENGTH);
  const phoneNumber = fullNumber ?? candidates[0] ?? '';
  const extension = EXTENSION.exec(normalizedText)?.[1];
  return extension ? `tel:${phoneNumber},${extension}` : `tel:${phoneNumber}`;
}
