import { sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';

import { profiles } from '../features/accounts/tables';
import { hasBlocked } from './blocks';
import type { MemberRef } from './blocks';

const { id, displayName, discoverable, suspended, hidden } = profiles;

export function canDiscover(viewerId: MemberRef): SQL {
  // Written apart, each block test becomes one join instead of a lookup for every member.
  return sql`(${discoverable} and not ${suspended} and not ${hidden}
    and ${displayName} is not null and ${id} <> ${viewerId}
    and not ${hasBlocked(viewerId, id)} and not ${hasBlocked(id, viewerId)})`;
}
