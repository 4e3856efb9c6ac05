import { object } from 'yup';
import type { InferType } from 'yup';

import { text, uuid } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';

export const MESSAGES_PER_HOUR = 60;

export type Message = {
  id: string;
  conversationId: string;
  /** Its place in the conversation, counted from 1. A hidden or erased message leaves a gap. */
  seq: number;
  /** Null once the sender's account is gone. */
  senderId: string | null;
  body: string;
  /** Hidden by moderators: only its sender still sees it. */
  hidden: boolean;
  readAt: string | null;
  createdAt: string;
};

/** The reader has read everything sent to them, up to and including `upToSeq`. */
export type ReadMark = {
  conversationId: string;
  readerId: string;
  upToSeq: number;
  readAt: string;
};

export const outgoingMessageSchema = object({
  conversationId: uuid(),
  body: text({ most: MOST_CHARACTERS.message, missing: 'Please write a message.' }),
  id: uuid().optional(),
});

export type OutgoingMessage = InferType<typeof outgoingMessageSchema>;
