import type { Context, MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { Logger } from 'pino';

/** Skips middleware, which Hono registers under the method `ALL`. Undefined if no route matches. */
function getRoutePattern(c: Context): string | undefined {
  return matchedRoutes(c).find(({ method }) => method !== 'ALL')?.path;
}

/** Logs the route pattern and not the URL, which can contain a search query or a signed ticket. */
export function logRequests(log: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startTime = performance.now();
    await next();
    const { status } = c.res;
    const level = status < 400 ? 'debug' : 'info';
    if (!log.isLevelEnabled(level)) return;
    const durationMs = Math.round(performance.now() - startTime);
    log[level]({ method: c.req.method, route: getRoutePattern(c), status, durationMs }, 'request');
  };
}
