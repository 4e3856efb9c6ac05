import type { PostTitle } from '@sunpatch/rules/community/posts';
import { Refusal } from '@sunpatch/rules/refusals';
import { and, eq, getTableColumns, inArray, not, sql } from 'drizzle-orm';

import { visibleTo } from '../../access/posts';
import type { Database, Queries } from '../../db/connect';
import { prepared } from '../../db/prepared';
import { profiles } from '../accounts/tables';
import { postJson } from './postJson';
import { posts } from './tables';

const { words: _words, ...POST_COLUMNS } = getTableColumns(posts);

export type PostRow = Omit<typeof posts.$inferSelect, 'words'>;

const postById = prepared((db) => {
  const viewer = sql.placeholder('viewer');
  return db
    .select({ json: postJson(viewer) })
    .from(posts)
    .leftJoin(profiles, eq(profiles.id, posts.authorId))
    .where(and(eq(posts.id, sql.placeholder('id')), visibleTo(viewer, posts)))
    .prepare('post_by_id');
});

function found<Row>([row]: Row[]): Row {
  if (!row) throw Refusal.notFound('that post');
  return row;
}

/** A post as JSON text. */
export async function readPost(db: Database, viewer: string, id: string): Promise<string> {
  return found(await postById(db).execute({ viewer, id })).json;
}

/**
 * Every change to a post, its reactions or its comments takes this lock first. The count triggers
 * would otherwise take it last, and could deadlock with the post's deletion.
 */
export async function lockPost(tx: Queries, viewer: string, id: string): Promise<PostRow> {
  // The same lock order as `deleteAccount`: the profile, then the post.
  await tx
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.id, viewer))
    .for('key share');
  return found(
    await tx
      .select(POST_COLUMNS)
      .from(posts)
      .where(and(eq(posts.id, id), visibleTo(viewer, posts)))
      .for('no key update'),
  );
}

/** For pins, which a hidden post leaves even for its author. */
export function readTitles(db: Queries, viewer: string, ids: string[]): Promise<PostTitle[]> {
  return db
    .select({ id: posts.id, title: posts.title })
    .from(posts)
    .where(and(inArray(posts.id, ids), not(posts.hidden), visibleTo(viewer, posts)));
}
