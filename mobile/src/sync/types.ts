import type { RefusalBody } from '@sunpatch/rules/refusals';
import type { KindName, RecordOf } from '@sunpatch/rules/sync/kinds';
import type { Fields, SyncedRecord } from '@sunpatch/rules/sync/records';

/** A whole record, saved on this device and not yet confirmed by the server. */
export type OutboxEntry = {
  kind: KindName;
  path: string;
  key: Fields;
  /** Null is a delete. */
  content: Fields | null;
  createdAt: string;
  updatedAt: string;
  /** The device's own clock at the save, from which a wrong stamp is worked out again. */
  madeAt: number;
  baseRev: number;
  dismissVersions?: number[];
  /** Asks the server to keep the text that this replaces, as another version. */
  keepsReplaced?: boolean;
  /** Set when sending back someone else's record after a restore. */
  authorId?: string | null;
  refusal?: RefusalBody;
};

/** Confirmed records by path, kept under one storage key. */
export type Shelf = Record<string, SyncedRecord>;

/** A record as screens see it: the confirmed row, or the outbox entry laid over it. */
export type Saved<Kind extends KindName> = RecordOf<Kind> & {
  pending?: boolean;
  refusal?: RefusalBody;
};
