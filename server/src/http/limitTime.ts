import type { MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { timeout } from 'hono/timeout';

export const TOOK_TOO_LONG = new HTTPException(503);

/**
 * Limits the time until a reply begins, so a streamed one runs on. An upload is left out: its
 * pace is the phone's, and its queries and storage calls have limits of their own.
 */
export function limitTime(ms: number): MiddlewareHandler {
  const limited = timeout(ms, TOOK_TOO_LONG);
  return (c, next) => (c.req.path === '/media' ? next() : limited(c, next));
}
