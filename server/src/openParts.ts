import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';

import { connectDatabase } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { createMailer } from './mail/mailer';
import { openMediaStore } from './media/store';
import type { ServerParts } from './parts';
import type { Settings } from './settings';

/** Migrates the database and connects to what the server rests on. */
export async function openParts(settings: Settings, log: Logger): Promise<ServerParts> {
  const media = await openMediaStore(settings);
  await migrateDatabase(settings.DATABASE_URL);
  const db = connectDatabase(settings, log);
  return {
    settings,
    log,
    db,
    media,
    mailer: createMailer(settings, log),
    events: new EventEmitter(),
  };
}

export async function closeParts({ db, mailer }: ServerParts): Promise<void> {
  mailer.close();
  await db.$client.end();
}
