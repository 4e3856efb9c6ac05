import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';

import { sessionSlice } from '@/services/session/sessionSlice';
import { addForegroundListener } from '@/utils/addForegroundListener';

import type { OpenMember } from './openMember';

/** Syncs at launch, on returning to the foreground, and when the network returns. */
export function useSyncTriggers({ sync, store }: OpenMember): void {
  useEffect(() => {
    sync.pacer.start();
    const foregroundSubscription = addForegroundListener(() => sync.syncSoon());
    const networkSubscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) store.dispatch(sessionSlice.actions.reached(false));
      // Even when it says "offline": only the server's answer settles that.
      sync.syncSoon();
    });
    return () => {
      foregroundSubscription.remove();
      networkSubscription.remove();
      sync.pacer.stop();
    };
  }, [sync, store]);
}
