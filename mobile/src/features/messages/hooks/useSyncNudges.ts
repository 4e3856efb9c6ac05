import { useEffect } from 'react';

import { useSocket } from '@/services/socket/hooks';
import { useSync } from '@/sync';

/** Syncs when the server says so, and after every reconnect, since nudges are not kept. */
export function useSyncNudges(): void {
  const socket = useSocket();
  const sync = useSync();

  useEffect(() => {
    const syncSoon = (): void => sync.syncSoon();
    // The socket stops reconnecting only if its token was rejected. A sync then gets the 401.
    function syncIfRejected(): void {
      if (!socket.active) syncSoon();
    }

    socket.on('connect', syncSoon).on('sync:nudge', syncSoon);
    socket.on('disconnect', syncIfRejected).on('connect_error', syncIfRejected);
    return () => {
      socket.off('connect', syncSoon).off('sync:nudge', syncSoon);
      socket.off('disconnect', syncIfRejected).off('connect_error', syncIfRejected);
    };
  }, [socket, sync]);
}
