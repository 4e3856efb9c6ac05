import type { Conversation } from '@sunpatch/rules/messages/conversation';
import type { Message } from '@sunpatch/rules/messages/message';
import type { Paged } from '@sunpatch/rules/paging';
import { and, desc, eq, getTableColumns, lt, lte, sql } from 'drizzle-orm';

import { canReadMessage, IS_WAITING } from '../../access/conversations';
import { NOW } from '../../db/columns';
import type { Database } from '../../db/connect';
import { prepared } from '../../db/prepared';
import type { ServerParts } from '../../parts';
import { messages } from './tables';

const MESSAGES_PER_PAGE = 50;
const HIGHEST_SEQ = 2 ** 31 - 1;

const { recipientId, mailedAt: _mailedAt, ...messageFields } = getTableColumns(messages);

export { messageFields };

const prepareHistoryQuery = prepared((db) =>
  db
    .select(messageFields)
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, sql.placeholder('conversationId')),
        lt(messages.seq, sql.placeholder('beforeSeq')),
        canReadMessage(sql.placeholder('viewerId')),
      ),
    )
    .orderBy(desc(messages.seq))
    // A bound limit keeps the generic plan on the index when the average conversation is short.
    .limit(MESSAGES_PER_PAGE + 1)
    .prepare('messages_before'),
);

/** Newest first. */
export async function listMessages(
  db: Database,
  viewerId: string,
  conversationId: string,
  beforeSeq = HIGHEST_SEQ,
): Promise<Paged<Message>> {
  const rows = await prepareHistoryQuery(db).execute({ viewerId, conversationId, beforeSeq });
  const items = rows.slice(0, MESSAGES_PER_PAGE);
  return { items, nextCursor: rows.length > items.length ? String(items.at(-1)!.seq) : null };
}

export async function markRead(
  { db, events }: ServerParts,
  readerId: string,
  conversation: Conversation,
  upToSeq = HIGHEST_SEQ,
): Promise<Conversation> {
  const read = await db
    .update(messages)
    .set({ readAt: NOW })
    .where(
      and(
        eq(recipientId, readerId),
        eq(messages.conversationId, conversation.id),
        lte(messages.seq, upToSeq),
        IS_WAITING,
      ),
    )
    .returning({ seq: messages.seq, readAt: messages.readAt });

  if (read.length > 0) {
    events.emit('messagesRead', [readerId, conversation.member.id], {
      conversationId: conversation.id,
      readerId,
      upToSeq: read.reduce((highest, { seq }) => Math.max(highest, seq), 0),
      readAt: read[0]!.readAt!,
    });
  }
  return { ...conversation, unreadCount: Math.max(0, conversation.unreadCount - read.length) };
}
