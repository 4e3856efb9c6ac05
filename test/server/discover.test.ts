import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { readAll } from '../support/community';

let backend, sam;
beforeAll(async () => {
  backend = await startBackend();
});
beforeEach(async () => {
  await backend.sql('update profiles set discoverable = false');
  sam = await createMember('Sam', { stage: 'end_of_life', conditions: ['cancer', 'arthritis'] });
});
afterAll(() => backend.stop());

/** Creates a member who is discoverable and has the condition `cancer`, unless `profile` overrides it. */
function createMember(displayName, profile) {
  return backend.member({ displayName, discoverable: true, conditions: ['cancer'], ...profile });
}

async function listMatchNames(viewer) {
  const { body } = await viewer.get('/discover');
  return body.items.map(({ displayName }) => displayName);
}

test('ranks by shared condition count, then by matching stage', async () => {
  await createMember('Stage only', { stage: 'end_of_life', conditions: ['diabetes'] });
  await createMember('Two', { conditions: ['arthritis', 'dementia', 'cancer'] });
  await createMember('One');
  await createMember('One and stage', { stage: 'end_of_life' });

  expect(await listMatchNames(sam)).toEqual(['Two', 'One and stage', 'One', 'Stage only']);
});

test('returns only the public profile and the shared attributes', async () => {
  const tom = await createMember('Tom', { bio: 'Hello', conditions: ['dementia', 'cancer'] });

  expect((await sam.get('/discover')).body.items).toEqual([
    {
      id: tom.id,
      displayName: 'Tom',
      bio: 'Hello',
      isExpert: false,
      stage: 'senior_care',
      conditions: ['dementia', 'cancer'],
      sharedConditions: ['cancer'],
      sameStage: false,
    },
  ]);
});

test('returns matches to a viewer who has not opted in', async () => {
  const viewer = await createMember('Tom', { discoverable: false });

  expect(await listMatchNames(viewer)).toEqual(['Sam']);
});

test.each([
  ['has not opted in', 'discoverable = false'],
  ['is suspended', 'suspended = true'],
  ['is hidden', 'hidden = true'],
  ['shares no condition or stage', `conditions = '{diabetes}'`],
])('excludes a member who %s', async (_description, assignment) => {
  await createMember('Included');
  const { id } = await createMember('Excluded');
  await backend.sql(`update profiles set ${assignment} where id = $1`, [id]);

  expect(await listMatchNames(sam)).toEqual(['Included']);
});

test('a block excludes each member from the results of the other', async () => {
  const tom = await createMember('Tom');

  await tom.put(`/blocks/${sam.id}`);

  expect(await listMatchNames(sam)).toEqual([]);
  expect(await listMatchNames(tom)).toEqual([]);
});

test('removing a block restores both results', async () => {
  const tom = await createMember('Tom');
  await tom.put(`/blocks/${sam.id}`);

  await tom.delete(`/blocks/${sam.id}`);

  expect(await listMatchNames(sam)).toEqual(['Tom']);
  expect(await listMatchNames(tom)).toEqual(['Sam']);
});

describe('pagination', () => {
  const MEMBERS_PER_RANK = 22;

  beforeEach(() =>
    backend.sql(
      `insert into profiles (email, display_name, discoverable, stage, conditions)
       select gen_random_uuid() || '@example.com', 'Member', true, 'end_of_life',
         shared::text[] || (array['diabetes', 'other'])[:n % 3]
       from unnest(array['{}', '{cancer}', '{cancer,arthritis}']) shared, generate_series(1, $1) n`,
      [MEMBERS_PER_RANK],
    ),
  );

  const fetchAllMatches = () => readAll(sam, '/discover');

  test('returns every tied member', async () => {
    const memberIds = (await fetchAllMatches()).map(({ id }) => id);

    expect(new Set(memberIds).size).toBe(3 * MEMBERS_PER_RANK);
  });

  test('preserves the ranking across pages', async () => {
    const sharedCounts = (await fetchAllMatches()).map((match) => match.sharedConditions.length);

    expect(sharedCounts).toEqual([2, 1, 0].flatMap((count) => Array(MEMBERS_PER_RANK).fill(count)));
  });

  test('rejects a malformed cursor', async () => {
    expect((await sam.get('/discover?cursor=3_x')).status).toBe(400);
  });
});
