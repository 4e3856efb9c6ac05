import { configureStore } from '@reduxjs/toolkit';

import { createClient } from '@/services/api/client';
import { serverApi } from '@/services/api/serverApi';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { sessionSlice } from '@/services/session/sessionSlice';
import { PROFILE_NAME } from '@/services/session/storedSession';
import type { StoredSession } from '@/services/session/storedSession';
import { keptSlice, readKept } from '@/services/storage/keptSlice';
import { MemberStorage } from '@/services/storage/MemberStorage';
import { rootReducer } from '@/services/store';
import type { MemberStore, MemberTools } from '@/services/store';
import { SyncEngine } from '@/sync';

export type OpenMember = {
  store: MemberStore;
  tools: MemberTools;
  sync: SyncEngine;
  close: () => void;
};

function followSession(store: MemberStore, storage: MemberStorage): () => void {
  let last = store.getState().session;
  return store.subscribe(() => {
    const before = last;
    last = store.getState().session;
    if (last.profile !== before.profile) {
      storage
        .write({ [PROFILE_NAME]: last.profile })
        .catch(() => store.dispatch(keptSlice.actions.writeSettled({ failed: true })));
    }
    if (last.online && !before.online) store.dispatch(serverApi.internalActions.onOnline());
  });
}

/** Builds everything for one member from the device's storage, so a late reply can't reach the next. */
export async function openMember(
  device: Pick<DeviceServices, 'apiUrl' | 'storage' | 'newId'>,
  { token, profile }: StoredSession,
): Promise<OpenMember> {
  const storage = new MemberStorage(device.storage, profile.id);
  const client = createClient(device.apiUrl, token, () =>
    store.dispatch(sessionSlice.actions.expired()),
  );
  const tools: MemberTools = { memberId: profile.id, token, client, storage };
  const store: MemberStore = configureStore({
    reducer: rootReducer,
    preloadedState: { session: { profile, expired: token === null, online: true } },
    // The two checks walk the whole state, which holds years of records.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
  });

  const sync = new SyncEngine(store, tools, device.newId());
  const names = await storage.names();
  const [kept] = await Promise.all([readKept(storage, names), sync.open(names)]);
  store.dispatch(keptSlice.actions.changed(kept));
  const stopFollowing = followSession(store, storage);

  return {
    store,
    tools,
    sync,
    close() {
      stopFollowing();
      sync.pacer.stop();
      storage.close();
    },
  };
}
