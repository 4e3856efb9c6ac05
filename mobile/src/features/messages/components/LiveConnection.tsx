import { useStayConnected } from '@/services/socket/hooks';

import { useChatEvents } from '../hooks/useChatEvents';
import { useInbox } from '../hooks/useInbox';
import { useMessageNotices } from '../hooks/useMessageNotices';
import { useSyncNudges } from '../hooks/useSyncNudges';

/** Holds the member's socket open, and acts on what it hears. */
export function LiveConnection(): null {
  useSyncNudges();
  useChatEvents();
  useMessageNotices();
  useStayConnected();
  // Keeps the list saved for reading offline, whether or not its tab has been opened.
  useInbox();
  return null;
}
