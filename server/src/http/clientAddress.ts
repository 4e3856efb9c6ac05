import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';

/** Each trusted proxy appends the address that it heard from. Anything before those is hearsay. */
export function clientAddress(c: Context, trustedProxies: number): string {
  const forwarded = c.req.header('x-forwarded-for')?.split(',') ?? [];
  const hops = [...forwarded, getConnInfo(c).remote.address ?? ''];
  return hops[Math.max(0, hops.length - 1 - trustedProxies)]!.trim();
}
