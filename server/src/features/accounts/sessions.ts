import type { Profile } from '@sunpatch/rules/accounts/profile';
import { and, eq, sql } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';

import { NOW } from '../../db/columns';
import type { Database, Queries } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { profiles, sessions } from './tables';

export type Session = { member: Profile; tokenHash: string };

export const SESSION_IS_LIVE = sql`${sessions.lastUsedAt} > now() - interval '90 days'`;

const sessionByHash = prepared((db) =>
  db
    .select({
      member: profiles,
      // Noting every use would turn each read into a write.
      needsNoting: sql<boolean>`${sessions.lastUsedAt} < now() - interval '1 hour'`,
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
  const [found] = await sessionByHash(db).execute({ tokenHash });
  if (!found) return null;
  if (found.needsNoting) {
    await db.update(sessions).set({ lastUsedAt: NOW }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { member: found.member, tokenHash };
}
