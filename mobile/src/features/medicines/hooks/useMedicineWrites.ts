import { homeMoment } from '@sunpatch/rules/care/homeClock';
import { couldRepeatDose, reschedule } from '@sunpatch/rules/care/medicines';
import type { Medicine } from '@sunpatch/rules/care/medicines';
import { tidySchedule } from '@sunpatch/rules/care/schedule';
import type { Day } from '@sunpatch/rules/days';
import { localTimeZone } from '@sunpatch/rules/pets/timeZone';
import type { ContentOf } from '@sunpatch/rules/sync/kinds';

import type { HeldPet } from '@/features/pets';
import { useDevice } from '@/services/device/DeviceServices';
import { useRecords, useSync } from '@/sync';

export type MedicineValues = Omit<ContentOf<'medicine'>, 'earlier'>;

type Writes = {
  /** Whether to ask before these values take effect today. */
  needsAsking: (values: MedicineValues) => boolean;
  save: (values: MedicineValues, from: Day) => Promise<void>;
};

export function useMedicineWrites(
  pet: HeldPet,
  medicine: Medicine | undefined,
  today: Day,
): Writes {
  const { newId } = useDevice();
  const sync = useSync();
  const { records: todays } = useRecords('dose', { petId: pet.id, from: today, to: today });

  function schedulesFor(
    { schedule }: MedicineValues,
    from: Day,
  ): Pick<Medicine, 'schedule' | 'earlier'> {
    // Moving the last day of a stopped medicine starts it again.
    const stopped = schedule.stopped && schedule.endsOn === medicine?.schedule.endsOn;
    const wanted = tidySchedule({ ...schedule, stopped });
    const hasPast = medicine && homeMoment(pet.timeZone, medicine.createdAt).day < from;
    return hasPast ? reschedule(medicine, wanted, from) : { schedule: wanted, earlier: [] };
  }

  return {
    needsAsking: ({ schedule }) =>
      medicine !== undefined && couldRepeatDose(medicine, schedule, today, todays),
    async save(values, from) {
      // Until the pet has a zone, each phone in the circle would read the times by its own clock.
      if (!pet.timeZone) await sync.save('pet', { ...pet, timeZone: localTimeZone() });
      const key = { petId: pet.id, id: medicine?.id ?? newId() };
      await sync.save('medicine', { ...key, ...values, ...schedulesFor(values, from) });
    },
  };
}
