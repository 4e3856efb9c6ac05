import type { Post, PostFilter } from '@sunpatch/rules/community/posts';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { visibleTo } from '../../access/posts';
import type { Database } from '../../db/connect';
import { beyond, fixedLimit, PAGE_SIZE, toPage } from '../../db/paging';
import type { Place } from '../../db/paging';
import { prepared } from '../../db/prepared';
import { profiles } from '../accounts/tables';
import { postJson } from './postJson';
import { posts } from './tables';
import { plainWords } from './words';

const given = sql.placeholder;

const CLAUSES = {
  condition: eq(posts.condition, given('condition')),
  type: eq(posts.type, given('type')),
  without: ne(posts.type, given('without')),
  author: eq(posts.authorId, given('author')),
  q: sql`not ${posts.hidden} and ${posts.words} @@ plainto_tsquery('english', ${plainWords(given('q'))})`,
  at: beyond(
    'newestFirst',
    { at: posts.createdAt, id: posts.id },
    { at: given('at'), id: given('id') },
  ),
};

type ClauseName = keyof typeof CLAUSES;

const CLAUSE_NAMES = Object.keys(CLAUSES) as ClauseName[];

function prepareFeed(db: Database, clauses: ClauseName[]) {
  // An unnamed statement is planned at each run. Search needs that: a rare word is found by the
  // word index, and a common one by reading from the newest post.
  const name = clauses.includes('q') ? '' : ['feed', ...clauses].join('_');
  return db
    .select({ json: postJson(given('viewer')) })
    .from(posts)
    .leftJoin(profiles, eq(profiles.id, posts.authorId))
    .where(and(visibleTo(given('viewer'), posts), ...clauses.map((clause) => CLAUSES[clause])))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(fixedLimit(PAGE_SIZE + 1))
    .prepare(name);
}

const statements = prepared(() => new Map<string, ReturnType<typeof prepareFeed>>());

function placeOf({ json }: { json: string }): Place {
  const { createdAt, id } = JSON.parse(json) as Post;
  return { at: createdAt, id };
}

/** One page of posts as JSON text, by one statement for each combination of filters. */
export async function readFeed(
  db: Database,
  viewer: string,
  filter: PostFilter,
  place: Place | undefined,
): Promise<string> {
  const values = { viewer, ...filter, ...place };
  const clauses = CLAUSE_NAMES.filter((name) => values[name]);
  const [held, key] = [statements(db), clauses.join()];
  if (!held.has(key)) held.set(key, prepareFeed(db, clauses));

  const { items, nextCursor } = toPage(await held.get(key)!.execute(values), placeOf);
  return `{"items":[${items.map(({ json }) => json).join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
