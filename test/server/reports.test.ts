import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { bodiesOf, startChat } from '../support/chat';
import {
  A_POST,
  atOnce,
  createReport,
  fillPosts,
  idsOf,
  readAll,
  statusCounts,
  writePost,
} from '../support/community';

let backend, moderator, sam, jo;
beforeAll(async () => {
  backend = await startBackend();
  moderator = await backend.member({ displayName: 'Ruth', is_moderator: true });
});
beforeEach(async () => {
  await backend.sql('delete from reports');
  [sam, jo] = [await backend.member(), await backend.member({ displayName: 'Jo' })];
});
afterAll(() => backend.stop());

const queue = () => readAll(moderator, '/moderation/reports');
const attempt = (member, targetType, { id }, reason = 'Unkind') =>
  member.post('/reports', { targetType, targetId: id, reason });

describe('reporting', () => {
  test('needs a reason, and something of someone else’s that exists', async () => {
    const post = await writePost(jo);

    expect((await attempt(sam, 'post', post, ' ')).status).toBe(400);
    expect((await attempt(sam, 'post', post, 'a'.repeat(301))).status).toBe(400);
    expect((await attempt(jo, 'post', post)).status).toBe(400);
    expect((await attempt(sam, 'comment', post)).status).toBe(404);
    expect((await attempt(sam, 'profile', { id: randomUUID() })).status).toBe(404);
  });

  test('files the same report once, however often it is sent', async () => {
    const filed = await atOnce(6, () => createReport(sam, 'profile', jo));
    expect(new Set(idsOf(filed)).size).toBe(1);
  });

  test('stops at exactly sixty a day', async () => {
    const replies = await atOnce(70, (turn) => attempt(sam, 'profile', jo, `Reason ${turn}`));

    expect(statusCounts(replies)).toEqual({ 201: 60, 429: 10 });
    expect(await queue()).toMatchObject([{ reportCount: 60, reports: { length: 10 } }]);
  });

  test('a message is for its reader to report, and brings at most five before it', async () => {
    const { sam: reader, marta } = await startChat(backend);
    for (const turn of [1, 2, 3, 4, 5, 6, 7, 8, 9])
      await (turn % 2 ? reader : marta).say(`Line ${turn}`);
    const eighth = (await reader.history())[7];

    expect((await attempt(jo, 'message', eighth)).status).toBe(404);
    expect((await attempt(moderator, 'message', eighth)).status).toBe(404);
    await createReport(reader, 'message', eighth);

    const [{ content, subject }] = await queue();
    expect([content.body, subject.id]).toEqual(['Line 8', marta.id]);
    expect(bodiesOf(content.earlier)).toEqual(['Line 3', 'Line 4', 'Line 5', 'Line 6', 'Line 7']);
    expect(content.earlier.map(({ fromSubject }) => fromSubject)).toEqual([
      false,
      true,
      false,
      true,
      false,
    ]);
  });
});

describe('the queue', () => {
  test('is for moderators alone, and not for a suspended one', async () => {
    const { id } = await createReport(sam, 'profile', jo);
    for (const member of [sam, await backend.member({ is_moderator: true, suspended: true })]) {
      const replies = await Promise.all([
        member.get('/moderation/reports'),
        member.get('/moderation/actions'),
        member.post(`/moderation/reports/${id}/hide`),
        member.post(`/moderation/actions/${id}/undo`),
      ]);
      expect(statusCounts(replies)).toEqual({ 403: 4 });
    }
  });

  test('groups reports by target, each with the content as it then was', async () => {
    const post = await writePost(jo);
    await createReport(sam, 'post', post);
    await jo.patch(`/posts/${post.id}`, { title: 'Nothing to see' });
    await createReport(await backend.member({ displayName: 'Tom' }), 'post', post);
    await jo.delete(`/posts/${post.id}`);

    expect(await queue()).toMatchObject([
      {
        targetId: post.id,
        state: 'deleted',
        subject: { displayName: 'Jo', suspended: false },
        reportCount: 2,
        reports: [
          { reporter: { displayName: 'Sam' }, content: { title: A_POST.title } },
          { reporter: { displayName: 'Tom' }, content: { title: 'Nothing to see' } },
        ],
      },
    ]);
  });

  test('puts safety first and then the longest waiting, across pages', async () => {
    const posts = await fillPosts(backend, jo, 45);
    for (const post of posts) await createReport(sam, 'post', post);
    await createReport(sam, 'post', posts[30], { category: 'safety' });

    const groups = await queue();
    expect(groups.map(({ targetId }) => targetId)).toEqual(
      idsOf([posts[30], ...posts.toSpliced(30, 1)]),
    );
    expect(groups.filter(({ urgent }) => urgent)).toHaveLength(1);
  });

  test('keeps a report about a moderator from that moderator', async () => {
    const accused = await backend.member({ is_moderator: true });
    const { id } = await createReport(sam, 'profile', accused);

    expect(await readAll(accused, '/moderation/reports')).toEqual([]);
    expect((await accused.post(`/moderation/reports/${id}/dismiss`)).status).toBe(404);
    const { body: hiding } = await moderator.post(`/moderation/reports/${id}/hide`);
    expect((await accused.post(`/moderation/actions/${hiding.id}/undo`)).status).toBe(404);
  });

  test('keeps a deleted member’s reported post, but not their name or bio', async () => {
    await createReport(sam, 'post', await writePost(jo));
    await createReport(sam, 'profile', jo);
    await backend.sql('delete from profiles where id = $1', [jo.id]);

    expect(await queue()).toMatchObject([{ targetType: 'post', state: 'shown', subject: null }]);
  });
});
