import type { PostType } from '@sunpatch/rules/community/posts';
import { Refusal } from '@sunpatch/rules/refusals';
import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';

import type { Queries } from '../db/connect';
import type { SessionMember } from '../features/accounts/sessions';
import { posts } from '../features/community/tables';
import type { comments } from '../features/community/tables';
import { pets } from '../features/pets/tables';
import { streamMembers } from '../features/sync/tables';
import { hasBlocked } from './blocks';
import type { MemberRef } from './blocks';
import { holdsStream, requirePet } from './streams';

/** Hidden writing shows only to its author, and nobody's shows to a member who blocked them. */
export function visibleTo(
  viewer: MemberRef,
  writing: typeof posts | typeof comments,
): SQL<boolean> {
  return sql`((not ${writing.hidden} or ${writing.authorId} = ${viewer})
    and not ${hasBlocked(viewer, writing.authorId)})`;
}

/** Joins a post to its pet, for as long as the author holds that pet. */
export const PET_IS_LINKED = sql`${pets.petId} = ${posts.petId}
  and exists (select 1 from ${streamMembers} where ${holdsStream(posts.authorId, posts.petId)})`;

/** Whether a post that the viewer may see shows this photo, as its own or as its pet's. */
export function photoIsPosted(viewer: MemberRef, key: string | SQLWrapper): SQL<boolean> {
  const visible = visibleTo(viewer, posts);
  const inPost = sql`select 1 from ${posts} where ${posts.photoKeys} @> array[${key}::uuid] and ${visible}`;
  const ofPet = sql`select 1 from ${pets} join ${posts} on ${PET_IS_LINKED}
    where ${pets.photoKey} = ${key} and ${visible}`;
  return sql`(exists (${inPost}) or exists (${ofPet}))`;
}

export function assertMayPost(member: SessionMember, type: PostType): void {
  if (type !== 'expert_tip' || member.isExpert) return;
  throw new Refusal('forbidden', 'Only expert contributors can post expert tips.');
}

/** Linking makes a pet's name and photo public, which is not for a carer to decide. */
export async function assertMayLinkPet(
  db: Queries,
  member: SessionMember,
  petId: string,
): Promise<void> {
  await requirePet(db, member.id, petId, 'owner');
}

export function assertAuthor(member: SessionMember, authorId: string | null): void {
  if (authorId === member.id) return;
  throw new Refusal('forbidden', 'Only the member who wrote that can change it.');
}
