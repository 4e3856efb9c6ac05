import type { Byline } from '../community/members';
import type { FiledReport, ReportedContent, ReportTarget } from './reports';

export const MODERATOR_ACTIONS = ['hide', 'dismiss', 'suspend'] as const;

export type ModeratorAction = (typeof MODERATOR_ACTIONS)[number];

/** How a reported thing, and the member who wrote it, stand now. */
export type TargetStanding = ReportTarget & {
  state: 'shown' | 'hidden' | 'deleted';
  subject: { id: string; displayName: string; suspended: boolean } | null;
};

export type QueuedReport = FiledReport & { reporter: Byline; content: ReportedContent };

/** One target's first open report, with the others that it has gathered. */
export type ReportGroup = QueuedReport &
  TargetStanding & {
    urgent: boolean;
    reportCount: number;
    lastReportedAt: string;
    reports: QueuedReport[];
  };

export type RecordedAction = TargetStanding & {
  id: string;
  action: ModeratorAction;
  moderator: Byline;
  createdAt: string;
  undoneAt: string | null;
  undoneBy: Byline | null;
  /** Both are null once the member who reported it has deleted their account. */
  reportId: string | null;
  content: ReportedContent | null;
};
