import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { profiles } from '../accounts/tables';

// Null once the account is gone, so that the other member keeps the conversation.
const memberColumn = () => uuid().references(() => profiles.id, { onDelete: 'set null' });

/** One for each pair of members. The lower id is `memberA`. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberA: memberColumn(),
    memberB: memberColumn(),
    /** Until its first message, a conversation exists only for whoever opened it. */
    openedByA: boolean().notNull().default(false),
    openedByB: boolean().notNull().default(false),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull().default(NOW),
  },
  (t) => [
    uniqueIndex('conversations_pair').on(t.memberA, t.memberB),
    index('conversations_member_b').on(t.memberB),
    check('conversations_pair_order', sql`${t.memberA} < ${t.memberB}`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    senderId: memberColumn(),
    recipientId: memberColumn(),
    body: text().notNull(),
    hidden: boolean().notNull().default(false),
    readAt: instant(),
    /** When an email told the recipient that it was waiting. */
    mailedAt: instant(),
    createdAt: instant().notNull().default(NOW),
  },
  (t) => [
    uniqueIndex('messages_order').on(t.conversationId, t.seq),
    index('messages_sender').on(t.senderId),
    index('messages_recipient').on(t.recipientId),
    index('messages_unread')
      .on(t.recipientId, t.conversationId)
      .where(sql`${t.readAt} is null`),
  ],
);
