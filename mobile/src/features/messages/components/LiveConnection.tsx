import { useStayConnected } from '@/services/socket/hooks';

import { useSyncNudges } from '../hooks/useSyncNudges';

/** Holds the member's socket open, and acts on what it hears. */
export function LiveConnection(): null {
  useSyncNudges();
  useStayConnected();
  return null;
}
