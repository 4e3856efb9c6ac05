import { combineSlices } from '@reduxjs/toolkit';
import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { serverApi } from './api/serverApi';
import { sessionSlice } from './session/sessionSlice';
import { keptSlice } from './storage/keptSlice';
import type { MemberStorage } from './storage/MemberStorage';

/** Made afresh for each signed-in member, like the store, and handed to every thunk. */
export type MemberTools = {
  memberId: string;
  token: string | null;
  client: AxiosInstance;
  storage: MemberStorage;
};

/** A higher layer adds its own state with `slice.injectInto(rootReducer)`. */
export const rootReducer = combineSlices(sessionSlice, keptSlice, serverApi);

export type MemberState = ReturnType<typeof rootReducer>;
export type MemberDispatch = ThunkDispatch<MemberState, MemberTools, UnknownAction>;
export type MemberThunk<Result> = ThunkAction<Result, MemberState, MemberTools, UnknownAction>;
export type MemberStore = Store<MemberState> & { dispatch: MemberDispatch };

export const useMemberSelector = useSelector.withTypes<MemberState>();
export const useMemberDispatch = useDispatch.withTypes<MemberDispatch>();
export const useMemberStore = useStore.withTypes<MemberStore>();
