import { Refusal } from '@sunpatch/rules/refusals';
import type { MiddlewareHandler } from 'hono';

import { findSession } from '../features/accounts/sessions';
import type { RouteEnv } from '../http/context';
import type { ServerParts } from '../parts';
import { assertNotSuspended, isOpenToSuspended } from './suspension';

/** Stands before every route that is not open: names the caller, and holds back the suspended. */
export function requireMember({ db }: ServerParts): MiddlewareHandler<RouteEnv> {
  return async (c, next) => {
    const token = /^Bearer +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
    const session = token && (await findSession(db, token));
    if (!session) throw Refusal.signedOut();
    if (session.member.suspended && !isOpenToSuspended(c.req.method, c.req.path)) {
      assertNotSuspended(session.member);
    }
    c.set('member', session.member);
    c.set('tokenHash', session.tokenHash);
    await next();
  };
}
