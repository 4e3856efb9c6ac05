import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { RefusalBody } from '@sunpatch/rules/refusals';
import type { KindName } from '@sunpatch/rules/sync/kinds';

import { rootReducer } from '@/services/store';
import type { MemberState } from '@/services/store';

import { addressOf } from './shelves';
import type { OutboxEntry, Shelf } from './types';

type ByKind<Value> = Partial<Record<KindName, Record<string, Value>>>;

export type SyncState = {
  /** By shelf name. Null is a shelf that is in storage and not read yet. */
  shelves: ByKind<Shelf | null>;
  /** By path. */
  outbox: ByKind<OutboxEntry>;
  /** Null until this device has once held everything that the server has. */
  lastSyncedAt: string | null;
  /** Why the last exchange with the server fell short, if it did. */
  trouble: RefusalBody | null;
};

const initialState: SyncState = { shelves: {}, outbox: {}, lastSyncedAt: null, trouble: null };

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    shelvesSet(state, { payload }: PayloadAction<Record<string, Shelf | null>>) {
      for (const [name, shelf] of Object.entries(payload)) {
        // Freezing the shelf spares Immer a walk through every row.
        (state.shelves[addressOf(name).kind] ??= {})[name] = shelf && Object.freeze(shelf);
      }
    },
    shelvesDropped(state, { payload }: PayloadAction<string[]>) {
      for (const name of payload) delete state.shelves[addressOf(name).kind]?.[name];
    },
    entriesSet(state, { payload }: PayloadAction<OutboxEntry[]>) {
      for (const entry of payload) (state.outbox[entry.kind] ??= {})[entry.path] = entry;
    },
    entriesDropped(state, { payload }: PayloadAction<OutboxEntry[]>) {
      for (const { kind, path } of payload) delete state.outbox[kind]?.[path];
    },
    caughtUp(state, { payload }: PayloadAction<string | null>) {
      state.lastSyncedAt = payload;
    },
    exchangeEnded(state, { payload }: PayloadAction<RefusalBody | null>) {
      if (state.trouble?.code !== payload?.code) state.trouble = payload;
    },
  },
}).injectInto(rootReducer);

export const syncActions = syncSlice.actions;

export function selectSync(state: MemberState): SyncState {
  return (state as MemberState & { sync: SyncState }).sync;
}
