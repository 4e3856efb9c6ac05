import type { Profile, ProfileChange } from '@sunpatch/rules/accounts/profile';
import type { SignedIn } from '@sunpatch/rules/accounts/signIn';
import { createContext } from 'react';

import { useMemberDispatch, useMemberSelector } from '@/services/store';
import type { MemberTools } from '@/services/store';
import { useProvided } from '@/utils/contexts';

import { sessionSlice } from './sessionSlice';

export type SessionControls = {
  begin: (signedIn: SignedIn) => Promise<void>;
  /** Wipes the device without asking. A notice is shown on Welcome afterwards. */
  end: (notice?: string) => Promise<void>;
};

export const SessionControlsContext = createContext<SessionControls | null>(null);
export const MemberToolsContext = createContext<MemberTools | null>(null);

export function useSessionControls(): SessionControls {
  return useProvided(SessionControlsContext);
}

export function useMemberTools(): MemberTools {
  return useProvided(MemberToolsContext);
}

export function useProfile(): Profile {
  return useMemberSelector(({ session }) => session.profile);
}

export function useIsOnline(): boolean {
  return useMemberSelector(({ session }) => session.online);
}

/** Needs a connection. */
export function useChangeProfile(): (change: ProfileChange) => Promise<void> {
  const { client } = useMemberTools();
  const dispatch = useMemberDispatch();
  return async (change) => {
    const { data } = await client.patch<Profile>('/me', change);
    dispatch(sessionSlice.actions.profileReceived(data));
  };
}
