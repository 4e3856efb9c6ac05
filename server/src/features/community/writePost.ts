import { MOST_POSTS_A_DAY } from '@sunpatch/rules/community/posts';
import type { NewPost, PostContent, Reaction } from '@sunpatch/rules/community/posts';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { assertAuthor, assertMayLinkPet, assertMayPost } from '../../access/posts';
import { NOW } from '../../db/columns';
import type { Database, Queries } from '../../db/connect';
import { isRetry } from '../../db/retries';
import type { SessionMember } from '../accounts/sessions';
import { spendAllowance } from '../allowances/spend';
import type { Allowance } from '../allowances/spend';
import { claimPhotos } from '../photos/claim';
import { lockPost } from './readPost';
import type { PostRow } from './readPost';
import { posts, reactions } from './tables';

const POSTS: Allowance = {
  name: 'posts',
  most: MOST_POSTS_A_DAY,
  hours: 24,
  refusal: (wait) =>
    `You’ve reached the limit of ${MOST_POSTS_A_DAY} posts a day. You can post again in ${wait}.`,
};

async function checkContent(
  tx: Queries,
  member: SessionMember,
  { type, petId, photoKeys = [] }: PostContent,
  stored?: PostRow,
): Promise<void> {
  assertMayPost(member, type);
  if (petId && petId !== stored?.petId) await assertMayLinkPet(tx, member, petId);
  const added = photoKeys.filter((key) => !stored?.photoKeys.includes(key));
  await claimPhotos(tx, member.id, added, 'photoKeys');
}

/** Resolves to the post's id. */
export function publishPost(
  db: Database,
  member: SessionMember,
  { id = randomUUID(), ...content }: NewPost,
): Promise<string> {
  return db.transaction(async (tx) => {
    if (await isRetry(tx, posts, posts.authorId, { id, memberId: member.id })) return id;
    await checkContent(tx, member, content);
    await spendAllowance(tx, POSTS, member.id);
    await tx.insert(posts).values({ ...content, id, authorId: member.id });
    return id;
  });
}

export function editPost(
  db: Database,
  member: SessionMember,
  id: string,
  change: Partial<PostContent>,
): Promise<void> {
  return db.transaction(async (tx) => {
    const stored = await lockPost(tx, member.id, id);
    assertAuthor(member, stored.authorId);
    const edited = { ...stored, ...change };
    if (isDeepStrictEqual(edited, stored)) return;
    await checkContent(tx, member, edited, stored);
    await tx
      .update(posts)
      .set({ ...change, editedAt: NOW })
      .where(eq(posts.id, id));
  });
}

export function deletePost(db: Database, member: SessionMember, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    assertAuthor(member, (await lockPost(tx, member.id, id)).authorId);
    await tx.delete(posts).where(eq(posts.id, id));
  });
}

export function setReaction(
  db: Database,
  reaction: { postId: string; userId: string; kind: Reaction },
  on: boolean,
): Promise<void> {
  const { postId, userId, kind } = reaction;
  return db.transaction(async (tx) => {
    await lockPost(tx, userId, postId);
    const isOwn = and(eq(reactions.postId, postId), eq(reactions.userId, userId));
    if (on) await tx.insert(reactions).values(reaction).onConflictDoNothing();
    else await tx.delete(reactions).where(and(isOwn, eq(reactions.kind, kind)));
  });
}
