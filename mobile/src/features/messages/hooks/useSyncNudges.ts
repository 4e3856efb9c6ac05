import { useEffect } from 'react';

import { useSocket } from '@/services/socket/hooks';
import { useSync } from '@/sync';

/** Syncs when the server says so, and after every reconnect, since nudges are not kept. */
export function useSyncNudges(): void {
  const socket = useSocket();
  const sync = useSync();

  useEffect(() => {
    const syncSoon = (): void => sync.syncSoon();
    // The server turns a socket away only when its token has ended, which a sync then confirms.
    const onClosed = (): void => void (socket.active || syncSoon());
    socket.on('connect', syncSoon).on('sync:nudge', syncSoon);
    socket.on('disconnect', onClosed).on('connect_error', onClosed);
    return () => {
      socket.off('connect', syncSoon).off('sync:nudge', syncSoon);
      socket.off('disconnect', onClosed).off('connect_error', onClosed);
    };
  }, [socket, sync]);
}
