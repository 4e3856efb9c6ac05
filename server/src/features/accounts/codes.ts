import { CODE_MINUTES } from '@sunpatch/rules/accounts/signIn';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { randomInt } from 'node:crypto';

import { computeHmac } from '../../computeHmac';
import { NOW } from '../../db/columns';
import type { Queries } from '../../db/connect';
import type { ServerParts } from '../../parts';
import { refundAllowances, spendAllowance } from '../allowances/spend';
import type { Allowance } from '../allowances/spend';
import { allowanceUses } from '../allowances/tables';
import { emailedCodes } from './tables';

const MOST_TRIES = 5;

const refusal = (wait: string): string =>
  `We’ve sent several codes already. You can ask for another in ${wait}.`;
const HOURLY: Allowance = { name: 'code_hourly', most: 5, hours: 1, refusal };
const DAILY: Allowance = { name: 'code_daily', most: 15, hours: 24, refusal };
const PER_CLIENT: Allowance = { name: 'code_client', most: 100, hours: 1, refusal };

const PURPOSES = {
  signIn: { subject: 'Your Sunpatch code', opening: 'Your Sunpatch code is' },
  deletion: {
    subject: 'Your code to delete your Sunpatch account',
    opening: 'The code that deletes your Sunpatch account for good is',
  },
};

/** A code does only what its email said that it would. */
type Purpose = keyof typeof PURPOSES;

function wrongCode(message: string): Refusal {
  return new Refusal('wrong_code', message, { fields: { code: message } });
}

export async function sendCode(
  parts: ServerParts,
  email: string,
  client: string,
  purpose: Purpose = 'signIn',
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const emailHash = computeHmac(parts.settings, email);
  const useIds = await parts.db.transaction(async (tx) => [
    await spendAllowance(tx, PER_CLIENT, computeHmac(parts.settings, client)),
    await spendAllowance(tx, DAILY, emailHash),
    await spendAllowance(tx, HOURLY, emailHash),
  ]);

  const { subject, opening } = PURPOSES[purpose];
  try {
    await parts.mailer.send({
      to: email,
      subject,
      text: `${opening} ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. Please don’t share it with anyone. If you didn’t ask for it, you can ignore this email.\n`,
    });
  } catch (error) {
    await refundAllowances(parts.db, useIds);
    throw error;
  }

  // Stored only once sent: otherwise each refunded request would allow five more guesses.
  const codeRow = {
    codeHash: computeHmac(parts.settings, `${purpose} ${email} ${code}`),
    tries: 0,
    expiresAt: sql`now() + make_interval(mins => ${CODE_MINUTES})`,
  };
  await parts.db
    .insert(emailedCodes)
    .values({ emailHash, ...codeRow })
    .onConflictDoUpdate({ target: emailedCodes.emailHash, set: codeRow });
}

/** Uses up the code, or refuses. Each step is one statement, so parallel guesses all count. */
export async function redeemCode(
  parts: ServerParts,
  email: string,
  code: string,
  purpose: Purpose = 'signIn',
): Promise<void> {
  const ofAddress = eq(emailedCodes.emailHash, computeHmac(parts.settings, email));
  const tried = await parts.db
    .update(emailedCodes)
    .set({ tries: sql`${emailedCodes.tries} + 1` })
    .where(and(ofAddress, gt(emailedCodes.expiresAt, NOW), lt(emailedCodes.tries, MOST_TRIES)));
  if (tried.rowCount === 0) throw wrongCode('That code has expired. Please ask for a new one.');

  const used = await parts.db
    .delete(emailedCodes)
    .where(
      and(
        ofAddress,
        eq(emailedCodes.codeHash, computeHmac(parts.settings, `${purpose} ${email} ${code}`)),
      ),
    );
  if (used.rowCount === 0)
    throw wrongCode('That code doesn’t match. Please check the newest email.');
}

export async function forgetAddress(parts: ServerParts, tx: Queries, email: string): Promise<void> {
  const emailHash = computeHmac(parts.settings, email);
  await tx.delete(emailedCodes).where(eq(emailedCodes.emailHash, emailHash));
  await tx.delete(allowanceUses).where(eq(allowanceUses.subject, emailHash));
}
