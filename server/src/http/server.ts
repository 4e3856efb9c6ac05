import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Server } from 'node:http';

import type { Settings } from '../settings';
import type { Routes } from './context';

// Set on Node's response, where they cost far less than in a middleware. A route's own win.
const SECURE_HEADERS = new Map([
  ['Cache-Control', 'no-store'],
  ['Content-Security-Policy', `default-src 'none'; frame-ancestors 'none'`],
  ['Referrer-Policy', 'no-referrer'],
  ['Strict-Transport-Security', 'max-age=31536000'],
  ['X-Content-Type-Options', 'nosniff'],
  ['X-Frame-Options', 'DENY'],
]);

const RECEIVING_LIMITS = {
  headersTimeout: 30_000,
  requestTimeout: 600_000,
  // Longer than a load balancer's usual minute, so that it never reuses a closing connection.
  keepAliveTimeout: 65_000,
};

const SILENCE_MS = 90_000;

export function createHttpServer(app: Routes, settings: Settings): Server {
  const answer = getRequestListener(app.fetch);
  const server = createServer(RECEIVING_LIMITS, (request, response) => {
    response.setHeaders(SECURE_HEADERS);
    if (!server.listening) response.setHeader('Connection', 'close');
    void answer(request, response);
  });
  return server.setTimeout(settings.REQUEST_TIMEOUT_MS + SILENCE_MS);
}

/** Takes no more connections, and lets open requests finish until the time is up. */
export async function drain(server: Server, ms: number): Promise<void> {
  const closed = once(server.close(), 'close');
  const sweep = setInterval(() => server.closeIdleConnections(), 25);
  const deadline = setTimeout(() => server.closeAllConnections(), ms);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}
