import type { Profile } from '@sunpatch/rules/accounts/profile';
import type { Match } from '@sunpatch/rules/discover/match';
import type { Paged } from '@sunpatch/rules/paging';
import { and, desc, gt, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { object, string } from 'yup';

import { canDiscover } from '../../access/discovery';
import { publicProfile } from '../../access/publicProfiles';
import type { Database } from '../../db/connect';
import { PAGE_SIZE } from '../../db/paging';
import { profiles } from '../accounts/tables';

export const matchCursorSchema = object({
  cursor: string().matches(/^\d{1,2}_[0-9a-f]{32}$/, 'This is not a cursor from this list.'),
});

// A condition is worth two and the stage one, so the stage only ever breaks a tie.
function closenessTo({ stage, conditions }: Profile): SQL<number> {
  const points = conditions.map((each) => sql`2 * (${each} = any(${profiles.conditions}))::int`);
  return sql`(${sql.join([...points, sql`(${profiles.stage} = ${stage})::int`], sql` + `)})`;
}

export async function listMatches(
  db: Database,
  viewer: Profile,
  cursor?: string,
): Promise<Paged<Match>> {
  const closeness = closenessTo(viewer);
  const [lastCloseness, lastId] = cursor?.split('_') ?? [];
  const isBeyond = sql`(${closeness}, ${profiles.id}) < (${lastCloseness}::int, ${lastId}::uuid)`;
  const rows = await db
    .select({ profile: publicProfile(), closeness })
    .from(profiles)
    .where(and(canDiscover(viewer.id), gt(closeness, 0), isBeyond.if(cursor)))
    .orderBy(desc(closeness), desc(profiles.id))
    .limit(PAGE_SIZE + 1);

  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ profile }) => ({
      ...profile,
      sharedConditions: profile.conditions.filter((each) => viewer.conditions.includes(each)),
      sameStage: profile.stage === viewer.stage,
    })),
    nextCursor: last ? `${last.closeness}_${last.profile.id.replaceAll('-', '')}` : null,
  };
}
