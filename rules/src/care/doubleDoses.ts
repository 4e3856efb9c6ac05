import { compareEntries, slotKey } from './doses';
import type { Dose } from './doses';
import { HOUR_MS } from './homeClock';

/** Two people who give an as-needed medicine this close together may each have meant the one dose. */
const SAME_NEED_MS = 2 * HOUR_MS;

/** Each dose that has more than one record, as its records, oldest first. */
export function findDoubleDoses<Row extends Dose>(doses: readonly Row[]): Row[][] {
  const groups: Row[][] = [];
  const open = new Map<string, Row[]>();

  for (const dose of [...doses].sort(compareEntries)) {
    const { medicineId, day, dueTime, at } = dose;
    const key = dueTime ? slotKey(medicineId, day, dueTime) : medicineId;
    const group = open.get(key);
    if (group && (dueTime || Date.parse(at) - Date.parse(group.at(-1)!.at) <= SAME_NEED_MS)) {
      group.push(dose);
    } else {
      groups.push([dose]);
      open.set(key, groups.at(-1)!);
    }
  }
  return groups.filter(([first, ...rest]) =>
    rest.some(({ dueTime, authorId }) => dueTime !== null || authorId !== first!.authorId),
  );
}
