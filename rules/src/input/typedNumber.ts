/** A number as people type one, with a decimal point or comma. NaN if it is anything else. */
export function readTypedNumber(typed: string): number {
  const plain = typed.normalize('NFKC').trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
