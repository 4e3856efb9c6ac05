import { STAGES } from '@sunpatch/rules/accounts/profile';
import type { Profile } from '@sunpatch/rules/accounts/profile';
import type { Match } from '@sunpatch/rules/discover/match';
import type { Paged } from '@sunpatch/rules/paging';
import { desc, sql } from 'drizzle-orm';
import { object, string } from 'yup';

import { canDiscover } from '../../access/discovery';
import { publicProfile } from '../../access/publicProfiles';
import type { Database } from '../../db/connect';
import { fixedLimit, PAGE_SIZE } from '../../db/paging';
import { prepared } from '../../db/prepared';
import { profiles } from '../accounts/tables';
import { buildConditionMask, listMasksSharing } from './conditionMask';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** A cursor is the score and the id of the previous page's last match. */
export const matchCursorSchema = object({
  cursor: string().matches(/^\d{1,2}_[0-9a-f]{32}$/, 'This is not a cursor from this list.'),
});

/** A shared condition scores 2 and the same stage 1, so the stage only breaks ties. */
function getScore(match: Pick<Match, 'sharedConditions' | 'sameStage'>): number {
  return 2 * match.sharedConditions.length + Number(match.sameStage);
}

// Reads at most one page of `profiles_discover` per stage and mask, whatever the table's size.
const prepareMatchQuery = prepared((db) => {
  const rowLimit = fixedLimit(PAGE_SIZE + 1);
  const matchIds = sql`select candidate.id
    from unnest(${sql.placeholder('stages')}::stage[]) as target_stage,
      unnest(${sql.placeholder('masks')}::int[]) as target_mask,
      lateral (select ${profiles.id} from ${profiles}
        where ${profiles.stage} = target_stage
          and ${buildConditionMask(profiles.conditions)} = target_mask
          and ${profiles.id} < ${sql.placeholder('beforeId')}
          and ${canDiscover(sql.placeholder('viewerId'))}
        order by ${profiles.id} desc limit ${rowLimit}) as candidate
    order by candidate.id desc limit ${rowLimit}`;
  return db
    .select(publicProfile())
    .from(profiles)
    .where(sql`${profiles.id} = any(array(${matchIds}))`)
    .orderBy(desc(profiles.id))
    .prepare('discover_matches');
});

async function listMatchesWithScore(
  db: Database,
  viewer: Profile,
  score: number,
  beforeId: string,
): Promise<Match[]> {
  const sameStage = score % 2 === 1;
  const rows = await prepareMatchQuery(db).execute({
    stages: sameStage ? [viewer.stage] : STAGES.filter((stage) => stage !== viewer.stage),
    masks: listMasksSharing(viewer.conditions, Math.floor(score / 2)),
    beforeId,
    viewerId: viewer.id,
  });
  return rows.map((profile) => ({
    ...profile,
    sharedConditions: profile.conditions.filter((name) => viewer.conditions.includes(name)),
    sameStage,
  }));
}

/** Returns a page of matches, ordered by descending score and then descending id. */
export async function listMatches(
  db: Database,
  viewer: Profile,
  cursor?: string,
): Promise<Paged<Match>> {
  const maxScore = getScore({ sharedConditions: viewer.conditions, sameStage: true });
  const [cursorScore = maxScore, cursorId = MAX_UUID] = cursor ? cursor.split('_') : [];
  const startScore = Math.min(Number(cursorScore), maxScore);

  const matches: Match[] = [];
  for (let score = startScore; score > 0 && matches.length <= PAGE_SIZE; score -= 1) {
    const beforeId = score === startScore ? cursorId : MAX_UUID;
    matches.push(...(await listMatchesWithScore(db, viewer, score, beforeId)));
  }

  const lastMatch = matches.length > PAGE_SIZE ? matches[PAGE_SIZE - 1] : undefined;
  return {
    items: matches.slice(0, PAGE_SIZE),
    nextCursor: lastMatch ? `${getScore(lastMatch)}_${lastMatch.id.replaceAll('-', '')}` : null,
  };
}
