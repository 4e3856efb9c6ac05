import type { ModeratorAction } from '@sunpatch/rules/moderation/queue';
import type { ReportTarget } from '@sunpatch/rules/moderation/reports';
import { eq, inArray } from 'drizzle-orm';

import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { profiles } from '../accounts/tables';
import { renameInCircles } from '../circle/roster';
import { comments, posts } from '../community/tables';
import { messages } from '../messages/tables';
import { TARGET_TABLES } from './reportTargets';

export type Measure = ReportTarget & { action: ModeratorAction; subject: { id: string } | null };

async function setHidden(
  tx: Queries,
  { targetType, targetId }: ReportTarget,
  hidden: boolean,
): Promise<boolean> {
  if (targetType === 'comment') {
    // The post before its comment, as `lockPost` explains.
    const parent = tx
      .select({ id: comments.postId })
      .from(comments)
      .where(eq(comments.id, targetId));
    await tx
      .select({ id: posts.id })
      .from(posts)
      .where(inArray(posts.id, parent))
      .for('no key update');
  }
  const table = TARGET_TABLES[targetType];
  const { rowCount } = await tx.update(table).set({ hidden }).where(eq(table.id, targetId));
  return rowCount === 1;
}

/** Puts a measure in force, or lifts it. False if there is nothing left for it to act on. */
export async function enforce(tx: Queries, measure: Measure, inForce: boolean): Promise<boolean> {
  if (measure.action === 'dismiss') return true;
  if (measure.action === 'hide') return setHidden(tx, measure, inForce);
  if (!measure.subject) return false;
  await tx.update(profiles).set({ suspended: inForce }).where(eq(profiles.id, measure.subject.id));
  return true;
}

/** Once it is committed, tells the devices that show what a measure changed. */
export async function announce(parts: ServerParts, measure: Measure): Promise<void> {
  const { db, events } = parts;
  const { action, targetType, targetId, subject } = measure;
  if (action === 'dismiss') return;
  if (action === 'suspend' || targetType === 'profile') {
    if (subject) events.emit('memberChanged', subject.id);
    if (action === 'hide') await renameInCircles(parts, targetId);
  } else if (targetType === 'message') {
    const [message] = await db.select().from(messages).where(eq(messages.id, targetId));
    events.emit(
      'conversationsChanged',
      [message?.senderId ?? [], message?.recipientId ?? []].flat(),
    );
  }
}
