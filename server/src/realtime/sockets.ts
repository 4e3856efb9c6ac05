import type { EventsFromApp, EventsFromServer } from '@sunpatch/rules/messages/socketEvents';
import type { Server, Socket } from 'socket.io';

export type Caller = { memberId: string; tokenHash: string };

export type SocketServer = Server<EventsFromApp, EventsFromServer, object, Caller>;
export type MemberSocket = Socket<EventsFromApp, EventsFromServer, object, Caller>;

const EVENT_PACKET = 2;

export const memberRoom = (memberId: string): string => `member:${memberId}`;
export const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`;

/**
 * Sends an event to every device of these members. Unlike `io.emit`, it resolves only once the
 * other instances have been told, so that what follows can rely on it even if this one dies.
 */
export async function tell<Name extends keyof EventsFromServer>(
  io: SocketServer,
  memberIds: (string | null)[],
  ...event: [Name, ...Parameters<EventsFromServer[Name]>]
): Promise<void> {
  const rooms = new Set(memberIds.filter((id) => id !== null).map(memberRoom));
  // To Socket.IO, no room means everyone.
  if (rooms.size === 0) return;
  await io.sockets.adapter.broadcast(
    { type: EVENT_PACKET, data: event },
    { rooms, except: new Set() },
  );
}
