import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import {
  atOnce,
  fillComments,
  readAll,
  statusCounts,
  writeComment,
  writePost,
} from '../support/community';
import { uploadPhoto } from '../support/photos';

const crowd = [];
let backend, author, post, path;
beforeAll(async () => {
  backend = await startBackend();
  while (crowd.length < 8) crowd.push(await backend.member());
});
beforeEach(async () => {
  author = await backend.member({ displayName: 'Marta' });
  post = await writePost(author);
  path = `/posts/${post.id}`;
});
afterAll(() => backend.stop());

async function counts() {
  const { thankCount, metooCount, commentCount } = (await crowd[0].get(path)).body;
  return [thankCount, metooCount, commentCount];
}

describe('a reaction', () => {
  test('goes on and off, once for each kind, however often it is sent', async () => {
    const [sam] = crowd;
    const thanks = `${path}/reactions/thank_you`;
    await sam.put(thanks);
    await sam.put(`${path}/reactions/me_too`);

    expect((await sam.put(thanks)).body).toMatchObject({ thankCount: 1, metooCount: 1 });
    await sam.delete(thanks);
    expect((await sam.delete(thanks)).body).toMatchObject({
      thankCount: 0,
      metooCount: 1,
      myReactions: ['me_too'],
    });
    expect((await author.get('/posts')).body.items[0]).toMatchObject({
      metooCount: 1,
      myReactions: [],
    });
  });

  test('needs a known kind and a post', async () => {
    expect((await author.put(`${path}/reactions/like`)).status).toBe(400);
    expect((await author.put(`/posts/${randomUUID()}/reactions/me_too`)).status).toBe(404);
  });
});

describe('counts', () => {
  const churn = (turn) => {
    const member = crowd[turn % crowd.length];
    if (turn % 7 === 0) return member.post(`${path}/comments`, { body: 'With you.' });
    return member[turn % 5 < 2 ? 'delete' : 'put'](
      `${path}/reactions/${turn % 3 ? 'thank_you' : 'me_too'}`,
    );
  };

  test('match the rows after many members act at once', async () => {
    expect(statusCounts(await atOnce(140, churn))).toEqual({ 200: 120, 201: 20 });

    const rows = await backend.sql('select kind from reactions where post_id = $1', [post.id]);
    const thanks = rows.filter(({ kind }) => kind === 'thank_you').length;
    expect(await counts()).toEqual([thanks, rows.length - thanks, 20]);
  });

  test('a post deleted in the middle of that causes no fault, and leaves nothing', async () => {
    const replies = await atOnce(80, (turn) => (turn === 40 ? author.delete(path) : churn(turn)));

    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await backend.sql('select from reactions where post_id = $1', [post.id])).toEqual([]);
  });
});

describe('commentCount with a blocked commenter', () => {
  let blockedComment;
  beforeEach(async () => {
    const commenter = await backend.member();
    blockedComment = await writeComment(commenter, post);
    await writeComment(author, post);
    await author.put(`/blocks/${commenter.id}`);
  });

  const getCommentCount = async (member) => (await member.get(path)).body.commentCount;

  test('excludes their comment for the blocker', async () => {
    expect(await getCommentCount(author)).toBe(1);
  });

  test('includes their comment for other members', async () => {
    expect(await getCommentCount(crowd[0])).toBe(2);
  });

  test('excludes their hidden comment only once', async () => {
    await backend.sql('update comments set hidden = true where id = $1', [blockedComment.id]);
    expect(await getCommentCount(author)).toBe(1);
  });
});

describe('comments', () => {
  test('are paged oldest first', async () => {
    await fillComments(backend, author, post, 45);
    await writeComment(crowd[0], post, 'Reply 46');

    const bodies = (await readAll(author, `${path}/comments`)).map(({ body }) => body);
    expect(bodies).toEqual(Array.from({ length: 46 }, (_, index) => `Reply ${index + 1}`));
    expect(await counts()).toEqual([0, 0, 46]);
  });

  test('hold from one to a thousand characters', async () => {
    const statusOf = async (body) => (await author.post(`${path}/comments`, { body })).status;
    const bodies = [' \n', '🐾', '🐕‍🦺'.repeat(1_000), 'a'.repeat(1_001)];
    expect(await Promise.all(bodies.map(statusOf))).toEqual([400, 201, 201, 400]);
  });

  test('are made once when a request is repeated', async () => {
    const comment = { id: randomUUID(), body: 'With you.' };
    await atOnce(5, () => author.post(`${path}/comments`, comment));
    expect(await counts()).toEqual([0, 0, 1]);
  });

  test('are deleted by their author alone', async () => {
    const own = `${path}/comments/${(await writeComment(crowd[0], post)).id}`;

    expect((await author.delete(own)).status).toBe(403);
    expect(statusCounts(await atOnce(3, () => crowd[0].delete(own)))).toEqual({ 204: 1, 404: 2 });
    expect(await counts()).toEqual([0, 0, 0]);
  });

  test('stop at exactly 120 an hour, across posts', async () => {
    const paths = [path, `/posts/${(await writePost(author)).id}`];
    const replies = await atOnce(130, (turn) =>
      author.post(`${paths[turn % 2]}/comments`, { body: 'Again' }),
    );
    expect(statusCounts(replies)).toEqual({ 201: 120, 429: 10 });
  });
});

test('a deleted member’s writing stands without their name, photos, pet or reactions', async () => {
  const leaver = await backend.member();
  const left = await writePost(leaver, {
    photoKeys: [await uploadPhoto(leaver)],
    petId: (await leaver.addPet()).id,
  });
  await leaver.put(`${path}/reactions/thank_you`);
  await leaver.put(`/posts/${left.id}/reactions/me_too`);
  await author.put(`${path}/reactions/thank_you`);
  await writeComment(leaver, post);

  await backend.sql('delete from profiles where id = $1', [leaver.id]);

  const nobody = { id: null, displayName: 'Deleted member', isExpert: false };
  expect((await author.get(`/posts/${left.id}`)).body).toMatchObject({
    author: nobody,
    photoKeys: [],
    pet: null,
    metooCount: 0,
  });
  expect((await author.get(`${path}/comments`)).body.items[0].author).toEqual(nobody);
  expect(await counts()).toEqual([1, 0, 1]);
});
