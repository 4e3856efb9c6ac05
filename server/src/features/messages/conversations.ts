import type { Conversation } from '@sunpatch/rules/messages/conversation';
import type { Paged } from '@sunpatch/rules/paging';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, count, desc, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { hasBlocked } from '../../access/blocks';
import {
  canReadMessage,
  canSeeConversation,
  IS_WAITING,
  otherMember,
} from '../../access/conversations';
import { publicProfile } from '../../access/publicProfiles';
import type { Database } from '../../db/connect';
import { beyond, fixedLimit, PAGE_SIZE, toPage } from '../../db/paging';
import type { Place } from '../../db/paging';
import { prepared } from '../../db/prepared';
import { profiles } from '../accounts/tables';
import { conversations, messages } from './tables';

const VIEWER = sql.placeholder('viewerId');
const ID = sql.placeholder('id');
const TOP: Place = { at: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

const IS_WITHIN = eq(messages.conversationId, conversations.id);
const AWAITS_VIEWER = and(eq(messages.recipientId, VIEWER), IS_WAITING);

const selectVisible = (db: Database, where: SQL | undefined) =>
  db
    .select({
      id: conversations.id,
      memberA: conversations.memberA,
      memberB: conversations.memberB,
      member: publicProfile(),
      blocked: hasBlocked(VIEWER, profiles.id),
      unreadCount: sql<number>`(select count(*)::int from ${messages}
        where ${IS_WITHIN} and ${AWAITS_VIEWER})`,
      lastMessage: sql<Conversation['lastMessage']>`(select json_build_object(
          'senderId', ${messages.senderId}, 'body', left(${messages.body}, 160),
          'hidden', ${messages.hidden})
        from ${messages} where ${IS_WITHIN} and ${canReadMessage(VIEWER)}
        order by ${messages.seq} desc limit 1)`,
      lastMessageAt: conversations.lastMessageAt,
    })
    .from(conversations)
    .leftJoin(profiles, eq(profiles.id, otherMember(VIEWER)))
    .where(and(canSeeConversation(VIEWER), where));

const conversationById = prepared((db) =>
  selectVisible(db, eq(conversations.id, ID)).prepare('conversation_by_id'),
);

const conversationsBeyond = prepared((db) => {
  const order = { at: conversations.lastMessageAt, id: conversations.id };
  return selectVisible(db, beyond('newestFirst', order, { at: sql.placeholder('at'), id: ID }))
    .orderBy(desc(order.at), desc(order.id))
    .limit(fixedLimit(PAGE_SIZE + 1))
    .prepare('conversations_beyond');
});

const unreadOfMember = prepared((db) =>
  db.select({ unreadCount: count() }).from(messages).where(AWAITS_VIEWER).prepare('unread_count'),
);

/** A conversation is not found by anyone but its two members. */
export async function requireConversation(
  db: Database,
  viewerId: string,
  id: string,
): Promise<Conversation> {
  const [conversation] = await conversationById(db).execute({ viewerId, id });
  if (!conversation) throw Refusal.notFound('that conversation');
  return conversation;
}

export async function listConversations(
  db: Database,
  viewerId: string,
  after = TOP,
): Promise<Paged<Conversation>> {
  const rows = await conversationsBeyond(db).execute({ viewerId, ...after });
  return toPage(rows, ({ id, lastMessageAt }) => ({ at: lastMessageAt, id }));
}

export async function countUnread(db: Database, viewerId: string): Promise<number> {
  const [counted] = await unreadOfMember(db).execute({ viewerId });
  return counted!.unreadCount;
}
