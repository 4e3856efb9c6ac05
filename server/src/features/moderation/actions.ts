import type { ModeratorAction, RecordedAction } from '@sunpatch/rules/moderation/queue';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { mayJudge } from '../../access/moderators';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import { takeTurn } from '../../db/locks';
import type { ServerParts } from '../../parts';
import { announce, enforce } from './enforce';
import { readAction } from './history';
import { IS_OPEN, isAbout } from './reportTargets';
import { moderatorActions, reports } from './tables';

type ReportRow = typeof reports.$inferSelect;

type Decision = {
  moderatorId: string;
  reportId: string;
  action: ModeratorAction;
  /** Reports that came in after this stay open, since the moderator hasn't read them. */
  seenUntil?: string;
};

/** Moderators are few, so all their decisions take turns, and none can cross another. */
async function decide(
  parts: ServerParts,
  moderatorId: string,
  work: (tx: Queries) => Promise<string>,
): Promise<RecordedAction> {
  const recorded = await parts.db.transaction(async (tx) => {
    await takeTurn(tx, 'moderation');
    return readAction(tx, moderatorId, await work(tx));
  });
  await announce(parts, recorded);
  return recorded;
}

// A thing is hidden once and a member suspended once, so that one Undo lifts it.
function isSameMeasure(action: ModeratorAction, report: ReportRow): SQL | null {
  if (action === 'hide') return isAbout(moderatorActions, report);
  if (action === 'suspend') return eq(moderatorActions.subjectId, report.subjectId!);
  return report.closedBy === null ? null : eq(moderatorActions.id, report.closedBy);
}

async function record(
  tx: Queries,
  { moderatorId, action }: Decision,
  report: ReportRow,
): Promise<string> {
  const same = isSameMeasure(action, report);
  const stands = and(eq(moderatorActions.action, action), isNull(moderatorActions.undoneAt));
  const [standing] = same ? await tx.select().from(moderatorActions).where(and(same, stands)) : [];
  if (standing) return standing.id;

  const { id: reportId, targetType, targetId, subjectId } = report;
  const [recorded] = await tx
    .insert(moderatorActions)
    .values({ action, moderatorId, reportId, targetType, targetId, subjectId })
    .returning();
  return recorded!.id;
}

/** Acts on a report, and closes the others about the same thing. Safe to repeat. */
export function takeAction(parts: ServerParts, decision: Decision): Promise<RecordedAction> {
  const { moderatorId, reportId, action, seenUntil } = decision;
  return decide(parts, moderatorId, async (tx) => {
    const [report] = await tx
      .select()
      .from(reports)
      .where(and(eq(reports.id, reportId), mayJudge(moderatorId, reports)));
    if (!report) throw Refusal.notFound('that report');
    if (action === 'dismiss' && report.status === 'actioned') {
      throw new Refusal(
        'conflict',
        'A moderator has already acted on this. You can undo that in History.',
      );
    }
    const subject = report.subjectId === null ? null : { id: report.subjectId };
    if (!(await enforce(tx, { ...report, action, subject }, true))) {
      const gone = action === 'hide' ? report.targetType : 'account';
      throw new Refusal('conflict', `That ${gone} has been deleted. You can dismiss the report.`);
    }

    const closedBy = await record(tx, decision, report);
    const wasSeen = seenUntil ? lte(reports.createdAt, seenUntil) : undefined;
    await tx
      .update(reports)
      .set({ status: action === 'dismiss' ? 'dismissed' : 'actioned', closedBy })
      .where(and(IS_OPEN, isAbout(reports, report), wasSeen));
    return closedBy;
  });
}

/** Reverses an action, and puts the reports that it closed back in the queue. Safe to repeat. */
export function undoAction(
  parts: ServerParts,
  moderatorId: string,
  id: string,
): Promise<RecordedAction> {
  return decide(parts, moderatorId, async (tx) => {
    const taken = await readAction(tx, moderatorId, id);
    if (taken.undoneAt) return id;
    await enforce(tx, taken, false);
    await tx
      .update(moderatorActions)
      .set({ undoneAt: NOW, undoneBy: moderatorId })
      .where(eq(moderatorActions.id, id));
    await tx
      .update(reports)
      .set({ status: 'open', closedBy: null })
      .where(eq(reports.closedBy, id));
    return id;
  });
}
