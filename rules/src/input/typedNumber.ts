const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Returns every number that `text` can mean: none if it is malformed, and two if its separator can
 * be a decimal mark or a thousands separator (`1,200`). The latter is ruled out above `max`.
 */
export function parseNumberCandidates(text: string, max = Infinity): number[] {
  const normalizedText = text.normalize('NFKC').trim();
  if (!DECIMAL_NUMBER.test(normalizedText)) return [];

  const decimalValue = Number(normalizedText.replace(',', '.'));
  const groupedValue = Number(normalizedText.replace(/[.,]/, ''));
  const isAmbiguous = GROUPED_THOUSANDS.test(normalizedText) && groupedValue <= max;
  return isAmbiguous ? [decimalValue, groupedValue] : [decimalValue];
}
