import { Refusal } from '@sunpatch/rules/refusals';
import { and, count, eq, gt, inArray, sql } from 'drizzle-orm';

import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import { takeTurn } from '../../db/locks';
import { allowanceUses } from './tables';

export type Allowance = {
  name: string;
  most: number;
  hours: number;
  /** `wait` reads like "12 minutes" or "3 hours". */
  refusal: (wait: string) => string;
};

function describeWait(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  const [amount, unit] = minutes < 90 ? [minutes, 'minute'] : [Math.ceil(minutes / 60), 'hour'];
  return amount.toLocaleString('en', { style: 'unit', unit, unitDisplay: 'long' });
}

/** Throws a `rate_limited` refusal if `subject` has no use of `allowance` left. Consumes nothing. */
export async function assertAllowanceAvailable(
  db: Queries,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  const [usage] = await db
    .select({
      useCount: count(),
      retryAfterSeconds: sql<number>`ceil(extract(epoch from min(${allowanceUses.expiresAt}) - now()))::int`,
    })
    .from(allowanceUses)
    .where(
      and(
        eq(allowanceUses.subject, subject),
        eq(allowanceUses.name, allowance.name),
        gt(allowanceUses.expiresAt, NOW),
      ),
    );
  const { useCount, retryAfterSeconds } = usage!;
  if (useCount < allowance.most) return;
  const message = allowance.refusal(describeWait(retryAfterSeconds));
  throw new Refusal('rate_limited', message, { retryAfterSeconds });
}

/**
 * Consumes one use of a rolling-window limit and returns its id, or throws `rate_limited`. Pass
 * the transaction that does the work: concurrent requests are serialized, and a rollback refunds it.
 */
export async function spendAllowance(
  tx: Queries,
  allowance: Allowance,
  subject: string,
): Promise<number> {
  const { name, hours } = allowance;
  await takeTurn(tx, `${name}:${subject}`);
  await assertAllowanceAvailable(tx, allowance, subject);
  const [use] = await tx
    .insert(allowanceUses)
    .values({ name, subject, expiresAt: sql`now() + make_interval(hours => ${hours})` })
    .returning({ id: allowanceUses.id });
  return use!.id;
}

/** Gives back uses whose work failed after their transaction. */
export async function refundAllowances(db: Queries, useIds: number[]): Promise<void> {
  await db.delete(allowanceUses).where(inArray(allowanceUses.id, useIds));
}
