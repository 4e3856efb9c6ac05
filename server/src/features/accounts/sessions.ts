import type { Profile } from '@sunpatch/rules/accounts/profile';
import { and, eq, sql } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';

import { NOW } from '../../db/columns';
import type { Database, Queries } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { profiles, sessions } from './tables';

/** The profile fields that access checks need. Every request reads them. */
export type SessionMember = Pick<Profile, 'id' | 'isExpert' | 'isModerator' | 'suspended'>;

export type Session = { member: SessionMember; tokenHash: string };

export const SESSION_IS_LIVE = sql`${sessions.lastUsedAt} > now() - interval '90 days'`;

const sessionByHash = prepared((db) =>
  db
    .select({
      id: profiles.id,
      isExpert: profiles.isExpert,
      isModerator: profiles.isModerator,
      suspended: profiles.suspended,
      // Updating `lastUsedAt` on every request would turn each read into a write.
      isRenewalDue: sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 hour'`,
    })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.memberId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), SESSION_IS_LIVE))
    .prepare('session_by_hash'),
);

export async function beginSession(db: Queries, memberId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({ tokenHash: hash('sha256', token), memberId });
  return token;
}

export async function findSession(db: Database, token: string): Promise<Session | null> {
  const tokenHash = hash('sha256', token);
  const [row] = await sessionByHash(db).execute({ tokenHash });
  if (!row) return null;

  const { id, isExpert, isModerator, suspended, isRenewalDue } = row;
  if (isRenewalDue) {
    await db.update(sessions).set({ lastUsedAt: NOW }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { member: { id, isExpert, isModerator, suspended }, tokenHash };
}
