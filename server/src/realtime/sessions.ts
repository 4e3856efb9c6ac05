import { Refusal } from '@sunpatch/rules/refusals';
import { and, sql } from 'drizzle-orm';

import { prepared } from '../db/prepared';
import { findSession, SESSION_IS_LIVE } from '../features/accounts/sessions';
import { sessions } from '../features/accounts/tables';
import type { ServerParts } from '../parts';
import { memberRoom, sessionRoom } from './sockets';
import type { MemberSocket, SocketServer } from './sockets';

// For a token that ends with no event, as under an operator's command.
const REVIEW_MS = 60_000;

const liveSessions = prepared((db) =>
  db
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')})`, SESSION_IS_LIVE))
    .prepare('live_sessions'),
);

/** Lets a socket in, and stay, only while its token works. Returns the function that stops it. */
export function guardSessions(io: SocketServer, { db, events, log }: ServerParts): () => void {
  // Closing the transport, unlike a refusal, leaves the app trying again with backoff.
  function hangUp(sockets: MemberSocket[], fault: unknown): void {
    log.warn({ fault }, 'socket session not checked');
    for (const socket of sockets) socket.conn.close();
  }

  async function dropEnded(sockets: MemberSocket[]): Promise<void> {
    if (sockets.length === 0) return;
    try {
      const hashes = sockets.map(({ data }) => data.tokenHash);
      const found = await liveSessions(db).execute({ hashes });
      const live = new Set(found.map(({ tokenHash }) => tokenHash));
      for (const socket of sockets) if (!live.has(socket.data.tokenHash)) socket.disconnect(true);
    } catch (fault) {
      hangUp(sockets, fault);
    }
  }

  function onEnded(memberId: string, tokenHash?: string): void {
    const room = io.in(tokenHash ? sessionRoom(tokenHash) : memberRoom(memberId));
    // The adapter turns to this instance's sockets only after a round trip to the database.
    room.local.disconnectSockets(true);
    room.disconnectSockets(true);
  }

  io.use(async (socket, next) => {
    const { token } = socket.handshake.auth;
    try {
      const session = typeof token === 'string' && (await findSession(db, token));
      if (!session) {
        const refusal = Refusal.signedOut();
        return next(Object.assign(refusal, { data: refusal.toJSON() }));
      }
      socket.data = { memberId: session.member.id, tokenHash: session.tokenHash };
      next();
    } catch (fault) {
      hangUp([socket], fault);
    }
  });

  io.on('connection', (socket) => {
    void socket.join([memberRoom(socket.data.memberId), sessionRoom(socket.data.tokenHash)]);
    // A sign-out during the handshake found this socket in no room.
    void dropEnded([socket]);
  });

  const review = setInterval(() => dropEnded([...io.sockets.sockets.values()]), REVIEW_MS);
  events.on('sessionEnded', onEnded);
  return () => {
    clearInterval(review);
    events.off('sessionEnded', onEnded);
  };
}
