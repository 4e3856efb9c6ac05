import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { buildApp } from './app';
import { loadContent } from './features/plan/loadContent';
import { createHttpServer, drain } from './http/server';
import type { ServerParts } from './parts';
import { attachRealtime } from './realtime/attach';

export type Listening = { port: number; close: () => Promise<void> };

/** Serves the API and its sockets on one port. */
export async function listen(parts: ServerParts): Promise<Listening> {
  const { settings } = parts;
  await loadContent(parts.db);
  const server = createHttpServer(buildApp(parts), settings);
  const realtime = await attachRealtime(server, parts);
  await once(server.listen(settings.PORT, settings.HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      await Promise.all([drain(server, settings.SHUTDOWN_TIMEOUT_MS), realtime.close()]);
    },
  };
}
