import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq } from 'drizzle-orm';

import { blockedEitherWay } from '../../access/blocks';
import { assertCanMessage } from '../../access/conversations';
import type { Database } from '../../db/connect';
import { profiles } from '../accounts/tables';
import { conversations } from './tables';

/** Returns the id of the pair's one conversation, starting it if they have none. */
export async function openConversation(
  db: Database,
  openerId: string,
  { memberId, id }: { memberId: string; id?: string },
): Promise<string> {
  if (memberId === openerId) throw Refusal.ofField('memberId', 'You can’t message yourself.');
  const [recipient] = await db
    .select({ id: profiles.id, isBlocked: blockedEitherWay(openerId, memberId) })
    .from(profiles)
    .where(eq(profiles.id, memberId));
  if (!recipient) throw Refusal.notFound('that member');
  assertCanMessage(recipient);

  const [memberA, memberB] = openerId < memberId ? [openerId, memberId] : [memberId, openerId];
  await db.insert(conversations).values({ id, memberA, memberB }).onConflictDoNothing();
  const [opened] = await db
    .update(conversations)
    .set(memberA === openerId ? { openedByA: true } : { openedByB: true })
    .where(and(eq(conversations.memberA, memberA), eq(conversations.memberB, memberB)))
    .returning({ id: conversations.id });
  if (!opened) throw new Refusal('conflict', 'That id belongs to another conversation.');
  return opened.id;
}
