import { bigint, index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';

/** One row for each use of a rate limit. Deleting what was made gives nothing back. */
export const allowanceUses = pgTable(
  'allowance_uses',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    name: text().notNull(),
    /** A member's id, or the keyed hash of an address. */
    subject: text().notNull(),
    expiresAt: instant().notNull().default(NOW),
  },
  (t) => [index('allowance_uses_subject').on(t.subject, t.name, t.expiresAt)],
);
