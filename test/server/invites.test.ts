import { HOUR_MS } from '@sunpatch/rules/durations';
import { sweepInvites } from '@sunpatch/server/features/circle/invites';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { createPetFixture } from '../support/care';
import { addCarer, createInvite, removeCarer } from '../support/circle';

const backend = await startBackend();
afterAll(backend.stop);

let owner, pet, invite, invitee;
beforeEach(async () => {
  ({ owner, pet } = await createPetFixture(backend));
  invite = await createInvite(owner, pet);
  invitee = await backend.member();
});

/** Returns the error code of the response, or 'accepted'. */
async function acceptInvite(member, code) {
  const { status, body } = await member.post('/invites/accept', { code });
  return status === 200 ? 'accepted' : body.error.code;
}

const expireInvite = ({ id }) =>
  backend.sql(`update invites set expires_at = now() - interval '1s' where id = $1`, [id]);

const createInvites = (count) =>
  Promise.all(Array.from({ length: count }, () => createInvite(owner, pet)));

describe('an invite with a client-generated id', () => {
  test('is returned unchanged on a retry', async () => {
    const path = `/pets/${pet.id}/invites`;
    const id = randomUUID();
    const firstResponse = await owner.post(path, { id });
    expect((await owner.post(path, { id })).body).toEqual({ ...firstResponse.body, id });
  });

  test('is a conflict if another pet’s invite has that id', async () => {
    const otherPet = await invitee.addPet();
    const response = await invitee.post(`/pets/${otherPet.id}/invites`, { id: invite.id });
    expect(response.status).toBe(409);
  });
});

test('creating an invite needs no request body', async () => {
  expect((await owner.post(`/pets/${pet.id}/invites`)).status).toBe(200);
});

describe('an invite code', () => {
  test('is three groups of four characters', () => {
    expect(invite.code).toMatch(/^[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}$/);
  });

  test('expires 72 hours after its creation', () => {
    expect(Date.parse(invite.expiresAt) - Date.parse(invite.createdAt)).toBe(72 * HOUR_MS);
  });

  test('appears in no database row, list response or log line', async () => {
    const listResponse = await owner.get(`/pets/${pet.id}/invites`);
    await acceptInvite(invitee, invite.code);
    const rows = await backend.sql('select * from invites');
    const serverOutput = JSON.stringify([rows, listResponse.body, backend.logLines]);
    expect(serverOutput.replaceAll('-', '')).not.toContain(invite.code.replaceAll('-', ''));
  });

  test('admits only one of two concurrent invitees', async () => {
    const invitees = [invitee, await backend.member()];
    const results = await Promise.all(invitees.map((member) => acceptInvite(member, invite.code)));
    expect(results.toSorted()).toEqual(['accepted', 'wrong_code']);
  });

  test('can be retried by the member who used it', async () => {
    await acceptInvite(invitee, invite.code);
    expect(await acceptInvite(invitee, invite.code)).toBe('accepted');
  });

  test('is accepted in lower case with spaces', async () => {
    const typedCode = ` ${invite.code.toLowerCase().replaceAll('-', ' ')}\n`;
    expect(await acceptInvite(invitee, typedCode)).toBe('accepted');
  });

  test.each([
    ['it expires', () => expireInvite(invite)],
    ['it is cancelled', () => owner.delete(`/pets/${pet.id}/invites/${invite.id}`)],
    ['the pet is deleted', () => owner.delete(`/pets/${pet.id}`)],
  ])('is rejected after %s', async (_description, invalidateInvite) => {
    await invalidateInvite();
    expect(await acceptInvite(invitee, invite.code)).toBe('wrong_code');
  });

  test('is not consumed by a member who is already in the circle', async () => {
    expect(await acceptInvite(owner, invite.code)).toBe('conflict');
    expect(await acceptInvite(invitee, invite.code)).toBe('accepted');
  });

  test.each([
    ['the owner blocks the invitee', () => owner.put(`/blocks/${invitee.id}`)],
    ['the invitee blocks the owner', () => invitee.put(`/blocks/${owner.id}`)],
  ])('is rejected if %s', async (_description, createBlock) => {
    await createBlock();
    expect(await acceptInvite(invitee, invite.code)).toBe('blocked');
  });
});

describe('the limit of 10 wrong codes per hour', () => {
  const sendWrongCodes = (count) =>
    Promise.all(Array.from({ length: count }, () => acceptInvite(invitee, 'AAAA-AAAA-AAAA')));

  test('is exact under concurrent requests', async () => {
    const results = await sendWrongCodes(14);
    expect(results.filter((result) => result === 'wrong_code')).toHaveLength(10);
  });

  test('also rejects a valid code once it is reached', async () => {
    await sendWrongCodes(10);
    expect(await acceptInvite(invitee, invite.code)).toBe('rate_limited');
  });
});

describe('the limit of 5 carers', () => {
  beforeEach(async () => {
    await acceptInvite(invitee, invite.code);
  });

  test('counts open invites, under concurrent requests', async () => {
    const responses = await createInvites(7);
    expect(responses.filter(({ code }) => code)).toHaveLength(4);
  });

  test('does not count a removed carer', async () => {
    await createInvites(4);
    await removeCarer(owner, pet, invitee);
    expect(await createInvite(owner, pet)).toHaveProperty('code');
  });
});

describe('a removed carer', () => {
  let unusedInvite;
  beforeEach(async () => {
    unusedInvite = await createInvite(owner, pet);
    await acceptInvite(invitee, invite.code);
    await removeCarer(owner, pet, invitee);
  });

  test('cannot rejoin with a code created before the removal', async () => {
    expect(await acceptInvite(invitee, invite.code)).toBe('wrong_code');
    expect(await acceptInvite(invitee, unusedInvite.code)).toBe('wrong_code');
  });

  test('can rejoin with a code created after the removal', async () => {
    const { code } = await createInvite(owner, pet);
    expect(await acceptInvite(invitee, code)).toBe('accepted');
  });
});

describe('the routes that create, list and cancel invites', () => {
  async function getRouteStatuses(member, petId) {
    const responses = [
      await member.post(`/pets/${petId}/invites`),
      await member.get(`/pets/${petId}/invites`),
      await member.delete(`/pets/${petId}/invites/${invite.id}`),
    ];
    return responses.map(({ status }) => status);
  }

  test('return 403 to a carer', async () => {
    const carer = await addCarer(backend, owner, pet);
    expect(await getRouteStatuses(carer, pet.id)).toEqual([403, 403, 403]);
  });

  test('return 404 to a member outside the circle', async () => {
    expect(await getRouteStatuses(invitee, pet.id)).toEqual([404, 404, 404]);
  });

  test('return 404 for the id of the caller’s private stream', async () => {
    expect(await getRouteStatuses(owner, owner.id)).toEqual([404, 404, 404]);
  });
});

test('the invite list omits expired invites', async () => {
  await expireInvite(await createInvite(owner, pet));
  const { body } = await owner.get(`/pets/${pet.id}/invites`);
  expect(body.items).toMatchObject([{ id: invite.id }]);
});

test('the sweep job deletes only expired invites', async () => {
  await expireInvite(await createInvite(owner, pet));
  await sweepInvites.run(backend.parts);
  const rows = await backend.sql('select id from invites where pet_id = $1', [pet.id]);
  expect(rows).toEqual([{ id: invite.id }]);
});
