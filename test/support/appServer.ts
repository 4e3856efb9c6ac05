import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Serves the browser export of the app. */
export async function serveApp() {
  const app = new Hono().use(serveStatic({ root: APP_FOLDER }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
