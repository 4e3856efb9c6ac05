import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import { conversations, messages } from '../features/messages/tables';

type MemberId = string | SQLWrapper;

const { memberA, memberB } = conversations;

export function hasMember(memberId: MemberId): SQL {
  return sql`(${memberA} = ${memberId} or ${memberB} = ${memberId})`;
}

/** A message is read by its two members alone, and a hidden one only by its sender. */
export function canReadMessage(memberId: MemberId): SQL {
  return sql`(${messages.senderId} = ${memberId}
    or (${messages.recipientId} = ${memberId} and not ${messages.hidden}))`;
}
