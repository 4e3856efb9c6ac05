import { useEffect } from 'react';
import type { ReactNode } from 'react';

import { useMemberStore } from '@/services/store';
import { selectSync } from '@/sync';

import { swapCheckIns } from '../checkIns';
import { selectIsShared } from '../selectors';

/** Checks in after each sync, for a member who shares a pet. Nobody else's syncs are recorded. */
export function CircleWatch(): ReactNode {
  const store = useMemberStore();

  useEffect(() => {
    let seen = selectSync(store.getState()).lastSyncedAt;
    return store.subscribe(() => {
      const { lastSyncedAt } = selectSync(store.getState());
      if (lastSyncedAt === seen) return;
      seen = lastSyncedAt;
      if (selectIsShared(store.getState())) void store.dispatch(swapCheckIns({ justSynced: true }));
    });
  }, [store]);

  return null;
}
