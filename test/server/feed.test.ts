import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { fillPosts, idsOf, readAll, writePost } from '../support/community';

let backend, member;
beforeAll(async () => {
  backend = await startBackend();
});
beforeEach(async () => {
  await backend.sql('delete from posts');
  member = await backend.member();
});
afterAll(() => backend.stop());

const titlesFor = async (query) =>
  (await readAll(member, `/posts?${new URLSearchParams(query)}`)).map(({ title }) => title);

describe('the feed', () => {
  test('comes twenty at a time, newest first, and ends with a null cursor', async () => {
    await fillPosts(backend, member, 40);

    const { body: first } = await member.get('/posts');
    const { body: second } = await member.get(`/posts?cursor=${first.nextCursor}`);

    expect([first.items.length, second.items.length, second.nextCursor]).toEqual([20, 20, null]);
    expect(await titlesFor({})).toEqual(
      Array.from({ length: 40 }, (_, index) => `Note ${index + 1}`),
    );
  });

  test('neither repeats nor skips posts of one millisecond, while others come and go', async () => {
    const standing = await fillPosts(backend, member, 130, { apart: '30 microseconds' });

    const read = await readAll(member, '/posts', async (soFar) => {
      await writePost(member);
      await member.delete(`/posts/${soFar.at(-1).id}`);
    });

    expect(idsOf(read).sort()).toEqual(idsOf(standing).sort());
  });

  test('filters by condition, type and author, and can leave a type out', async () => {
    const other = await backend.member();
    await writePost(member, { title: 'Cancer story' });
    await writePost(member, { title: 'Cancer memorial', type: 'memorial' });
    await writePost(other, { title: 'Arthritis story', condition: 'arthritis' });

    expect(await titlesFor({ condition: 'cancer' })).toEqual(['Cancer memorial', 'Cancer story']);
    expect(await titlesFor({ condition: 'cancer', type: 'experience' })).toEqual(['Cancer story']);
    expect(await titlesFor({ condition: '', type: 'memorial' })).toEqual(['Cancer memorial']);
    expect(await titlesFor({ without: 'memorial' })).toEqual(['Arthritis story', 'Cancer story']);
    expect(await titlesFor({ author: other.id })).toEqual(['Arthritis story']);
  });

  const cursorOf = (text) => Buffer.from(text).toString('base64url');

  test.each([
    ['condition', 'flu'],
    ['author', '1'],
    ['cursor', 'nonsense'],
    ['cursor', cursorOf('2027-02-30T10:00:00.000Z 6f1f4f0e-0000-4000-8000-000000000000')],
    ['cursor', cursorOf('2027-02-03T10:00:00.000Z 6f1f')],
    ['q', 'a'.repeat(121)],
    ['q', 'nul\0'],
  ])('refuses a bad %s by name', async (name, value) => {
    const { status, body } = await member.get(`/posts?${new URLSearchParams({ [name]: value })}`);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [name]]);
  });

  test('is closed to visitors', async () => {
    expect((await backend.visitor.get('/posts')).status).toBe(401);
  });
});

describe('search', () => {
  const FLUIDS = 'Zoë’s sub-q fluids';
  const RAMP = 'Warming to the ramp';

  beforeEach(async () => {
    await writePost(member, { title: FLUIDS, body: 'We warmed her food/water.She was calmer.' });
    await writePost(member, { title: RAMP, condition: 'arthritis' });
  });

  test.each([
    ['fluid', [FLUIDS]],
    ['  WARM  ', [RAMP, FLUIDS]],
    ['warm ramps', [RAMP]],
    ['zoe', [FLUIDS]],
    ["Zoe\u0308's", [FLUIDS]],
    ['water', [FLUIDS]],
    ['sub q', [FLUIDS]],
    ['“ramp”? 🐾', [RAMP]],
    ["ramp' | !(:* &\\", [RAMP]],
    ['insulin', []],
    ['%', []],
  ])('for %j finds %j', async (q, titles) => {
    expect(await titlesFor({ q })).toEqual(titles);
  });

  test('takes the filters, pages, and follows an edit', async () => {
    const [{ id }] = await fillPosts(backend, member, 30, { condition: 'diabetes' });
    await member.patch(`/posts/${id}`, { body: 'Insulin at seven, and breakfast after.' });

    expect(await titlesFor({ q: 'warm', condition: 'arthritis' })).toEqual([RAMP]);
    expect(await titlesFor({ q: 'garden', condition: 'diabetes' })).toHaveLength(29);
    expect(await titlesFor({ q: 'insulin' })).toEqual(['Note 1']);
  });

  test('leaves no words in the log', async () => {
    await titlesFor({ q: 'lymphoma' });
    expect(backend.logLines.join()).not.toContain('lymphoma');
  });
});
