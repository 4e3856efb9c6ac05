import type { RefusalBody } from '../refusals';
import type { Message, OutgoingMessage, ReadMark } from './message';

export type Acknowledgement<Data> = { ok: true; data: Data } | { ok: false; error: RefusalBody };

export type EventsFromApp = {
  'message:send': (
    message: OutgoingMessage,
    acknowledge: (answer: Acknowledgement<Message>) => void,
  ) => void;
};

export type EventsFromServer = {
  'message:new': (message: Message) => void;
  'message:read': (mark: ReadMark) => void;
  /** What the member already holds has changed, as when a message is hidden or erased. */
  'conversations:changed': () => void;
  /** `POST /sync` has something new for this member. */
  'sync:nudge': () => void;
};
