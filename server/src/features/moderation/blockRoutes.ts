import { Refusal } from '@sunpatch/rules/refusals';
import { and, desc, eq } from 'drizzle-orm';

import { publicProfile } from '../../access/publicProfiles';
import { beyond, PAGE_SIZE, toPage } from '../../db/paging';
import type { Routes } from '../../http/context';
import { readCursorQuery, readId } from '../../http/input';
import type { ServerParts } from '../../parts';
import { profiles } from '../accounts/tables';
import { blocks } from './tables';

export function blockRoutes(app: Routes, { db, events }: ServerParts): void {
  // The other member's devices hear nothing, so that a block isn't announced to them.
  function tellDevicesOf(blockerId: string): void {
    events.emit('memberChanged', blockerId);
    events.emit('conversationsChanged', [blockerId]);
  }

  app.get('/blocks', async (c) => {
    const place = readCursorQuery(c);
    const { id, displayName, isExpert } = publicProfile();
    const rows = await db
      .select({ id, displayName, isExpert, blockedAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
      .where(
        and(
          eq(blocks.blockerId, c.get('member').id),
          beyond('newestFirst', { at: blocks.createdAt, id: blocks.blockedId }, place),
        ),
      )
      .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
      .limit(PAGE_SIZE + 1);
    return c.json(toPage(rows, (row) => ({ at: row.blockedAt, id: row.id })));
  });

  app.put('/blocks/:memberId', async (c) => {
    const [blockerId, blockedId] = [c.get('member').id, readId(c, 'memberId')];
    if (blockerId === blockedId) throw new Refusal('invalid_input', 'You can’t block yourself.');
    await db.transaction(async (tx) => {
      const [blocked] = await tx
        .select({ id: profiles.id })
        .from(profiles)
        .where(eq(profiles.id, blockedId))
        .for('key share');
      if (!blocked) throw Refusal.notFound('that member');
      await tx.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    });
    tellDevicesOf(blockerId);
    return c.body(null, 204);
  });

  app.delete('/blocks/:memberId', async (c) => {
    const blockerId = c.get('member').id;
    await db
      .delete(blocks)
      .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, readId(c, 'memberId'))));
    tellDevicesOf(blockerId);
    return c.body(null, 204);
  });
}
