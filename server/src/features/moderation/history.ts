import type { RecordedAction } from '@sunpatch/rules/moderation/queue';
import type { Paged } from '@sunpatch/rules/paging';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { mayJudge } from '../../access/moderators';
import { byline } from '../../access/publicProfiles';
import type { Queries } from '../../db/connect';
import { beyond, PAGE_SIZE, toPage } from '../../db/paging';
import type { Place } from '../../db/paging';
import { profiles } from '../accounts/tables';
import { standingOf } from './reportTargets';
import { moderatorActions, reports } from './tables';

const undoers = alias(profiles, 'undoers');
const { id, action, targetType, targetId, reportId, createdAt, undoneAt } = moderatorActions;

function selectActions(
  db: Queries,
  moderatorId: string,
  where: SQL | undefined,
): Promise<RecordedAction[]> {
  return db
    .select({
      ...{ id, action, targetType, targetId, reportId, createdAt, undoneAt },
      ...standingOf(moderatorActions),
      moderator: byline(),
      undoneBy: sql<
        RecordedAction['undoneBy']
      >`case when ${undoneAt} is not null then ${byline(undoers)} end`,
      content: reports.content,
    })
    .from(moderatorActions)
    .leftJoin(profiles, eq(profiles.id, moderatorActions.moderatorId))
    .leftJoin(undoers, eq(undoers.id, moderatorActions.undoneBy))
    .leftJoin(reports, eq(reports.id, reportId))
    .where(and(mayJudge(moderatorId, moderatorActions), where))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_SIZE + 1);
}

export async function listActions(
  db: Queries,
  moderatorId: string,
  place: Place | undefined,
): Promise<Paged<RecordedAction>> {
  const rows = await selectActions(
    db,
    moderatorId,
    beyond('newestFirst', { at: createdAt, id }, place),
  );
  return toPage(rows, (row) => ({ at: row.createdAt, id: row.id }));
}

export async function readAction(
  db: Queries,
  moderatorId: string,
  actionId: string,
): Promise<RecordedAction> {
  const [recorded] = await selectActions(db, moderatorId, eq(id, actionId));
  if (!recorded) throw Refusal.notFound('that action');
  return recorded;
}
