import { NAMELESS } from '@sunpatch/rules/community/members';
import type { TargetStanding } from '@sunpatch/rules/moderation/queue';
import { REPORT_TARGETS } from '@sunpatch/rules/moderation/reports';
import type { ReportTarget } from '@sunpatch/rules/moderation/reports';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import { profiles } from '../accounts/tables';
import { comments, posts } from '../community/tables';
import { messages } from '../messages/tables';
import { reports } from './tables';
import type { moderatorActions } from './tables';

type Matter = typeof reports | typeof moderatorActions;

/** Each has an `id` and a `hidden` column. */
export const TARGET_TABLES = {
  post: posts,
  comment: comments,
  message: messages,
  profile: profiles,
};

export const IS_OPEN = sql`${reports.status} = 'open'`;

/** The columns that a report's own author may read. */
export const FILED_REPORT = {
  id: reports.id,
  targetType: reports.targetType,
  targetId: reports.targetId,
  category: reports.category,
  reason: reports.reason,
  status: reports.status,
  createdAt: reports.createdAt,
};

export function isAbout(
  matter: Matter,
  { targetType, targetId }: ReportTarget | Record<keyof ReportTarget, SQLWrapper>,
): SQL {
  return and(eq(matter.targetType, targetType), eq(matter.targetId, targetId))!;
}

/** Fields to select beside a report or an action. Moderators see a name even if it is hidden. */
export function standingOf({ targetType, targetId, subjectId }: Matter): {
  state: SQL<TargetStanding['state']>;
  subject: SQL<TargetStanding['subject']>;
} {
  const isHidden = REPORT_TARGETS.map(
    (type) =>
      sql`when ${type} then (select t.hidden from ${TARGET_TABLES[type]} t where t.id = ${targetId})`,
  );
  return {
    state: sql`case (case ${targetType} ${sql.join(isHidden, sql` `)} end)
      when true then 'hidden' when false then 'shown' else 'deleted' end`,
    subject: sql`(select json_build_object(
      'id', s.id, 'displayName', coalesce(s.display_name, ${NAMELESS.unnamed}), 'suspended', s.suspended
    ) from ${profiles} s where s.id = ${subjectId})`,
  };
}
