import { newCommentSchema } from '@sunpatch/rules/community/comments';
import type { PostComment } from '@sunpatch/rules/community/comments';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import { assertAuthor, visibleTo } from '../../access/posts';
import { byline } from '../../access/publicProfiles';
import type { Queries } from '../../db/connect';
import { beyond, PAGE_SIZE, toPage } from '../../db/paging';
import { isRetry } from '../../db/retries';
import type { Routes } from '../../http/context';
import { readBody, readCursorQuery, readId } from '../../http/input';
import type { ServerParts } from '../../parts';
import { profiles } from '../accounts/tables';
import { spendAllowance } from '../allowances/spend';
import type { Allowance } from '../allowances/spend';
import { lockPost, readPost } from './readPost';
import { comments } from './tables';

const COMMENTS: Allowance = {
  name: 'comments',
  most: 120,
  hours: 1,
  refusal: (wait) => `That’s a lot of comments for one hour. You can comment again in ${wait}.`,
};

function listComments(
  db: Queries,
  viewer: string,
  onPost: string,
  where: SQL | undefined,
): Promise<PostComment[]> {
  const { id, postId, body, hidden, createdAt } = comments;
  return db
    .select({ id, postId, author: byline(), body, hidden, createdAt })
    .from(comments)
    .leftJoin(profiles, eq(profiles.id, comments.authorId))
    .where(and(eq(postId, onPost), visibleTo(viewer, comments), where))
    .orderBy(createdAt, id)
    .limit(PAGE_SIZE + 1);
}

async function readComment(
  db: Queries,
  viewer: string,
  postId: string,
  id: string,
): Promise<PostComment> {
  const [comment] = await listComments(db, viewer, postId, eq(comments.id, id));
  if (!comment) throw Refusal.notFound('that comment');
  return comment;
}

export function commentRoutes(app: Routes, { db }: ServerParts): void {
  app.get('/posts/:id/comments', async (c) => {
    const [viewer, postId] = [c.get('member').id, readId(c)];
    const place = readCursorQuery(c);
    await readPost(db, viewer, postId);
    const later = beyond('oldestFirst', { at: comments.createdAt, id: comments.id }, place);
    const rows = await listComments(db, viewer, postId, later);
    return c.json(toPage(rows, ({ createdAt, id }) => ({ at: createdAt, id })));
  });

  app.post('/posts/:id/comments', async (c) => {
    const [memberId, postId] = [c.get('member').id, readId(c)];
    const { id = randomUUID(), body } = await readBody(c, newCommentSchema);
    const comment = await db.transaction(async (tx) => {
      await lockPost(tx, memberId, postId);
      if (!(await isRetry(tx, comments, comments.authorId, { id, memberId }))) {
        await spendAllowance(tx, COMMENTS, memberId);
        // Stamped under the post's lock, so that no comment lands behind a reader's cursor.
        const createdAt = sql`clock_timestamp()`;
        await tx.insert(comments).values({ id, postId, authorId: memberId, body, createdAt });
      }
      return readComment(tx, memberId, postId, id);
    });
    return c.json(comment, 201);
  });

  app.delete('/posts/:id/comments/:commentId', async (c) => {
    const [member, postId, id] = [c.get('member'), readId(c), readId(c, 'commentId')];
    await db.transaction(async (tx) => {
      await lockPost(tx, member.id, postId);
      assertAuthor(member, (await readComment(tx, member.id, postId, id)).author.id);
      await tx.delete(comments).where(eq(comments.id, id));
    });
    return c.body(null, 204);
  });
}
