import { object } from 'yup';
import type { InferType } from 'yup';

import type { Profile } from '../accounts/profile';
import { list, uuid } from '../input/fields';
import type { KindName } from './kinds';
import { revisionField } from './records';
import type { SyncedRecord } from './records';

export const pullRequestSchema = object({
  epoch: uuid().notRequired(),
  streams: list(object({ id: uuid(), rev: revisionField }).required(), 1_000).optional(),
});

export type PullRequest = InferType<typeof pullRequestSchema>;

export type Change = { kind: KindName; record: SyncedRecord };

export type PullPage = {
  /** Changes when the server is restored from a backup. Revisions of another epoch mean nothing. */
  epoch: string;
  serverTime: string;
  profile: Profile;
  /** The streams that this page moves on, and the revision each has reached. */
  streams: { id: string; rev: number }[];
  /** Held streams that the member has lost. */
  ended: string[];
  changes: Change[];
  more: boolean;
};
