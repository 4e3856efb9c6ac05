import { compareEntries, doseSlots } from '@sunpatch/rules/care/doses';
import type { DoseSlot } from '@sunpatch/rules/care/doses';
import { compareNames, currentMedicines, scheduleOn } from '@sunpatch/rules/care/medicines';
import { lastDays, shiftDay } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';

import type { HeldPet } from '@/features/pets';
import { useRecords } from '@/sync';
import type { Saved } from '@/sync';

export type SavedDose = Saved<'dose'>;
export type Slot = DoseSlot<SavedDose>;

export type AsNeeded = Pick<Slot, 'medicineId' | 'name' | 'amount' | 'day' | 'records'> & {
  /** The newest dose given in the days before. */
  previous?: SavedDose;
  isInUse: boolean;
};

type DosesOfDay = { slots: Slot[]; eveSlots: Slot[]; asNeeded: AsNeeded[]; ready: boolean };

const DAYS_LOOKED_BACK = 7;

/** A day's doses, and those of the day before. */
export function useDosesOfDay(pet: HeldPet, day: Day): DosesOfDay {
  const petId = pet.id;
  const { records: medicines } = useRecords('medicine', { petId });
  const { records: doses, ready } = useRecords('dose', {
    petId,
    ...lastDays(DAYS_LOOKED_BACK, day),
  });
  const slots = doseSlots({ pet, medicines, doses }, { from: shiftDay(day, -1), to: day });

  const unscheduled = doses.filter(({ dueTime }) => dueTime === null).sort(compareEntries);
  const inUse = currentMedicines(medicines, day)
    .filter((medicine) => scheduleOn(medicine, day).repeat === 'as_needed')
    .map(({ id, name, amount }) => ({ medicineId: id, name, amount }));
  const listed = [...unscheduled.filter((dose) => dose.day === day), ...inUse];
  const asNeeded = [...new Map(listed.map((each) => [each.medicineId, each])).values()]
    .map(({ medicineId, name, amount }): AsNeeded => {
      const own = unscheduled.filter((dose) => dose.medicineId === medicineId);
      return {
        medicineId,
        name,
        amount,
        day,
        records: own.filter((dose) => dose.day === day),
        previous: own.filter((dose) => dose.day < day && dose.outcome === 'given').at(-1),
        isInUse: inUse.some((each) => each.medicineId === medicineId),
      };
    })
    .sort(compareNames);

  return {
    slots: slots.filter((slot) => slot.day === day),
    eveSlots: slots.filter((slot) => slot.day < day),
    asNeeded,
    ready,
  };
}
