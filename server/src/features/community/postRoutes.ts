import {
  MOST_TITLES_ASKED,
  newPostSchema,
  postChangeSchema,
  postFilterSchema,
  REACTIONS,
} from '@sunpatch/rules/community/posts';
import { parseInput } from '@sunpatch/rules/input/check';
import { choice, list, uuid } from '@sunpatch/rules/input/fields';
import { object } from 'yup';

import { cursorSchema, readCursor } from '../../db/paging';
import type { RouteContext, Routes } from '../../http/context';
import { readBody, readId, readQuery } from '../../http/input';
import type { ServerParts } from '../../parts';
import { readFeed } from './feed';
import { readPost, readTitles } from './readPost';
import { deletePost, editPost, publishPost, setReaction } from './writePost';

const feedSchema = postFilterSchema.concat(cursorSchema);
const titlesSchema = object({ ids: list(uuid(), MOST_TITLES_ASKED) });
const reactionSchema = object({ kind: choice(REACTIONS) });

const AS_JSON = { 'Content-Type': 'application/json' };

export function postRoutes(app: Routes, { db }: ServerParts): void {
  async function answerWithPost(
    c: RouteContext,
    id: string,
    status: 200 | 201 = 200,
  ): Promise<Response> {
    return c.body(await readPost(db, c.get('member').id, id), status, AS_JSON);
  }

  app.get('/posts', async (c) => {
    const { cursor, ...filter } = readQuery(c, feedSchema);
    return c.body(await readFeed(db, c.get('member').id, filter, readCursor(cursor)), 200, AS_JSON);
  });

  app.post('/posts', async (c) => {
    const id = await publishPost(db, c.get('member'), await readBody(c, newPostSchema));
    return answerWithPost(c, id, 201);
  });

  app.get('/post-titles', async (c) => {
    const { ids } = parseInput(titlesSchema, { ids: c.req.query('ids')?.split(',') });
    return c.json({ items: await readTitles(db, c.get('member').id, ids), nextCursor: null });
  });

  app.get('/posts/:id', (c) => answerWithPost(c, readId(c)));

  app.patch('/posts/:id', async (c) => {
    const id = readId(c);
    await editPost(db, c.get('member'), id, await readBody(c, postChangeSchema));
    return answerWithPost(c, id);
  });

  app.delete('/posts/:id', async (c) => {
    await deletePost(db, c.get('member'), readId(c));
    return c.body(null, 204);
  });

  app.on(['PUT', 'DELETE'], '/posts/:id/reactions/:kind', async (c) => {
    const postId = readId(c);
    const { kind } = parseInput(reactionSchema, { kind: c.req.param('kind') });
    await setReaction(db, { postId, userId: c.get('member').id, kind }, c.req.method === 'PUT');
    return answerWithPost(c, postId);
  });
}
