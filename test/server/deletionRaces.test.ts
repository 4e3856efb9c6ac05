import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { startBackend } from '../support/backend';
import { daysAgo, scoresOf, stamp } from '../support/callers';
import { startChat } from '../support/chat';
import { createSharedPet } from '../support/circle';
import { writePost } from '../support/community';

let backend;

beforeAll(async () => {
  backend = await startBackend({ QUERY_TIMEOUT_MS: '60000' });
});
beforeEach(() => {
  backend.logLines.length = 0;
});
afterAll(() => backend.stop());

function waitForBlockedQueries(expectedCount) {
  const query = `select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return expect.poll(() => backend.sql(query)).toHaveLength(expectedCount);
}

/**
 * Pauses `member`'s account deletion once it has locked the profile and its streams, and resumes
 * it when `sendRequest` is waiting for one of those locks.
 */
async function sendDuringDeletion(member, sendRequest) {
  const client = await backend.parts.db.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin; lock table media in exclusive mode');

  const deletion = member.delete('/me');
  await waitForBlockedQueries(1);
  const request = sendRequest();
  await waitForBlockedQueries(2);
  await client.query('commit');

  expect((await deletion).status).toBe(204);
  return request;
}

const listAuthors = (pet) =>
  backend.sql('select author_id from assessments where pet_id = $1', [pet.id]);

test.each([
  ['comment', 'POST', 'comments', { body: 'Thank you all.' }],
  ['reaction', 'PUT', 'reactions/me_too', undefined],
])('a member’s %s does not deadlock with their deletion', async (_name, method, path, body) => {
  const member = await backend.member();
  const post = await writePost(member);

  const response = await sendDuringDeletion(member, () =>
    member.call(method, `/posts/${post.id}/${path}`, body),
  );

  expect(response.status).toBe(404);
  expect(backend.logLines.join()).not.toContain('deadlock');
});

test('a message that deadlocks with its recipient’s deletion is retried, not a 503', async () => {
  const { sam, marta } = await startChat(backend);
  await sam.say('Hello');

  const acknowledgement = await sendDuringDeletion(marta, () => sam.say('Are you there?'));

  expect(acknowledgement.error?.code).toBeOneOf([undefined, 'blocked']);
});

test('an entry written during its author’s deletion stores no author id', async () => {
  const { carer, pet } = await createSharedPet(backend);

  await sendDuringDeletion(carer, () => carer.logDay(pet, daysAgo(1), scoresOf(7)));

  expect(await listAuthors(pet)).toEqual([{ author_id: null }]);
});

test('a losing write during the author’s deletion does not restore the author id', async () => {
  const { owner, carer, pet } = await createSharedPet(backend);
  const olderWrite = { scores: scoresOf(5), note: 'Ate little', updatedAt: stamp(), baseRev: 0 };
  const { day } = await carer.logDay(pet, daysAgo(1), scoresOf(7), 'Ate well');

  await sendDuringDeletion(carer, () =>
    owner.write(`/pets/${pet.id}/assessments/${day}`, olderWrite),
  );

  expect(await listAuthors(pet)).toEqual([{ author_id: null }]);
});
