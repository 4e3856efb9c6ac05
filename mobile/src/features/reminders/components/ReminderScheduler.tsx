import { comingReminders } from '@sunpatch/rules/plan/reminders';
import { useEffect, useMemo, useRef } from 'react';

import { useDevice } from '@/services/device/DeviceServices';

import { useArrivals } from '../hooks/useArrivals';
import { useDelivery } from '../hooks/useDelivery';
import { usePermissionWatch } from '../hooks/usePermissionWatch';
import { useReminders } from '../hooks/useReminders';
import { useWording } from '../hooks/useWording';

/** Keeps the device's schedule equal to what the member's records call for. */
export function ReminderScheduler(): null {
  const { push } = useDevice();
  const { permission } = useDelivery();
  const reminders = useReminders(comingReminders);
  const word = useWording();
  const coming = useMemo(() => reminders.map(word), [reminders, word]);
  const handedOver = useRef<string>(null);

  useEffect(() => {
    const list = permission === 'granted' ? coming : [];
    const signature = JSON.stringify(list);
    if (!permission || signature === handedOver.current) return;
    handedOver.current = signature;
    push?.scheduleLocal(list).catch((error: unknown) => {
      // Forgetting it makes the next minute try again.
      handedOver.current = null;
      console.error(error);
    });
  }, [push, permission, coming]);

  usePermissionWatch(coming.length > 0);
  useArrivals(coming);
  return null;
}
