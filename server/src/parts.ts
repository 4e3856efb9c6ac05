import type { ReadMark } from '@sunpatch/rules/messages/message';
import type { EventEmitter } from 'node:events';
import type { Logger } from 'pino';

import type { Database } from './db/connect';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/store';
import type { Settings } from './settings';

/** What one feature tells the rest of this instance, once the change is committed. */
export type ServerEvents = {
  streamChanged: [streamId: string];
  /** The member's profile, standing or set of streams changed. */
  memberChanged: [memberId: string];
  /** With no token hash, every session of the member ended. */
  sessionEnded: [memberId: string, tokenHash?: string];
  /** Something that these members' conversations already showed was hidden, erased or blocked. */
  conversationsChanged: [memberIds: (string | null)[]];
  messagesRead: [memberIds: (string | null)[], mark: ReadMark];
};

/** Everything that routes and jobs are handed. */
export type ServerParts = {
  settings: Settings;
  db: Database;
  mailer: Mailer;
  media: MediaStore;
  log: Logger;
  events: EventEmitter<ServerEvents>;
};
