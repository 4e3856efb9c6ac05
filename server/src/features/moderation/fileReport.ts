import type { FiledReport, NewReport } from '@sunpatch/rules/moderation/reports';
import { and, eq } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { requireReportable } from '../../access/reportable';
import type { Database, Queries } from '../../db/connect';
import { takeTurn } from '../../db/locks';
import { isRetry } from '../../db/retries';
import { spendAllowance } from '../allowances/spend';
import type { Allowance } from '../allowances/spend';
import { FILED_REPORT, IS_OPEN, isAbout } from './reportTargets';
import { reports } from './tables';

const REPORTS: Allowance = {
  name: 'reports',
  most: 60,
  hours: 24,
  refusal: (wait) => `You’ve sent a lot of reports today. You can send another in ${wait}.`,
};

async function findReport(tx: Queries, ...where: SQL[]): Promise<FiledReport | undefined> {
  const [report] = await tx
    .select(FILED_REPORT)
    .from(reports)
    .where(and(...where));
  return report;
}

/** Keeps the content as it stands, so that editing or deleting it hides nothing from moderators. */
export function fileReport(
  db: Database,
  reporterId: string,
  { id = randomUUID(), category = 'other', reason, ...target }: NewReport,
): Promise<FiledReport> {
  return db.transaction(async (tx) => {
    await takeTurn(tx, `reporter:${reporterId}`);
    if (await isRetry(tx, reports, reports.reporterId, { id, memberId: reporterId })) {
      return (await findReport(tx, eq(reports.id, id)))!;
    }
    const { subjectId, ...content } = await requireReportable(tx, reporterId, target);
    const identical = await findReport(
      tx,
      IS_OPEN,
      isAbout(reports, target),
      eq(reports.reporterId, reporterId),
      eq(reports.category, category),
      eq(reports.reason, reason),
      eq(reports.content, content),
    );
    if (identical) return identical;

    await spendAllowance(tx, REPORTS, reporterId);
    const [filed] = await tx
      .insert(reports)
      .values({ id, reporterId, ...target, subjectId, category, reason, content })
      .returning(FILED_REPORT);
    return filed!;
  });
}
