import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import { Server } from 'socket.io';

import type { ServerParts } from '../parts';
import { serveChat } from './chat';
import { startNudges } from './nudges';
import { Relay } from './Relay';
import { guardSessions } from './sessions';
import type { SocketServer } from './sockets';

export type Realtime = { close: () => Promise<void> };

// Far above any message, so that an oversized one is read and answered. More ends the connection.
const MOST_FRAME_BYTES = 4 * 1024 * 1024;

/** Returns a function that cuts every WebSocket: a phone out of range never answers a goodbye. */
function trackWires(server: HttpServer): () => void {
  const wires = new Set<Duplex>();
  server.on('upgrade', (_request, wire) => {
    wires.add(wire.once('close', () => wires.delete(wire)));
  });
  return () => wires.forEach((wire) => wire.destroy());
}

export async function attachRealtime(server: HttpServer, parts: ServerParts): Promise<Realtime> {
  const relay = new Relay(parts);
  const io: SocketServer = new Server(server, {
    adapter: relay.createAdapter(),
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MOST_FRAME_BYTES,
    connectTimeout: 10_000,
    allowRequest: (_request, answer) => answer(null, relay.isHearing),
  });
  const cutWires = trackWires(server);
  const stops = [guardSessions(io, parts), startNudges(io, parts), serveChat(io, parts)];

  // A socket that stayed open would miss events unawares. One that is cut returns and catches up.
  relay.on('deaf', cutWires);

  async function close(): Promise<void> {
    await Promise.all(stops.map((stop) => stop()));
    cutWires();
    await Promise.all([io.close(), relay.close()]);
  }

  await once(relay, 'hearing').catch(async (fault) => {
    await close();
    throw fault;
  });
  return { close };
}
