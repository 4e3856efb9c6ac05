import { useCallback, useEffect, useMemo, useState } from 'react';

import type { DeviceServices } from '@/services/device/DeviceServices';
import type { SessionControls } from '@/services/session/hooks';
import { eraseDevice, readSession, writeSession } from '@/services/session/storedSession';

import { openMember } from './openMember';
import type { OpenMember } from './openMember';

type Standing = OpenMember | 'opening' | 'signedOut' | 'failed';

type Lifecycle = {
  standing: Standing;
  notice: string | undefined;
  controls: SessionControls;
  reopen: () => Promise<void>;
};

async function openStored(device: DeviceServices): Promise<Standing> {
  try {
    const stored = await readSession(device);
    return stored ? await openMember(device, stored) : 'signedOut';
  } catch (error) {
    console.error(error);
    return 'failed';
  }
}

export function useSessionLifecycle(device: DeviceServices): Lifecycle {
  const [standing, setStanding] = useState<Standing>('opening');
  const [notice, setNotice] = useState<string>();
  const reopen = useCallback(() => openStored(device).then(setStanding), [device]);

  useEffect(() => void reopen(), [reopen]);

  const controls = useMemo((): SessionControls => {
    // Whatever happens, the app goes on from what storage then holds.
    async function change(write: () => Promise<void>): Promise<void> {
      if (typeof standing === 'object') {
        standing.close();
        setStanding('opening');
      }
      await write().finally(reopen);
    }
    return {
      begin: (signedIn) => change(() => writeSession(device, signedIn)),
      end(farewell) {
        setNotice(farewell);
        return change(() => eraseDevice(device));
      },
    };
  }, [device, standing, reopen]);

  return { standing, notice, controls, reopen };
}
