import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';

import { useIsOnline, useMemberTools } from '@/services/session/hooks';
import { useMemberSelector } from '@/services/store';
import { addForegroundListener } from '@/utils/addForegroundListener';

import { reconnectNow, socketOf } from './LiveSocket';
import type { LiveSocket } from './LiveSocket';

export function useSocket(): LiveSocket {
  return socketOf(useMemberTools());
}

/** Whether a message can be sent now. */
export function useIsLive(): boolean {
  const socket = useSocket();
  const watch = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () => void socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );
  return useSyncExternalStore(watch, () => socket.connected);
}

/** Keeps the socket connected for as long as the member's token works. */
export function useStayConnected(): void {
  const socket = useSocket();
  const isOnline = useIsOnline();
  const wasOnline = useRef(isOnline);
  const isExpired = useMemberSelector(({ session }) => session.expired);

  useEffect(() => {
    if (isExpired) return;
    socket.connect();
    const foregroundSubscription = addForegroundListener(() => reconnectNow(socket));
    return () => {
      foregroundSubscription.remove();
      socket.disconnect();
    };
  }, [socket, isExpired]);

  useEffect(() => {
    if (wasOnline.current === isOnline || isExpired) return;
    wasOnline.current = isOnline;
    // A socket whose network has gone still looks open, until a ping fails to come.
    if (!isOnline) socket.disconnect();
    reconnectNow(socket);
  }, [socket, isExpired, isOnline]);
}
