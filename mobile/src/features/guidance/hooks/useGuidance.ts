import { guidanceApi } from '../services/guidanceApi';
import type { Guidance } from '../services/guidanceApi';

type Held = Partial<Guidance> & { isMissing: boolean; retry: () => Promise<unknown> };

/** The device's saved copy, until the server's arrives. The first use in a launch fetches it. */
export function useGuidance(): Held {
  const saved = guidanceApi.useSavedGuidanceQuery(undefined, { refetchOnReconnect: false });
  const fresh = guidanceApi.useFreshGuidanceQuery();
  const guidance = fresh.data ?? saved.data;
  return {
    ...guidance,
    isMissing: !guidance && fresh.isError && !saved.isLoading,
    retry: fresh.refetch,
  };
}
