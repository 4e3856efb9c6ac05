import { MESSAGES_PER_HOUR } from '@sunpatch/rules/messages/message';
import type { Message, OutgoingMessage } from '@sunpatch/rules/messages/message';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, sql, TransactionRollbackError } from 'drizzle-orm';

import { blockedEitherWay } from '../../access/blocks';
import { assertCanMessage, hasMember, otherMember } from '../../access/conversations';
import { assertNotSuspended } from '../../access/suspension';
import type { Database } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { SESSION_IS_LIVE } from '../accounts/sessions';
import { profiles, sessions } from '../accounts/tables';
import { spendAllowance } from '../allowances/spend';
import type { Allowance } from '../allowances/spend';
import { messageFields } from './history';
import { conversations, messages } from './tables';

export type Sent = { message: Message; recipientId: string | null; isRepeat: boolean };

const MESSAGE_ALLOWANCE: Allowance = {
  name: 'message',
  most: MESSAGES_PER_HOUR,
  hours: 1,
  refusal: (wait) =>
    `You can send ${MESSAGES_PER_HOUR} messages an hour. Please try again in ${wait}.`,
};

// Read afresh for every message: a socket stays open for hours, and all of this can change.
const senderStanding = prepared((db) =>
  db
    .select({
      sender: { id: profiles.id, suspended: profiles.suspended },
      conversationId: conversations.id,
      recipient: {
        id: otherMember(profiles.id),
        isBlocked: blockedEitherWay(conversations.memberA, conversations.memberB),
      },
      stored: messageFields,
    })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.memberId))
    .leftJoin(
      conversations,
      and(eq(conversations.id, sql.placeholder('conversationId')), hasMember(profiles.id)),
    )
    .leftJoin(messages, eq(messages.id, sql.placeholder('id')))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), SESSION_IS_LIVE))
    .prepare('sender_standing'),
);

type Addressed = OutgoingMessage & { senderId: string; recipientId: string | null };

/** Null, with nothing changed, if its id was taken or a member left in the meantime. */
async function store(db: Database, addressed: Addressed): Promise<Message | null> {
  try {
    return await db.transaction(async (tx) => {
      // The row stays locked until the commit, so messages commit in the order of their numbers.
      const [place] = await tx
        .update(conversations)
        .set({ lastSeq: sql`${conversations.lastSeq} + 1`, lastMessageAt: sql`clock_timestamp()` })
        .where(eq(conversations.id, addressed.conversationId))
        .returning();
      if (!place?.memberA || !place.memberB) return tx.rollback();

      const [message] = await tx
        .insert(messages)
        .values({ ...addressed, seq: place.lastSeq, createdAt: place.lastMessageAt })
        .onConflictDoNothing({ target: messages.id })
        .returning(messageFields);
      if (!message) return tx.rollback();

      await spendAllowance(tx, MESSAGE_ALLOWANCE, addressed.senderId);
      return message;
    });
  } catch (error) {
    if (error instanceof TransactionRollbackError) return null;
    throw error;
  }
}

/** Stores a message. Sending an id again returns what was stored, and costs nothing. */
export async function storeMessage(
  db: Database,
  tokenHash: string,
  outgoing: OutgoingMessage,
): Promise<Sent> {
  const { conversationId, id = null } = outgoing;
  const [standing] = await senderStanding(db).execute({ tokenHash, conversationId, id });
  if (!standing) throw Refusal.signedOut();
  if (!standing.conversationId) throw Refusal.notFound('that conversation');

  const { sender, recipient, stored } = standing;
  if (stored) {
    if (stored.senderId !== sender.id || stored.conversationId !== conversationId) {
      throw new Refusal('conflict', 'That id belongs to another message.');
    }
    return { message: stored, recipientId: recipient.id, isRepeat: true };
  }

  assertNotSuspended(sender);
  assertCanMessage(recipient);
  const message = await store(db, { ...outgoing, senderId: sender.id, recipientId: recipient.id });
  return message
    ? { message, recipientId: recipient.id, isRepeat: false }
    : storeMessage(db, tokenHash, outgoing);
}
