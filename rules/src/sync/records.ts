import { object } from 'yup';
import type { InferType } from 'yup';

import { instant, list, uuid, wholeNumber } from '../input/fields';

export type Fields = Record<string, unknown>;

/** Text that lost to a later write whose writer had not seen it. */
export type OtherVersion = { id: number; text: string; updatedAt: string };

/** What every synced record carries beside its key and content. */
export type RecordMarks = {
  rev: number;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  /** The member who wrote the content that stands, or null once their account is gone. */
  authorId: string | null;
  /** The device that wrote it. */
  writerId: string | null;
  otherVersions: OtherVersion[];
};

export type SyncedRecord = Fields & RecordMarks;

export const MOST_STAMP_LEAD_MS = 60_000;
export const MAX_OTHER_VERSIONS = 100;

export const revisionField = wholeNumber(0, 2 ** 31 - 1);

/** What a write says about itself, beside the content. */
export const writeMarksSchema = object({
  updatedAt: instant(),
  baseRev: revisionField.notRequired(),
  writerId: uuid().optional(),
  dismissVersions: list(revisionField, MAX_OTHER_VERSIONS).optional(),
  /** Honoured only when a pet's owner sends back a carer's record after a restore. */
  authorId: uuid().notRequired(),
});

export type WriteMarks = InferType<typeof writeMarksSchema>;

/** Null content is a delete. */
export type Write = WriteMarks & { content: Fields | null };
