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

/**
 * Takes one use of a rolling limit, or refuses. Call it inside the transaction that does the
 * work: parallel requests then take turns, and work that fails costs nothing.
 */
export async function spendAllowance(
  tx: Queries,
  allowance: Allowance,
  subject: string,
): Promise<number> {
  const { name, most, hours } = allowance;
  await takeTurn(tx, `${name}:${subject}`);
  const [held] = await tx
    .select({
      uses: count(),
      seconds: sql<number>`ceil(extract(epoch from min(${allowanceUses.expiresAt}) - now()))::int`,
    })
    .from(allowanceUses)
    .where(
      and(
        eq(allowanceUses.subject, subject),
        eq(allowanceUses.name, name),
        gt(allowanceUses.expiresAt, NOW),
      ),
    );
  if (held && held.uses >= most) {
    throw new Refusal('rate_limited', allowance.refusal(describeWait(held.seconds)), {
      retryAfterSeconds: held.seconds,
    });
  }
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
