import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { MemberStorage } from './MemberStorage';

type KeptState = { values: Record<string, unknown>; lastWriteFailed: boolean };

export const KEPT_PREFIX = 'kept/';

/** Small things that stay on this device for this member: drafts, the chosen pet. */
export const keptSlice = createSlice({
  name: 'kept',
  initialState: { values: {}, lastWriteFailed: false } as KeptState,
  reducers: {
    changed(state, { payload }: PayloadAction<Record<string, unknown>>) {
      Object.assign(state.values, payload);
    },
    writeSettled(state, { payload }: PayloadAction<{ failed: boolean }>) {
      state.lastWriteFailed = payload.failed;
    },
  },
});

export function readKept(
  storage: MemberStorage,
  names: string[],
): Promise<Record<string, unknown>> {
  return storage.read(names.filter((name) => name.startsWith(KEPT_PREFIX)));
}
