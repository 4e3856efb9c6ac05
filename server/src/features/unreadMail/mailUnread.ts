import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import pLimit from 'p-limit';

import { IS_WAITING } from '../../access/conversations';
import { NOW } from '../../db/columns';
import type { Database, Queries } from '../../db/connect';
import { takeTurn } from '../../db/locks';
import type { Letter } from '../../mail/mailer';
import type { ServerParts } from '../../parts';
import type { Settings } from '../../settings';
import { profiles } from '../accounts/tables';
import type { RecurringJob } from '../feature';
import { messages } from '../messages/tables';
import { preferences } from '../preferences/tables';
import { unsubscribeUrl } from './unsubscribe';

type Addressee = { id: string; email: string };

const NOTES_AT_ONCE = 4;

// Each conversation earns one note until it is read. A note that fails is tried again for a day.
const EARNS_NOTE = sql`count(${messages.mailedAt}) = 0 and bool_or(
  ${messages.createdAt} between now() - interval '1 day' and now() - interval '15 minutes')`;

function findOwed(db: Queries, only?: SQL): Promise<Addressee[]> {
  return db
    .selectDistinct({ id: profiles.id, email: profiles.email })
    .from(preferences)
    .innerJoin(profiles, eq(profiles.id, preferences.userId))
    .innerJoin(messages, eq(messages.recipientId, profiles.id))
    .where(and(eq(preferences.name, 'message_emails'), preferences.enabled, IS_WAITING, only))
    .groupBy(profiles.id, messages.conversationId)
    .having(EARNS_NOTE);
}

/** Marks the messages that one note will stand for. None, if another instance got there first. */
function claim(db: Database, memberId: string): Promise<string[]> {
  return db.transaction(async (tx) => {
    await takeTurn(tx, `unread-mail:${memberId}`);
    if ((await findOwed(tx, eq(profiles.id, memberId))).length === 0) return [];
    const claimed = await tx
      .update(messages)
      .set({ mailedAt: NOW })
      .where(and(eq(messages.recipientId, memberId), isNull(messages.mailedAt), IS_WAITING))
      .returning({ id: messages.id });
    return claimed.map(({ id }) => id);
  });
}

// An inbox may be shared, so the note holds neither the message nor its sender's name.
function writeNote(settings: Settings, { id, email }: Addressee): Letter {
  const link = unsubscribeUrl(settings, id);
  return {
    to: email,
    subject: 'Someone has written to you on Sunpatch',
    text: [
      'Someone has written to you on Sunpatch. You’ll find it under Messages in the app, whenever you’re ready.',
      'We won’t remind you about it again.',
      `You turned these emails on in Settings. To stop them:\n${link}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${link}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}

async function sendUnreadEmail(
  { db, mailer, settings }: ServerParts,
  recipient: Addressee,
): Promise<void> {
  const messageIds = await claim(db, recipient.id);
  if (messageIds.length === 0) return;
  try {
    await mailer.send(writeNote(settings, recipient));
  } catch (error) {
    // The mailer has logged `error`. A permanently rejected address is not retried.
    if (error instanceof Refusal && !error.isTemporary) return;
    await db.update(messages).set({ mailedAt: null }).where(inArray(messages.id, messageIds));
  }
}

export const mailUnread: RecurringJob = {
  name: 'mail-unread',
  cron: '* * * * *',
  async run(parts) {
    const limit = pLimit(NOTES_AT_ONCE);
    const recipients = await findOwed(parts.db);
    await Promise.all(recipients.map((recipient) => limit(sendUnreadEmail, parts, recipient)));
  },
};
