import type { Day } from '@sunpatch/rules/days';
import type { ContentOf, KeyOf, KindName, RecordOf } from '@sunpatch/rules/sync/kinds';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { StreamRole } from '../../access/streams';
import type { Database } from '../../db/connect';

export type WriteAttempt<Kind extends KindName> = {
  db: Database;
  memberId: string;
  role: StreamRole;
  key: KeyOf<Kind>;
  /** Null for a delete. */
  content: ContentOf<Kind> | null;
  updatedAt: string;
  /** Null if there is none, or it was deleted. */
  stored: RecordOf<Kind> | null;
  /** Of the pet whose stream this is. */
  passedOn: Day | null;
};

/** How the server keeps one kind of synced record. */
export type StoredKind<Kind extends KindName> = {
  table: PgTable;
  /** Carers may read it, and not write it. */
  ownerOnly?: boolean;
  /** Read-only from the moment that the pet's passing was recorded. */
  closesAtPassing?: boolean;
  /** Its feature serves its own routes in place of the usual pair. */
  ownRoutes?: boolean;
  /** Runs before a winning write is stored, and throws a `Refusal` to stop it. */
  check?(attempt: WriteAttempt<Kind>): void | Promise<void>;
};

export type StoredKinds<Kinds extends KindName> = { [Kind in Kinds]: StoredKind<Kind> };
