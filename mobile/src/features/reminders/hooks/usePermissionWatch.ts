import { REMINDER_SWITCHES } from '@sunpatch/rules/plan/reminders';
import { useEffect, useState } from 'react';

import { useMemberSelector } from '@/services/store';
import { selectOutbox } from '@/sync';
import type { OutboxEntry } from '@/sync';
import { addForegroundListener } from '@/utils/addForegroundListener';

import { useDelivery } from './useDelivery';

function wantsReminding({ kind, key, content }: OutboxEntry): boolean {
  if (!content) return false;
  // A carer sets up no medicines, so their first dose stands for it.
  if (kind === 'medicine' || kind === 'dose') return true;
  const isSwitch = kind === 'preference' && REMINDER_SWITCHES.some((name) => name === key.name);
  return Boolean(isSwitch ? content.enabled : (content.remind ?? content.yearlyReminder));
}

/** Keeps the permission current, and asks for it when a reminder is first set on this device. */
export function usePermissionWatch(hasComing: boolean): void {
  const { permission, register } = useDelivery();
  const [launchedAt] = useState(Date.now);
  const hasJustSetOne = useMemberSelector((state) =>
    selectOutbox(state).some((entry) => entry.madeAt >= launchedAt && wantsReminding(entry)),
  );
  const shouldAsk = permission === 'unasked' && hasComing && hasJustSetOne;

  useEffect(() => {
    const refreshPermission = (): unknown => register({ ask: false }).catch(console.error);
    refreshPermission();
    const foregroundSubscription = addForegroundListener(refreshPermission);
    return () => foregroundSubscription.remove();
  }, [register]);

  useEffect(() => {
    if (shouldAsk) register({ ask: true }).catch(console.error);
  }, [shouldAsk, register]);
}
