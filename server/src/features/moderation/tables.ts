import { MODERATOR_ACTIONS } from '@sunpatch/rules/moderation/queue';
import {
  REPORT_CATEGORIES,
  REPORT_STATUSES,
  REPORT_TARGETS,
} from '@sunpatch/rules/moderation/reports';
import type { ReportedContent } from '@sunpatch/rules/moderation/reports';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../../db/columns';
import { profiles } from '../accounts/tables';

export const reportTargetEnum = pgEnum('report_target', REPORT_TARGETS);
export const reportStatusEnum = pgEnum('report_status', REPORT_STATUSES);
export const moderatorActionEnum = pgEnum('moderator_action', MODERATOR_ACTIONS);

const goesWithMember = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });
const outlivesMember = () => uuid().references(() => profiles.id, { onDelete: 'set null' });

const targetColumns = () => ({
  targetType: reportTargetEnum().notNull(),
  targetId: uuid().notNull(),
  /** The member who wrote it, or whose profile it is. */
  subjectId: outlivesMember(),
});

export const blocks = pgTable(
  'blocks',
  {
    blockerId: goesWithMember(),
    blockedId: goesWithMember(),
    createdAt: instant().notNull().default(NOW),
  },
  (t) => [
    primaryKey({ columns: [t.blockerId, t.blockedId] }),
    index('blocks_newest').on(t.blockerId, t.createdAt, t.blockedId),
    index('blocks_blocked').on(t.blockedId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: goesWithMember(),
    ...targetColumns(),
    category: text({ enum: REPORT_CATEGORIES }).notNull(),
    reason: text().notNull(),
    content: jsonb().$type<ReportedContent>().notNull(),
    status: reportStatusEnum().notNull().default('open'),
    /** The action that closed it. Undoing that action opens it again. */
    closedBy: uuid(),
    createdAt: instant().notNull().default(NOW),
  },
  (t) => [
    index('reports_open')
      .on(t.targetId)
      .where(sql`status = 'open'`),
    index('reports_reporter').on(t.reporterId),
    index('reports_subject').on(t.subjectId),
    index('reports_closed_by').on(t.closedBy),
    index('reports_photos').using('gin', sql`(content -> 'photoKeys')`),
  ],
);

/** Outlives its report, so that a suspension can still be lifted after the reporter has left. */
export const moderatorActions = pgTable(
  'moderator_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    action: moderatorActionEnum().notNull(),
    moderatorId: outlivesMember(),
    reportId: uuid().references(() => reports.id, { onDelete: 'set null' }),
    ...targetColumns(),
    createdAt: instant().notNull().default(NOW),
    undoneAt: instant(),
    undoneBy: outlivesMember(),
  },
  (t) => [
    index('moderator_actions_newest').on(t.createdAt, t.id),
    index('moderator_actions_target').on(t.targetId),
    index('moderator_actions_subject').on(t.subjectId),
    index('moderator_actions_report').on(t.reportId),
  ],
);
