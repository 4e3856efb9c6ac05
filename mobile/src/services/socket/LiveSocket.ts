import type { Message, OutgoingMessage } from '@sunpatch/rules/messages/message';
import type { EventsFromApp, EventsFromServer } from '@sunpatch/rules/messages/socketEvents';
import { Refusal } from '@sunpatch/rules/refusals';
import { io } from 'socket.io-client';
import type { Socket } from 'socket.io-client';

import { i18n } from '@/i18n';
import type { MemberTools } from '@/services/store';

export type LiveSocket = Socket<EventsFromServer, EventsFromApp>;

const PATIENCE_MS = 15_000;
const LONGEST_RETRY_MS = 15_000;

const sockets = new WeakMap<MemberTools, LiveSocket>();

/** The signed-in member's one socket. Once told to connect, it reconnects with backoff. */
export function socketOf(tools: MemberTools): LiveSocket {
  if (!sockets.has(tools)) {
    // Socket.IO would take a path in the address for a namespace.
    const { origin, pathname } = new URL(tools.client.defaults.baseURL!);
    const socket = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      auth: { token: tools.token },
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: LONGEST_RETRY_MS,
    });
    sockets.set(tools, socket);
  }
  return sockets.get(tools)!;
}

/** Skips what is left of the backoff. */
export function reconnectNow(socket: LiveSocket): void {
  if (!socket.connected) socket.disconnect().connect();
}

/** Resolves to the stored message. Every failure is a `Refusal`. */
export async function sendOver(socket: LiveSocket, message: OutgoingMessage): Promise<Message> {
  const unreachable = new Refusal('unreachable', i18n.t('common.unreachable'));
  // Socket.IO would hold the event, and send it unasked on reconnecting.
  if (!socket.connected) throw unreachable;
  const answer = await socket
    .timeout(PATIENCE_MS)
    .emitWithAck('message:send', message)
    .catch(() => {
      // Silence on an open socket means a dead line, which pings would take longer to notice.
      if (socket.connected) socket.io.engine.close();
      throw unreachable;
    });
  if (!answer.ok) throw Refusal.from(answer.error);
  return answer.data;
}
