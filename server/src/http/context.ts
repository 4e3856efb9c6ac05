import type { Profile } from '@sunpatch/rules/accounts/profile';
import type { Context, Hono } from 'hono';

export type RouteEnv = { Variables: { member: Profile; tokenHash: string } };
export type Routes = Hono<RouteEnv>;
export type RouteContext = Context<RouteEnv>;
