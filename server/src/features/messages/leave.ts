import { and, eq, isNull, notExists, or } from 'drizzle-orm';

import { hasMember } from '../../access/conversations';
import type { Queries } from '../../db/connect';
import { conversations, messages } from './tables';

/**
 * Call it before deleting a member's profile. Conversations with no reader or no message left go.
 * Returns the members to name in `conversationsChanged` once the deletion is committed.
 */
export async function leaveConversations(
  tx: Queries,
  memberId: string,
  { eraseSent }: { eraseSent: boolean },
): Promise<string[]> {
  // The lock holds back a send that would otherwise slip in after the erasing.
  const held = await tx.select().from(conversations).where(hasMember(memberId)).for('update');
  if (eraseSent) await tx.delete(messages).where(eq(messages.senderId, memberId));

  const isEmpty = notExists(
    tx.select().from(messages).where(eq(messages.conversationId, conversations.id)),
  );
  const isForsaken = or(isNull(conversations.memberA), isNull(conversations.memberB), isEmpty);
  await tx.delete(conversations).where(and(hasMember(memberId), isForsaken));
  return held.flatMap(({ memberA, memberB }) => (memberA === memberId ? memberB : memberA) ?? []);
}
