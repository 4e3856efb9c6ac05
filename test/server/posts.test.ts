import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { sharePet } from '../support/circle';
import { A_POST, atOnce, readAll, statusCounts, submitPost, writePost } from '../support/community';
import { uploadPhoto } from '../support/photos';

let backend, author, reader;
beforeAll(async () => {
  backend = await startBackend();
  reader = await backend.member();
});
beforeEach(async () => {
  author = await backend.member({ displayName: 'Marta' });
});
afterAll(() => backend.stop());

describe('writing a post', () => {
  test('answers with the post, its author and no counts', async () => {
    const body = '  She said "no" \\ <b>twice</b>,\nthen ate. 食欲 🐾  ';
    const post = await writePost(author, { body });

    expect(post).toMatchObject({
      body: body.trim(),
      hidden: false,
      editedAt: null,
      photoKeys: [],
      pet: null,
    });
    expect([post.thankCount, post.metooCount, post.commentCount]).toEqual([0, 0, 0]);
    expect(post.author).toEqual({ id: author.id, displayName: 'Marta', isExpert: false });
    expect(new Date(post.createdAt).toISOString()).toBe(post.createdAt);
  });

  test.each([
    ['title', 5, 120],
    ['body', 20, 5_000],
  ])('counts the %s in characters as a person sees them', async (name, least, most) => {
    const statusAt = async (count) =>
      (await submitPost(author, { [name]: ` ${'🐕‍🦺'.repeat(count)} ` })).status;
    const lengths = [least - 1, least, most, most + 1];
    expect(await Promise.all(lengths.map(statusAt))).toEqual([400, 201, 201, 400]);
  });

  test.each([
    ['type', 'advert'],
    ['condition', null],
    ['title', 'A nul \0 here'],
    ['photoKeys', Array.from({ length: 5 }, () => randomUUID())],
    ['photoKeys', [randomUUID()]],
    ['photoKeys', 7],
    ['thankCount', 99],
    ['hidden', false],
  ])('names the field when %s is %j', async (name, value) => {
    const { status, body } = await submitPost(author, { [name]: value });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [name]]);
  });

  test('keeps expert tips for experts, in an edit too', async () => {
    const expert = await backend.member({ is_expert: true });
    const own = await writePost(author);

    expect((await submitPost(author, { type: 'expert_tip' })).status).toBe(403);
    expect((await author.patch(`/posts/${own.id}`, { type: 'expert_tip' })).status).toBe(403);
    expect((await writePost(expert, { type: 'expert_tip' })).author.isExpert).toBe(true);
  });

  test('makes one post of a request that is repeated, and lets nobody else take its id', async () => {
    const id = randomUUID();

    expect(statusCounts(await atOnce(12, () => submitPost(author, { id })))).toEqual({ 201: 12 });
    expect(await readAll(reader, `/posts?author=${author.id}`)).toHaveLength(1);
    expect((await submitPost(reader, { id })).status).toBe(409);
  });
});

describe('ten posts a day', () => {
  test('is exact under parallel requests, and says when the next one can go', async () => {
    const replies = await atOnce(25, () => submitPost(author));
    const refused = replies.find(({ status }) => status === 429);

    expect(statusCounts(replies)).toEqual({ 201: 10, 429: 15 });
    expect(refused.body.error.message).toContain('You can post again in 24 hours');
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(23 * 3_600);
  });

  test('gives nothing back for a deletion, and one back as each post turns a day old', async () => {
    const [first] = await atOnce(10, () => writePost(author));
    await author.delete(`/posts/${first.id}`);
    expect((await submitPost(author)).status).toBe(429);

    await backend.sql(
      `update allowance_uses set expires_at = now() - interval '1 second'
       where id = (select min(id) from allowance_uses where subject = $1)`,
      [author.id],
    );
    expect(statusCounts(await atOnce(3, () => submitPost(author)))).toEqual({ 201: 1, 429: 2 });
  });
});

describe('changing a post', () => {
  test('marks it as edited only when something changed, and keeps its place', async () => {
    const { id, createdAt } = await writePost(author);

    const same = await author.patch(`/posts/${id}`, { ...A_POST, photoKeys: [], petId: null });
    const changed = await author.patch(`/posts/${id}`, { title: 'A better morning' });

    expect(same.body.editedAt).toBeNull();
    expect(changed.body).toMatchObject({
      title: 'A better morning',
      body: A_POST.body,
      createdAt,
      editedAt: expect.any(String),
    });
  });

  test('is for its author alone', async () => {
    const path = `/posts/${(await writePost(author)).id}`;

    expect((await reader.patch(path, { title: 'Not my words' })).status).toBe(403);
    expect((await reader.delete(path)).status).toBe(403);
    expect((await author.delete(path)).status).toBe(204);
    expect((await reader.get(path)).status).toBe(404);
  });
});

describe('photos and a linked pet', () => {
  const statusOf = async (key) => (await reader.get(`/media/${key}`)).status;

  test('a photo is open to others only while a post shows it', async () => {
    const [kept, dropped] = [await uploadPhoto(author), await uploadPhoto(author)];
    expect(await statusOf(kept)).toBe(404);

    const { id } = await writePost(author, { photoKeys: [kept, dropped] });
    await author.patch(`/posts/${id}`, { photoKeys: [kept] });
    expect([await statusOf(kept), await statusOf(dropped)]).toEqual([200, 404]);
    expect((await submitPost(reader, { photoKeys: [kept] })).status).toBe(400);

    await author.delete(`/posts/${id}`);
    expect(await statusOf(kept)).toBe(404);
  });

  test('a pet shows its name, species and photo, and nothing once it is deleted', async () => {
    const photoKey = await uploadPhoto(author);
    const pet = await author.addPet({ photoKey, breed: 'Beagle', conditions: ['diabetes'] });
    const own = await writePost(author, { petId: pet.id });

    const { body: seen } = await reader.get(`/posts/${own.id}`);
    expect(seen.pet).toEqual({ name: 'Biscuit', species: 'Dog', photoKey });
    expect([own.petId, seen.petId, await statusOf(photoKey)]).toEqual([pet.id, null, 200]);

    await author.delete(`/pets/${pet.id}`);
    expect((await author.get(`/posts/${own.id}`)).body).toMatchObject({ pet: null, petId: null });
  });

  test('only its owner can link a pet', async () => {
    const pet = await author.addPet();
    expect((await submitPost(reader, { petId: pet.id })).status).toBe(404);

    await sharePet(author, pet, reader);
    expect((await submitPost(reader, { petId: pet.id })).status).toBe(403);
  });
});
