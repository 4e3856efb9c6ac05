import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import {
  atOnce,
  createReport,
  idsOf,
  readAll,
  statusCounts,
  writeComment,
  writePost,
} from '../support/community';
import { uploadPhoto } from '../support/photos';

let backend, sam, jo;
beforeAll(async () => {
  backend = await startBackend();
});
beforeEach(async () => {
  sam = await backend.member();
  jo = await backend.member({
    displayName: 'Jo',
    bio: 'Two old cats.',
    stage: 'grieving',
    conditions: ['cancer'],
  });
});
afterAll(() => backend.stop());

describe('a block', () => {
  test('keeps posts, comments, pins and photos from the blocker until it is undone', async () => {
    const photo = await uploadPhoto(jo);
    const [theirs, own] = [await writePost(jo, { photoKeys: [photo] }), await writePost(sam)];
    await writeComment(jo, own);
    const waysToSee = async () => [
      idsOf(await readAll(sam, '/posts')).includes(theirs.id),
      idsOf(await readAll(sam, '/posts?q=garden')).includes(theirs.id),
      (await sam.get(`/post-titles?ids=${theirs.id}`)).body.items.length > 0,
      (await readAll(sam, `/posts/${own.id}/comments`)).length > 0,
      (await sam.get(`/posts/${theirs.id}`)).status === 200,
      (await sam.get(`/media/${photo}`)).status === 200,
    ];

    await sam.put(`/blocks/${jo.id}`);
    expect(await waysToSee()).toEqual(Array(6).fill(false));
    await sam.delete(`/blocks/${jo.id}`);
    expect(await waysToSee()).toEqual(Array(6).fill(true));
  });

  test('is listed once for the blocker, and shows nowhere to the other member', async () => {
    const own = await writePost(sam);
    expect(statusCounts(await atOnce(4, () => sam.put(`/blocks/${jo.id}`)))).toEqual({ 204: 4 });

    expect(await readAll(sam, '/blocks')).toMatchObject([{ id: jo.id, displayName: 'Jo' }]);
    expect((await sam.get(`/members/${jo.id}`)).body.blocked).toBe(true);
    expect(await readAll(jo, '/blocks')).toEqual([]);
    expect((await jo.get(`/members/${sam.id}`)).body.blocked).toBe(false);
    expect((await jo.get(`/posts/${own.id}`)).status).toBe(200);
  });

  test('needs another member', async () => {
    expect((await sam.put(`/blocks/${sam.id}`)).status).toBe(400);
    expect((await sam.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });

  test('is no bar to reporting them afterwards', async () => {
    const theirs = await writePost(jo);
    await sam.put(`/blocks/${jo.id}`);
    expect((await createReport(sam, 'post', theirs)).status).toBe('open');
  });
});

test('a public profile shows stage and conditions only with discovery on, and never an email', async () => {
  const always = {
    id: jo.id,
    displayName: 'Jo',
    bio: 'Two old cats.',
    isExpert: false,
    blocked: false,
  };
  expect((await sam.get(`/members/${jo.id}`)).body).toEqual({
    ...always,
    stage: null,
    conditions: [],
  });

  await jo.patch('/me', { discoverable: true });
  expect((await sam.get(`/members/${jo.id}`)).body).toEqual({
    ...always,
    stage: 'grieving',
    conditions: ['cancer'],
  });
});
