import { bigserial, customType, pgTable } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../db/columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Where the adapter leaves an event too large for NOTIFY, for a minute at most. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().notNull().default(NOW),
  payload: bytes(),
});
