import type { ReportGroup } from '@sunpatch/rules/moderation/queue';
import type { Paged } from '@sunpatch/rules/paging';
import { and, count, desc, eq, sql } from 'drizzle-orm';

import { mayJudge } from '../../access/moderators';
import { byline } from '../../access/publicProfiles';
import type { Queries } from '../../db/connect';
import { beyond, PAGE_SIZE, toPage } from '../../db/paging';
import type { Place } from '../../db/paging';
import { profiles } from '../accounts/tables';
import { FILED_REPORT, IS_OPEN, standingOf } from './reportTargets';
import { reports } from './tables';

const MOST_REPORTS_SHOWN = 10;

const IS_URGENT = sql<boolean>`${reports.category} = 'safety'`;

// A safety report counts as having waited fifty years, so one ordering puts it first and pages all.
const WAITING_SINCE = sql`min(${reports.createdAt})
  - case when bool_or(${IS_URGENT}) then interval '50 years' else interval '0' end`;

function selectRows(db: Queries, moderatorId: string, place: Place | undefined) {
  const targets = db
    .select({
      targetId: reports.targetId,
      waitingSince: sql`${WAITING_SINCE}`.mapWith(reports.createdAt).as('waiting_since'),
      lastReportedAt: sql`max(${reports.createdAt})`
        .mapWith(reports.createdAt)
        .as('last_reported_at'),
      reportCount: count().as('report_count'),
      shown:
        sql`(array_agg(${reports.id} order by ${desc(IS_URGENT)}, ${reports.createdAt}))[1:${MOST_REPORTS_SHOWN}]`.as(
          'shown',
        ),
    })
    .from(reports)
    .where(and(IS_OPEN, mayJudge(moderatorId, reports)))
    .groupBy(reports.targetType, reports.targetId)
    .having(beyond('oldestFirst', { at: WAITING_SINCE, id: reports.targetId }, place))
    .orderBy(WAITING_SINCE, reports.targetId)
    .limit(PAGE_SIZE + 1)
    .as('targets');

  const { waitingSince, lastReportedAt, reportCount, shown } = targets;
  return db
    .select({
      waitingSince,
      group: { ...standingOf(reports), lastReportedAt, reportCount },
      report: { ...FILED_REPORT, reporter: byline(), content: reports.content },
    })
    .from(targets)
    .innerJoin(reports, sql`${reports.id} = any(${shown})`)
    .innerJoin(profiles, eq(profiles.id, reports.reporterId))
    .orderBy(sql`${waitingSince}`, reports.targetId, sql`array_position(${shown}, ${reports.id})`);
}

/** Open reports by target: those about someone's safety first, then the longest waiting. */
export async function listReportGroups(
  db: Queries,
  moderatorId: string,
  place: Place | undefined,
): Promise<Paged<ReportGroup>> {
  const groups = new Map<string, { at: string; group: ReportGroup }>();
  for (const { waitingSince, group, report } of await selectRows(db, moderatorId, place)) {
    const key = report.targetType + report.targetId;
    const urgent = report.category === 'safety';
    const held = groups.get(key) ?? {
      at: waitingSince,
      group: { ...report, ...group, urgent, reports: [] },
    };
    groups.set(key, held);
    held.group.reports = [...held.group.reports, report];
  }
  const page = toPage([...groups.values()], ({ at, group }) => ({ at, id: group.targetId }));
  return { ...page, items: page.items.map(({ group }) => group) };
}
