import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@sunpatch/rules/accounts/profile';

export type SessionState = {
  profile: Profile;
  /** The token no longer works. The member keeps their records and signs in again. */
  expired: boolean;
  /** Whether the server answered when last tried, and the network has not dropped since. */
  online: boolean;
};

export const sessionSlice = createSlice({
  name: 'session',
  // A store is only ever made for a known member, whose state replaces this.
  initialState: {} as SessionState,
  reducers: {
    profileReceived(state, { payload }: PayloadAction<Profile>) {
      if (payload.rev > state.profile.rev) state.profile = payload;
    },
    expired(state) {
      state.expired = true;
    },
    reached(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
});
