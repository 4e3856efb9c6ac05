import { Refusal } from '@sunpatch/rules/refusals';
import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { requireMember } from './access/requireMember';
import { FEATURES } from './features';
import type { Routes } from './http/context';
import { answerError } from './http/errors';
import { limitTime } from './http/limitTime';
import { logRequests } from './http/logRequests';
import type { ServerParts } from './parts';
import { allowedOrigins } from './settings';

export function buildApp(parts: ServerParts): Routes {
  const app: Routes = new Hono();
  const origin = allowedOrigins(parts.settings);

  app.onError(answerError(parts.log));
  app.notFound((c) => c.json({ error: Refusal.notFound() }, 404));
  app.use(logRequests(parts.log));
  if (origin.length > 0) app.use(cors({ origin, maxAge: 7_200 }));
  app.use(limitTime(parts.settings.REQUEST_TIMEOUT_MS));

  app.get('/health', async (c) => {
    await parts.db.execute(sql`select 1`);
    return c.json({ ok: true });
  });
  for (const feature of FEATURES) feature.openRoutes?.(app, parts);

  app.use(requireMember(parts));
  for (const feature of FEATURES) feature.routes?.(app, parts);
  return app;
}
