import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { sessionSlice } from '@/services/session/sessionSlice';

import type { OpenMember } from './openMember';

/** Syncs at launch, on coming to the front, and when the network returns. */
export function useSyncTriggers({ sync, store }: OpenMember): void {
  useEffect(() => {
    sync.pacer.start();
    const waking = AppState.addEventListener(
      'change',
      (state) => state === 'active' && sync.syncSoon(),
    );
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) store.dispatch(sessionSlice.actions.reached(false));
      // Even when it says "offline": only the server's answer settles that.
      sync.syncSoon();
    });
    return () => {
      waking.remove();
      network.remove();
      sync.pacer.stop();
    };
  }, [sync, store]);
}
