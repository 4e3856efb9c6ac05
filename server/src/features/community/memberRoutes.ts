import type { ViewedProfile } from '@sunpatch/rules/community/members';
import { Refusal } from '@sunpatch/rules/refusals';
import { eq } from 'drizzle-orm';

import { hasBlocked } from '../../access/blocks';
import { publicProfile } from '../../access/publicProfiles';
import type { Routes } from '../../http/context';
import { readId } from '../../http/input';
import type { ServerParts } from '../../parts';
import { profiles } from '../accounts/tables';

export function memberRoutes(app: Routes, { db }: ServerParts): void {
  app.get('/members/:id', async (c) => {
    const id = readId(c);
    const [profile] = await db
      .select({ ...publicProfile(), blocked: hasBlocked(c.get('member').id, id) })
      .from(profiles)
      .where(eq(profiles.id, id));
    if (!profile) throw Refusal.notFound('that member');
    return c.json(profile satisfies ViewedProfile);
  });
}
