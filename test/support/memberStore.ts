import { configureStore } from '@reduxjs/toolkit';

import { serverApi } from '@/services/api/serverApi';
import { rootReducer } from '@/services/store';

/** The app's Redux store for an online member. Thunks and queries use `client` in place of axios. */
export function createMemberStore(client) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { session: { profile: { id: 'member-1' }, expired: false, online: true } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: { client } } }).concat(serverApi.middleware),
  });
}
