import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import { blocks } from '../features/moderation/tables';

/** A member's id: a value, a column or a placeholder. */
export type MemberRef = string | SQLWrapper;

export function hasBlocked(blocker: MemberRef, blocked: MemberRef): SQL<boolean> {
  return sql`exists (select 1 from ${blocks} b where b.blocker_id = ${blocker} and b.blocked_id = ${blocked})`;
}

/** Messages and Discover stop both ways. Posts and comments are kept only from the blocker. */
export function blockedEitherWay(one: MemberRef, other: MemberRef): SQL<boolean> {
  return sql`(${hasBlocked(one, other)} or ${hasBlocked(other, one)})`;
}
