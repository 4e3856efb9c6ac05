import { object } from 'yup';

import type { PublicProfile } from '../community/members';
import { uuid } from '../input/fields';
import type { Message } from './message';

/** The other member of a conversation. A deleted one has no id. */
export type Correspondent = Omit<PublicProfile, 'id'> & { id: string | null };

/** A conversation as one of its two members sees it. */
export type Conversation = {
  id: string;
  memberA: string | null;
  memberB: string | null;
  member: Correspondent;
  /** Whether the viewer has blocked the other member, and never the reverse. */
  blocked: boolean;
  unreadCount: number;
  /** The start of the newest message that the viewer may read. */
  lastMessage: Pick<Message, 'senderId' | 'body' | 'hidden'> | null;
  lastMessageAt: string;
};

export const newConversationSchema = object({ memberId: uuid(), id: uuid().optional() });
