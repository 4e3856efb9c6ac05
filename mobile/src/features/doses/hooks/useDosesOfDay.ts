import { compareEntries, doseSlots } from '@sunpatch/rules/care/doses';
import type { DoseSlot } from '@sunpatch/rules/care/doses';
import { instantAtHome } from '@sunpatch/rules/care/homeClock';
import { compareNames, currentMedicines, scheduleOn } from '@sunpatch/rules/care/medicines';
import { lastDays, shiftDay } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import { HOUR_MS } from '@sunpatch/rules/durations';

import type { HeldPet } from '@/features/pets';
import { useMinute } from '@/hooks/useClock';
import { useRecords } from '@/sync';
import type { Saved } from '@/sync';

export type SavedDose = Saved<'dose'>;
export type Slot = DoseSlot<SavedDose>;

export type AsNeeded = Pick<Slot, 'medicineId' | 'name' | 'amount' | 'day' | 'records'> & {
  /** The newest dose given in the days before. */
  previous?: SavedDose;
  isInUse: boolean;
};

type DosesOfDay = { slots: Slot[]; asNeeded: AsNeeded[]; ready: boolean };

const LOOKBACK_DAYS = 7;

/** How long a slot of the previous day stays listed, so that midnight does not hide a late dose. */
const CARRY_OVER_MS = 4 * HOUR_MS;

/** Returns the scheduled slots and the as-needed medicines of `pet` on `day`. */
export function useDosesOfDay(pet: HeldPet, day: Day): DosesOfDay {
  const petId = pet.id;
  const now = useMinute();
  const { records: medicines } = useRecords('medicine', { petId });
  const { records: doses, ready } = useRecords('dose', {
    petId,
    ...lastDays(LOOKBACK_DAYS, day),
  });
  const slots = doseSlots({ pet, medicines, doses }, { from: shiftDay(day, -1), to: day });

  const asNeededDoses = doses.filter(({ dueTime }) => dueTime === null).sort(compareEntries);
  const activeMedicines = currentMedicines(medicines, day)
    .filter((medicine) => scheduleOn(medicine, day).repeat === 'as_needed')
    .map(({ id, name, amount }) => ({ medicineId: id, name, amount }));
  const listItems = [...asNeededDoses.filter((dose) => dose.day === day), ...activeMedicines];
  const asNeeded = [...new Map(listItems.map((item) => [item.medicineId, item])).values()]
    .map(({ medicineId, name, amount }): AsNeeded => {
      const medicineDoses = asNeededDoses.filter((dose) => dose.medicineId === medicineId);
      return {
        medicineId,
        name,
        amount,
        day,
        records: medicineDoses.filter((dose) => dose.day === day),
        previous: medicineDoses.filter((dose) => dose.day < day && dose.outcome === 'given').at(-1),
        isInUse: activeMedicines.some((item) => item.medicineId === medicineId),
      };
    })
    .sort(compareNames);

  return {
    slots: slots.filter(
      (slot) => slot.day === day || now - instantAtHome(pet.timeZone, slot) <= CARRY_OVER_MS,
    ),
    asNeeded,
    ready,
  };
}
