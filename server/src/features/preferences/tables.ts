import type { PreferenceName } from '@sunpatch/rules/accounts/preferences';
import { boolean, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { markColumns, streamColumn } from '../sync/columns';

export const preferences = pgTable(
  'preferences',
  {
    userId: streamColumn(),
    name: text().$type<PreferenceName>().notNull(),
    enabled: boolean(),
    value: text(),
    ...markColumns(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.name] })],
);
