import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { bodiesOf, startChat } from '../support/chat';
import {
  A_POST,
  atOnce,
  createReport,
  idsOf,
  readAll,
  statusCounts,
  writeComment,
  writePost,
} from '../support/community';
import { uploadPhoto } from '../support/photos';

let backend, ruth, sam, jo;
beforeAll(async () => {
  backend = await startBackend();
  ruth = await backend.member({ displayName: 'Ruth', is_moderator: true });
});
beforeEach(async () => {
  await backend.sql('delete from moderator_actions; delete from reports; delete from posts');
  sam = await backend.member();
  jo = await backend.member({ displayName: 'Jo', bio: 'Tablets for sale', discoverable: true });
});
afterAll(() => backend.stop());

const act = ({ id }, action) => ruth.post(`/moderation/reports/${id}/${action}`);
const undo = ({ body }) => ruth.post(`/moderation/actions/${body.id}/undo`);
const queue = () => readAll(ruth, '/moderation/reports');
const history = () => readAll(ruth, '/moderation/actions');

describe('Hide', () => {
  test('takes a post out of feeds, search, pins, links and photo addresses, until undone', async () => {
    const [photo, portrait] = [await uploadPhoto(jo), await uploadPhoto(jo)];
    const pet = await jo.addPet({ photoKey: portrait });
    const post = await writePost(jo, { photoKeys: [photo], petId: pet.id });
    const path = `/posts/${post.id}`;
    const listed = [
      '/posts',
      '/posts?q=garden',
      `/posts?author=${jo.id}`,
      `/post-titles?ids=${post.id}`,
    ];
    const direct = [
      path,
      `${path}/comments`,
      `/media/${photo}`,
      `/media/${photo}?size=thumb`,
      `/media/${portrait}`,
    ];
    const reaches = () =>
      Promise.all([
        ...listed.map(async (each) => (await sam.get(each)).body.items.length > 0),
        ...direct.map(async (each) => (await sam.get(each)).status !== 404),
        sam.put(`${path}/reactions/me_too`).then(({ status }) => status !== 404),
        sam.post(`${path}/comments`, { body: 'Hello' }).then(({ status }) => status !== 404),
      ]);

    const hiding = await act(await createReport(sam, 'post', post), 'hide');
    expect(await reaches()).toEqual(Array(11).fill(false));
    expect((await jo.get('/posts')).body.items).toMatchObject([{ hidden: true }]);
    expect((await ruth.get(`/media/${photo}`)).status).toBe(200);
    expect(await queue()).toEqual([]);

    await undo(hiding);
    expect(await reaches()).toEqual(Array(11).fill(true));
    expect(await queue()).toHaveLength(1);
  });

  test('leaves a comment to its author, and out of the count', async () => {
    const post = await writePost(sam);
    const comment = await writeComment(jo, post);
    const path = `/posts/${post.id}`;
    const count = async () => (await sam.get(path)).body.commentCount;
    const filed = await createReport(sam, 'comment', comment);

    const hiding = await act(filed, 'hide');
    expect([await readAll(sam, `${path}/comments`), await count()]).toEqual([[], 0]);
    expect(await readAll(jo, `${path}/comments`)).toMatchObject([{ hidden: true }]);
    await undo(hiding);
    expect(await count()).toBe(1);

    await atOnce(3, () => act(filed, 'hide'));
    await jo.delete(`${path}/comments/${comment.id}`);
    expect(await count()).toBe(0);
  });

  test('takes a message from its reader', async () => {
    const { sam: writer, marta } = await startChat(backend);
    await writer.say('Something cruel');
    const hiding = await act(
      await createReport(marta, 'message', (await marta.history())[0]),
      'hide',
    );

    expect(bodiesOf(await marta.history())).not.toContain('Something cruel');
    expect(await writer.history()).toMatchObject([{ hidden: true }]);
    await undo(hiding);
    expect(bodiesOf(await marta.history())).toEqual(['Something cruel']);
  });

  test('takes a profile’s name and bio from everywhere, and the profile from Discover', async () => {
    const post = await writePost(jo);
    expect(idsOf((await sam.get('/discover')).body.items)).toContain(jo.id);
    await act(await createReport(sam, 'profile', jo), 'hide');

    expect((await sam.get(`/members/${jo.id}`)).body).toMatchObject({
      displayName: 'Hidden member',
      bio: null,
      stage: null,
    });
    expect((await sam.get(`/posts/${post.id}`)).body.author.displayName).toBe('Hidden member');
    expect(idsOf((await sam.get('/discover')).body.items)).not.toContain(jo.id);
    expect((await jo.get('/me')).body).toMatchObject({ hidden: true, rev: jo.profile.rev + 1 });
  });

  test('says so when the thing has been deleted, and leaves the report open', async () => {
    const post = await writePost(jo);
    const filed = await createReport(sam, 'post', post);
    await jo.delete(`/posts/${post.id}`);

    expect((await act(filed, 'hide')).body.error.message).toContain('That post has been deleted');
    expect(await queue()).toHaveLength(1);
  });
});

describe('Suspend', () => {
  test('refuses writing with the reason, leaves reading and blocking, and can be lifted', async () => {
    const path = `/posts/${(await writePost(sam)).id}`;
    const suspension = await act(await createReport(sam, 'post', await writePost(jo)), 'suspend');

    const refused = await Promise.all([
      jo.post('/posts', A_POST),
      jo.post(`${path}/comments`, { body: 'Hello' }),
      jo.put(`${path}/reactions/me_too`),
    ]);
    expect(refused.map(({ body }) => body.error.code)).toEqual(Array(3).fill('suspended'));
    expect([(await jo.get(path)).status, (await jo.put(`/blocks/${sam.id}`)).status]).toEqual([
      200, 204,
    ]);

    await undo(suspension);
    expect((await jo.post('/posts', A_POST)).status).toBe(201);
  });

  test('is one action for a member, whichever reports led to it', async () => {
    const filed = [
      await createReport(sam, 'profile', jo),
      await createReport(sam, 'post', await writePost(jo)),
    ];

    expect(statusCounts(await atOnce(6, (turn) => act(filed[turn % 2], 'suspend')))).toEqual({
      200: 6,
    });
    expect([(await history()).length, await queue()]).toEqual([1, []]);
  });

  test('can be lifted after the reporter has deleted their account', async () => {
    const suspension = await act(await createReport(sam, 'profile', jo), 'suspend');
    await backend.sql('delete from profiles where id = $1', [sam.id]);

    expect((await undo(suspension)).body).toMatchObject({
      content: null,
      subject: { suspended: false },
    });
  });

  test('is not lifted by repeating the undoing of an earlier one', async () => {
    const filed = await createReport(sam, 'profile', jo);
    const first = await act(filed, 'suspend');
    await undo(first);
    await act(filed, 'suspend');
    await undo(first);

    expect((await jo.get('/me')).body.suspended).toBe(true);
  });
});

describe('Dismiss', () => {
  test('closes every report about the thing, and changes nothing else', async () => {
    const post = await writePost(jo);
    await createReport(sam, 'post', post, { reason: 'Too sad' });
    await act(await createReport(ruth, 'post', post), 'dismiss');

    expect(await backend.sql('select distinct status from reports')).toEqual([
      { status: 'dismissed' },
    ]);
    expect((await sam.get(`/posts/${post.id}`)).status).toBe(200);
  });

  test('leaves open a report that came in after the moderator looked', async () => {
    await createReport(sam, 'profile', jo);
    const [seen] = await queue();
    await createReport(sam, 'profile', jo, { category: 'safety' });
    await act(seen, `dismiss?seenUntil=${seen.lastReportedAt}`);

    expect(await queue()).toMatchObject([{ urgent: true, reportCount: 1 }]);
  });

  test('is refused once another moderator has acted', async () => {
    const filed = await createReport(sam, 'profile', jo);
    await act(filed, 'hide');
    expect((await act(filed, 'dismiss')).status).toBe(409);
  });
});

test('the history says who did what, and who undid it', async () => {
  const filed = await createReport(sam, 'post', await writePost(jo));
  const hiding = await act(filed, 'hide');
  await act(filed, 'suspend');
  const noor = await backend.member({ displayName: 'Noor', is_moderator: true });
  await noor.post(`/moderation/actions/${hiding.body.id}/undo`);

  expect(await history()).toMatchObject([
    { action: 'suspend', moderator: { displayName: 'Ruth' }, undoneBy: null },
    { action: 'hide', undoneBy: { displayName: 'Noor' }, content: { title: A_POST.title } },
  ]);
  expect((await act(filed, 'erase')).status).toBe(400);
});

test('a moderator who reported, acted and undid can still delete their account', async () => {
  const leaver = await backend.member({ is_moderator: true });
  const { id } = await createReport(leaver, 'profile', jo);
  const { body: hiding } = await leaver.post(`/moderation/reports/${id}/hide`);
  await leaver.post(`/moderation/actions/${hiding.id}/undo`);
  await act(await createReport(sam, 'profile', leaver), 'hide');

  await backend.sql('delete from profiles where id = $1', [leaver.id]);
  expect((await history())[1]).toMatchObject({
    moderator: { displayName: 'Deleted member' },
    reportId: null,
  });
});
