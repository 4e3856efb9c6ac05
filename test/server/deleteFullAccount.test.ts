import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { requireSuccess } from '../support/callers';
import { createFullAccount } from '../support/fullAccount';
import { listTables, searchStoredData } from '../support/storedData';

const TABLES_WITHOUT_MEMBER_IDS = [
  'applied_removals',
  'checklist_items',
  'deleted_marks',
  'emailed_codes',
  'resources',
  'socket_io_attachments',
  'sync_epoch',
];
const DELETED_AUTHOR = { id: null, displayName: 'Deleted member' };

let backend;

beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

// Fails when a table is added, until `createFullAccount` writes to it or it is listed above.
test('the full-account fixture has a row in every table that can reference a member', async () => {
  const { member } = await createFullAccount(backend);

  const columns = await searchStoredData(backend, [member.id]);

  const coveredTables = columns.map((column) => column.split('.')[0]);
  const otherTables = (await listTables(backend)).filter((name) => !coveredTables.includes(name));
  expect(otherTables).toEqual(TABLES_WITHOUT_MEMBER_IDS);
});

describe('after an export and DELETE /me?eraseWords=true', () => {
  let account;

  beforeAll(async () => {
    account = await createFullAccount(backend);
    await requireSuccess(account.member.get('/me/export'));
    await backend.forgetCodeLimits();
    await requireSuccess(backend.visitor.post('/auth/code', { email: account.member.email }));
    await requireSuccess(account.member.delete('/me?eraseWords=true'));
  });

  test('no table or media file contains the member’s email, text or photos', async () => {
    const { privateValues, publicPrefix } = account;
    expect(await searchStoredData(backend, [...privateValues, publicPrefix])).toEqual([]);
  });

  test('member and pet ids remain only in the tombstones that a carer’s device syncs', async () => {
    expect(await searchStoredData(backend, [account.member.id, account.sharedPet.id])).toEqual([
      'circle_members.member_id',
      'stream_members.stream_id',
      'streams.id',
    ]);
  });

  test('no row keyed by the email’s hash remains', async () => {
    const rows = await backend.sql(
      `select email_hash from emailed_codes union all
       select subject from allowance_uses where name in ('code_hourly', 'code_daily')`,
    );
    expect(rows).toEqual([]);
  });

  test('commentCount excludes the erased comment', async () => {
    const { body } = await account.friend.get(`/posts/${account.friendPost.id}`);
    expect(body.commentCount).toBe(0);
  });
});

describe('after DELETE /me', () => {
  let account;
  const getAsFriend = (path) => requireSuccess(account.friend.get(path));

  beforeAll(async () => {
    account = await createFullAccount(backend);
    await requireSuccess(account.member.delete('/me'));
  });

  test('no table or media file contains the member’s email, private text or photos', async () => {
    expect(await searchStoredData(backend, account.privateValues)).toEqual([]);
  });

  test('the member id remains only in the care circle’s tombstone', async () => {
    const columns = await searchStoredData(backend, [account.member.id]);
    expect(columns).toEqual(['circle_members.member_id']);
  });

  test('the post remains without its author, photos or pet', async () => {
    expect(await getAsFriend(`/posts/${account.post.id}`)).toMatchObject({
      title: account.post.title,
      author: DELETED_AUTHOR,
      photoKeys: [],
      pet: null,
    });
  });

  test('the comment remains without its author', async () => {
    const { items } = await getAsFriend(`/posts/${account.friendPost.id}/comments`);
    expect(items).toMatchObject([{ author: DELETED_AUTHOR, body: account.comment.body }]);
  });

  test('the sent message remains without its sender', async () => {
    const { conversationId, body } = account.message;
    const { items } = await getAsFriend(`/conversations/${conversationId}/messages`);
    expect(items).toContainEqual(expect.objectContaining({ senderId: null, body }));
  });

  test('post counts exclude the member’s reaction and include their comment', async () => {
    const post = await getAsFriend(`/posts/${account.friendPost.id}`);
    expect(post).toMatchObject({ thankCount: 1, commentCount: 1 });
  });

  test('an assessment of another member’s pet remains without its author', async () => {
    const { items } = await getAsFriend(`/pets/${account.friendPet.id}/assessments`);
    expect(items).toContainEqual(
      expect.objectContaining({ note: 'Sat with Juniper', authorId: null }),
    );
  });
});
