import { CHECKLIST_SECTIONS } from '@sunpatch/rules/plan/checklist';
import { planKinds } from '@sunpatch/rules/plan/kinds';
import { checklistPinId } from '@sunpatch/rules/plan/pins';
import { ARTICLE_IDS, blocksOf, countWords } from '@sunpatch/rules/plan/resources';
import { loadContent } from '@sunpatch/server/features/plan/loadContent';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';

const backend = await startBackend();
afterAll(backend.stop);

const member = await backend.member();
const fetchItems = async (path) => (await member.get(path)).body.items;
const checklist = await fetchItems('/checklist');
const articles = await fetchItems('/resources');
const articleIds = articles.map(({ id }) => id);

describe('GET /checklist', () => {
  test('returns the seven sections in order', () => {
    expect([...new Set(checklist.map(({ section }) => section))]).toEqual(CHECKLIST_SECTIONS);
  });

  test('returns at least 40 items', () => {
    expect(checklist.length).toBeGreaterThanOrEqual(40);
  });

  test('every item has text and why', () => {
    expect(checklist.filter(({ text, why }) => !text || !why)).toEqual([]);
  });

  test('every item id forms a valid pin targetId', () => {
    const pinKeys = checklist.map(({ id }) => ({
      targetType: 'checklist_item',
      targetId: checklistPinId({ petId: randomUUID(), itemId: id }),
    }));
    expect(pinKeys.filter((key) => !planKinds.pin.key.isValidSync(key))).toEqual([]);
  });

  test('every articleId references an existing article', () => {
    const referencedIds = checklist.map(({ articleId }) => articleId).filter(Boolean);
    expect(articleIds).toEqual(expect.arrayContaining(referencedIds));
  });
});

describe('GET /resources', () => {
  const findTitles = (predicate) => articles.filter(predicate).map(({ title }) => title);

  test('returns at least 18 articles', () => {
    expect(articles.length).toBeGreaterThanOrEqual(18);
  });

  test('returns both categories', () => {
    expect([...new Set(articles.map(({ category }) => category))]).toEqual(['care', 'memorial']);
  });

  test('includes every article in ARTICLE_IDS', () => {
    expect(articleIds).toEqual(expect.arrayContaining(Object.values(ARTICLE_IDS)));
  });

  test('every relatedId references an existing article', () => {
    const referencedIds = articles.map(({ relatedId }) => relatedId).filter(Boolean);
    expect(articleIds).toEqual(expect.arrayContaining(referencedIds));
  });

  test('every body has 250 to 500 words', () => {
    expect(findTitles(({ body }) => countWords(body) < 250 || countWords(body) > 500)).toEqual([]);
  });

  test.each([
    ['a dose', /\d ?(mg|ml|units?)\b/i],
    ['a euthanasia drug name', /barbit/i],
    ['an exclamation mark', /!/],
  ])('no body contains %s', (_, pattern) => {
    expect(findTitles(({ body }) => pattern.test(body))).toEqual([]);
  });

  test('every body parses without leftover Markdown syntax', () => {
    const renderedTexts = articles
      .flatMap(({ body }) => blocksOf(body))
      .flatMap(({ text, points }) => points ?? text)
      .map((text) => text.replace(/\*\*([^*]+)\*\*/g, '$1'));
    expect(renderedTexts.filter((text) => /[*#>\n]| - /.test(text))).toEqual([]);
  });
});

describe('loadContent', () => {
  test('replaces stale articles at server start', async () => {
    await backend.sql(`update resources set title = 'Stale'`);
    await backend.addInstance();
    expect(await fetchItems('/resources')).toEqual(articles);
  });

  test('removes a checklist item that is no longer in the content', async () => {
    await backend.sql(`update checklist_items set id = 'removed' where "order" = 1`);
    await loadContent(backend.parts.db);
    expect(await fetchItems('/checklist')).toEqual(checklist);
  });

  test('is atomic for readers during concurrent loads', async () => {
    const loads = Array.from({ length: 5 }, () => loadContent(backend.parts.db));
    const reads = Array.from({ length: 20 }, () => fetchItems('/resources'));
    await Promise.all(loads);
    for (const items of await Promise.all(reads)) expect(items).toEqual(articles);
  });
});
