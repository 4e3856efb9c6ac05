import { compareText } from '../days';

export function inWrittenOrder<Entry extends { id: string; createdAt: string }>(
  entries: readonly Entry[],
): Entry[] {
  return [...entries].sort(
    (a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id),
  );
}
