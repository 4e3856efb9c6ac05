import { NAMELESS } from '@sunpatch/rules/community/members';
import type { Byline, PublicProfile } from '@sunpatch/rules/community/members';
import { sql } from 'drizzle-orm';
import type { AnyColumn, SQL } from 'drizzle-orm';

import { profiles } from '../features/accounts/tables';

/** `profiles`, or an alias of it. Where a left join finds no row, the member is a deleted one. */
type Profiles = Record<keyof typeof profiles.$inferSelect, AnyColumn>;

function publicName(of: Profiles = profiles): SQL<string> {
  return sql<string>`case
    when ${of.id} is null then ${NAMELESS.deleted}
    when ${of.hidden} then ${NAMELESS.hidden}
    else coalesce(${of.displayName}, ${NAMELESS.unnamed}) end`.inlineParams();
}

export function byline(of: Profiles = profiles): SQL<Byline> {
  return sql`json_build_object(
    'id', ${of.id}, 'displayName', ${publicName(of)}, 'isExpert', ${of.isExpert} is true)`;
}

/** The fields to select wherever one member is shown to another. */
export function publicProfile(of: Profiles = profiles): {
  [Field in keyof PublicProfile]: SQL<PublicProfile[Field]>;
} {
  const isOpen = sql`${of.discoverable} and not ${of.hidden}`;
  return {
    id: sql`${of.id}`,
    displayName: publicName(of),
    isExpert: sql`${of.isExpert} is true`,
    bio: sql`case when not ${of.hidden} then ${of.bio} end`,
    stage: sql`case when ${isOpen} then ${of.stage} end`,
    conditions: sql`case when ${isOpen} then ${of.conditions} else '{}' end`,
  };
}
