import { HOUR_MS } from '../durations';
import { compareEntries } from './doses';
import type { Dose } from './doses';
import { scheduleOn } from './medicines';
import type { Medicine } from './medicines';
import { timesOn } from './schedule';

/** Two members' unscheduled records this close together may describe the same dose. */
const DUPLICATE_WINDOW_MS = 2 * HOUR_MS;

/** False for an as-needed `dose`, and for one whose `dueTime` a schedule edit has since removed. */
function isScheduledDose({ day, dueTime }: Dose, medicine: Medicine | undefined): boolean {
  if (!medicine || !dueTime) return false;
  return timesOn(scheduleOn(medicine, day), day).includes(dueTime);
}

function isSameDose(earlier: Dose, later: Dose, medicine: Medicine | undefined): boolean {
  if (later.dueTime && later.dueTime === earlier.dueTime && later.day === earlier.day) return true;
  return (
    later.authorId !== earlier.authorId &&
    Date.parse(later.at) - Date.parse(earlier.at) <= DUPLICATE_WINDOW_MS &&
    !(isScheduledDose(earlier, medicine) && isScheduledDose(later, medicine))
  );
}

/** Groups one medicine's `doses`, which are sorted by `at`, by the dose that each describes. */
function groupDuplicates<Row extends Dose>(doses: Row[], medicine: Medicine | undefined): Row[][] {
  const groups: Row[][] = [];
  for (const dose of doses) {
    const group = groups.find((records) =>
      records.some((record) => isSameDose(record, dose, medicine)),
    );
    if (group) group.push(dose);
    else groups.push([dose]);
  }
  return groups;
}

/** Returns the records, oldest first, of each dose that was recorded more than once. */
export function findDoubleDoses<Row extends Dose>(
  doses: readonly Row[],
  medicines: readonly Medicine[],
): Row[][] {
  const medicineIds = new Set(doses.map(({ medicineId }) => medicineId));
  return [...medicineIds]
    .flatMap((medicineId) =>
      groupDuplicates(
        doses.filter((dose) => dose.medicineId === medicineId).sort(compareEntries),
        medicines.find(({ id }) => id === medicineId),
      ),
    )
    .filter((records) => records.length > 1);
}
