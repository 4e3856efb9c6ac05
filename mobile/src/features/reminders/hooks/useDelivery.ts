import { useCallback } from 'react';

import { useDevice } from '@/services/device/DeviceServices';
import type { PushPermission } from '@/services/push/PushGateway';
import { useMemberTools } from '@/services/session/hooks';
import { useKept } from '@/services/storage/useKept';

type Delivery = {
  /** `absent` in a build with no gateway. Undefined until the gateway has first answered. */
  permission: PushPermission | 'absent' | undefined;
  register: (options: { ask: boolean }) => Promise<void>;
};

/** Whether reminders can leave the app on this device. */
export function useDelivery(): Delivery {
  const { push } = useDevice();
  const { client } = useMemberTools();
  const [permission, keep] = useKept<PushPermission>('pushPermission');

  const register = useCallback<Delivery['register']>(
    async ({ ask }) => {
      // Reminders are scheduled on the device, so they don't wait on this. A failure is made good
      // when the app next comes to the front.
      const saveToken = async (device: object): Promise<void> =>
        void Promise.allSettled([client.post('/devices', device)]);
      if (push) keep(await push.register({ ask, saveToken }));
    },
    [push, client, keep],
  );

  return { permission: push ? permission : 'absent', register };
}
