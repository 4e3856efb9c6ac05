/** Rounds up, so that a non-empty download never displays as 0 MB. */
export function toMegabytes(bytes: number): number {
  return Math.ceil(bytes / 1_000_000);
}
