import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { daysAgo, scoresOf } from '../support/callers';
import { connectSocket, next } from '../support/sockets';

let backend, second;
beforeAll(async () => {
  backend = await startBackend();
  second = await backend.addInstance();
});
afterAll(() => backend.stop());

/** Resolves once every nudge from before it has been sent. */
async function nudgesSettled() {
  const bystander = await backend.member();
  const socket = await connectSocket(second.url, bystander);
  await Promise.all([next(socket, 'sync:nudge'), bystander.patch('/me', { bio: 'Here' })]);
}

describe('the handshake', () => {
  test.each([undefined, '', 'not-a-token', 7, { a: 1 }])('refuses the token %j', async (token) => {
    await expect(connectSocket(backend.url, { token })).rejects.toMatchObject({
      data: { code: 'signed_out' },
    });
  });

  test('signing out ends that device’s socket on any instance, and no other', async () => {
    const phone = await backend.member();
    const tablet = await backend.signIn(phone.email);
    const leaving = await connectSocket(second.url, phone);
    const staying = await connectSocket(second.url, tablet);

    const [reason] = await Promise.all([next(leaving, 'disconnect'), phone.post('/auth/sign-out')]);

    expect(reason).toBe('io server disconnect');
    await Promise.all([next(staying, 'sync:nudge'), tablet.addPet()]);
    expect(staying.connected).toBe(true);
  });
});

describe('sync nudges', () => {
  test('reach a carer from when they join until they leave, on another instance', async () => {
    const [owner, carer] = [await backend.member(), await backend.member()];
    const pet = await owner.addPet();
    await nudgesSettled();
    const socket = await connectSocket(second.url, carer);
    async function nudgesAfterWrite(day) {
      await owner.logDay(pet, daysAgo(day), scoresOf(8));
      await nudgesSettled();
      return socket.heard('sync:nudge').length;
    }

    expect(await nudgesAfterWrite(1)).toBe(0);

    await backend.sql(`insert into stream_members values ($1, $2, 'carer')`, [carer.id, pet.id]);
    await Promise.all([next(socket, 'sync:nudge'), nudgesAfterWrite(2)]);

    await backend.sql(`update stream_members set ended_at = now() where role = 'carer'`);
    expect(await nudgesAfterWrite(3)).toBe(1);
  });

  test('a burst of changes makes one nudge', async () => {
    const member = await backend.member();
    await nudgesSettled();
    const socket = await connectSocket(second.url, member);

    for (let count = 0; count < 500; count += 1) {
      backend.parts.events.emit('streamChanged', member.id);
    }
    await next(socket, 'sync:nudge');
    await nudgesSettled();

    expect(socket.heard('sync:nudge')).toHaveLength(1);
  });
});

test('an instance that stops hearing the others drops its sockets, and takes them back when it hears', async () => {
  const member = await backend.member();
  const socket = await connectSocket(second.url, member, {
    reconnection: true,
    reconnectionDelay: 50,
    reconnectionDelayMax: 200,
  });
  const [dropped, back] = [next(socket, 'disconnect'), next(socket, 'connect')];

  await backend.sql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'sunpatch-relay'`);

  expect(await dropped).toBe('transport close');
  await back;
  await Promise.all([next(socket, 'sync:nudge'), member.addPet()]);
  socket.close();
});

test('a stopping instance leaves its sockets free to reconnect', async () => {
  const third = await backend.addInstance();
  const socket = await connectSocket(third.url, await backend.member());

  const [reason] = await Promise.all([next(socket, 'disconnect'), third.stop()]);

  expect(reason).toBe('transport close');
});
