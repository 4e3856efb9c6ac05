/** A yup test: false if `items` contains a value twice. */
export function isDistinct(items?: unknown[]): boolean {
  return !items || new Set(items).size === items.length;
}
