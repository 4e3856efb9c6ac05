import type { Context, Hono } from 'hono';

import type { SessionMember } from '../features/accounts/sessions';

export type RouteEnv = { Variables: { member: SessionMember; tokenHash: string } };
export type Routes = Hono<RouteEnv>;
export type RouteContext = Context<RouteEnv>;
