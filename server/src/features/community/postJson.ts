import type { Post } from '@sunpatch/rules/community/posts';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import type { MemberRef } from '../../access/blocks';
import { PET_IS_LINKED } from '../../access/posts';
import { byline } from '../../access/publicProfiles';
import { formatInstant } from '../../db/columns';
import { blocks } from '../moderation/tables';
import { pets } from '../pets/tables';
import { comments, posts, reactions } from './tables';

function ofLinkedPet(value: SQLWrapper): SQL {
  return sql`case when ${posts.petId} is not null then (select ${value} from ${pets} where ${PET_IS_LINKED}) end`;
}

/**
 * `blockedIds` is uncorrelated and sits in a `filter`, so PostgreSQL hashes it once per statement
 * instead of joining it for each post. A `viewer` with no blocks reads no comments.
 */
function countBlockedComments(viewer: MemberRef): SQL {
  const blockedIds = sql`(select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewer})`;
  return sql`case when exists ${blockedIds}
    then (select count(*) filter (where ${comments.authorId} in ${blockedIds})
      from ${comments} where ${comments.postId} = ${posts.id} and not ${comments.hidden})
    else 0 end`;
}

/**
 * A `Post` as JSON text, from `posts` joined to its author's profile. PostgreSQL writes it, and
 * the server passes it on without parsing it.
 */
export function postJson(viewer: MemberRef): SQL<string> {
  const fields: Record<keyof Post, SQLWrapper> = {
    id: posts.id,
    author: byline(),
    type: posts.type,
    condition: posts.condition,
    title: posts.title,
    body: posts.body,
    photoKeys: posts.photoKeys,
    petId: sql`case when ${posts.authorId} = ${viewer} then ${ofLinkedPet(pets.petId)} end`,
    pet: ofLinkedPet(
      sql`json_build_object('name', ${pets.name}, 'species', ${pets.species}, 'photoKey', ${pets.photoKey})`,
    ),
    hidden: posts.hidden,
    thankCount: posts.thankCount,
    metooCount: posts.metooCount,
    commentCount: sql`${posts.commentCount} - ${countBlockedComments(viewer)}`,
    myReactions: sql`array(select ${reactions.kind} from ${reactions}
      where ${reactions.postId} = ${posts.id} and ${reactions.userId} = ${viewer})`,
    createdAt: formatInstant(posts.createdAt),
    editedAt: formatInstant(posts.editedAt),
    asOf: sql`(select ${formatInstant(sql`statement_timestamp()`)})`,
  };
  const named = Object.entries(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(post)::text from (select ${sql.join(named, sql`, `)}) post)`;
}
