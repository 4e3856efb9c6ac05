import { comingReminders } from '@sunpatch/rules/plan/reminders';
import { useEffect, useMemo, useRef } from 'react';

import { usePets } from '@/features/pets';
import { useDevice } from '@/services/device/DeviceServices';

import { useArrivals } from '../hooks/useArrivals';
import { useDelivery } from '../hooks/useDelivery';
import { usePermissionWatch } from '../hooks/usePermissionWatch';
import { useReminders } from '../hooks/useReminders';
import { useWording } from '../hooks/useWording';

/**
 * Keeps the device's notification schedule in sync with the member's records, and withdraws the
 * delivered notifications of a pet that becomes remembered or leaves the device.
 */
export function ReminderScheduler(): null {
  const { push } = useDevice();
  const { permission } = useDelivery();
  const pets = usePets();
  const reminders = useReminders(comingReminders);
  const formatReminder = useWording();
  const upcoming = useMemo(() => reminders.map(formatReminder), [reminders, formatReminder]);
  const scheduledSignature = useRef<string>(null);
  const previousLivingIds = useRef<string[]>([]);

  useEffect(() => {
    const livingIds = pets.filter(({ status }) => status === 'living').map(({ id }) => id);
    const withdrawPetIds = previousLivingIds.current.filter((id) => !livingIds.includes(id));
    previousLivingIds.current = livingIds;

    const schedule = permission === 'granted' ? upcoming : [];
    const signature = JSON.stringify([schedule, livingIds]);
    if (!permission || signature === scheduledSignature.current) return;
    scheduledSignature.current = signature;
    push?.scheduleLocal(schedule, { withdrawPetIds }).catch((error: unknown) => {
      // Clearing the signature retries when `upcoming` is recomputed, at the next minute.
      scheduledSignature.current = null;
      console.error(error);
    });
  }, [push, permission, pets, upcoming]);

  usePermissionWatch(upcoming.length > 0);
  useArrivals(upcoming);
  return null;
}
