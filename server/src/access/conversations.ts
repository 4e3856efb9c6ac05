import { Refusal } from '@sunpatch/rules/refusals';
import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { conversations, messages } from '../features/messages/tables';
import { hasBlocked } from './blocks';
import type { MemberRef } from './blocks';

const { memberA, memberB, openedByA, openedByB, lastSeq } = conversations;

export function hasMember(memberId: MemberRef): SQL {
  return sql`(${memberA} = ${memberId} or ${memberB} = ${memberId})`;
}

export function otherMember(memberId: MemberRef): SQL<string | null> {
  return sql`(case when ${memberA} = ${memberId} then ${memberB} else ${memberA} end)`;
}

/** Nobody learns of a conversation that someone else opened and never wrote in. */
export function canSeeConversation(memberId: MemberRef): SQL {
  return sql`(${hasMember(memberId)} and (${lastSeq} > 0
    or case when ${memberA} = ${memberId} then ${openedByA} else ${openedByB} end))`;
}

/** A message is read by its two members alone, and a hidden one only by its sender. */
export function canReadMessage(memberId: MemberRef): SQL {
  // Written with OR, the planner combines the sender and recipient indexes and sorts a whole
  // conversation, instead of reading `messages_order` backwards.
  return sql`(case when ${messages.senderId} = ${memberId} then true
    when ${messages.recipientId} = ${memberId} then not ${messages.hidden}
    else false end)`;
}

/** A message that counts towards its recipient's badge, or earns them an email. */
export const IS_WAITING = sql`(${messages.readAt} is null and not ${messages.hidden}
  and not ${hasBlocked(messages.recipientId, messages.senderId)})`;

/** One refusal for a block in either direction and for a deleted account, so that it tells nothing. */
export function assertCanMessage(recipient: { id: string | null; isBlocked: boolean }): void {
  if (recipient.id === null || recipient.isBlocked) {
    throw new Refusal('blocked', "You can't message this member");
  }
}
