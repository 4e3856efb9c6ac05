import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import { loadContent } from './features/plan/loadContent';
import type { ServerParts } from './parts';
import { attachRealtime } from './realtime/attach';

export type Listening = { port: number; close: () => Promise<void> };

/** Serves the API and its sockets on one port. */
export async function listen(parts: ServerParts): Promise<Listening> {
  await loadContent(parts.db);
  const server = createServer(getRequestListener(buildApp(parts).fetch));
  const realtime = await attachRealtime(server, parts);
  await once(server.listen(parts.settings.PORT, parts.settings.HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = once(server.close(), 'close');
      await realtime.close();
      await closed;
    },
  };
}
