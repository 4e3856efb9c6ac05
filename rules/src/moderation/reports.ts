import { object } from 'yup';
import type { InferType } from 'yup';

import { choice, text, uuid } from '../input/fields';
import { MOST_CHARACTERS } from '../limits';

export const REPORT_TARGETS = ['post', 'comment', 'message', 'profile'] as const;
export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;

/** Reports about someone's safety go to the head of the queue. */
export const REPORT_CATEGORIES = [
  'safety',
  'shaming',
  'medicines',
  'euthanasia_instructions',
  'fundraising',
  'other',
] as const;

export type ReportTargetType = (typeof REPORT_TARGETS)[number];
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];
export type ReportTarget = { targetType: ReportTargetType; targetId: string };

export type FiledReport = ReportTarget & {
  id: string;
  category: ReportCategory;
  reason: string;
  status: (typeof REPORT_STATUSES)[number];
  createdAt: string;
};

export type EarlierMessage = { body: string; createdAt: string; fromSubject: boolean };

/** What was reported, as it stood then. For a profile, the title is the name and the body the bio. */
export type ReportedContent = {
  title?: string | null;
  body: string | null;
  photoKeys?: string[];
  /** What led up to a reported message, oldest first. */
  earlier?: EarlierMessage[];
};

export const newReportSchema = object({
  id: uuid().optional(),
  targetType: choice(REPORT_TARGETS),
  targetId: uuid(),
  category: choice(REPORT_CATEGORIES).optional(),
  reason: text({ most: MOST_CHARACTERS.reportReason, missing: 'Please say what is wrong.' }),
});

export type NewReport = InferType<typeof newReportSchema>;
