import { findOrCreateMember } from '@sunpatch/server/features/accounts/members';
import { beginSession } from '@sunpatch/server/features/accounts/sessions';
import { randomUUID } from 'node:crypto';

import { memberFor, requireSuccess } from '../callers';
import { sharePet } from '../circle';
import { connectSocket } from '../sockets';
import { OK } from './access';

/** Marks the text in an owner's private records. */
export const PRIVATE_TEXT = 'PrivateText';

/** Creates a signed-in member without the email round trip, since the table needs thousands. */
export async function createMember(backend, { isExpert = false, isModerator = false } = {}) {
  const { db } = backend.parts;
  const profile = await findOrCreateMember(db, `${randomUUID()}@example.com`);
  await backend.sql(
    `update profiles set display_name = 'Sam', is_expert = $2, is_moderator = $3 where id = $1`,
    [profile.id, isExpert, isModerator],
  );
  return memberFor(backend.url, { token: await beginSession(db, profile.id), profile });
}

async function createCaller(backend, callerKind, owner, pet) {
  if (callerKind === 'signedOut') return backend.visitor;
  if (callerKind === 'owner' || callerKind === 'suspended') return owner;
  const caller = await createMember(backend, {
    isExpert: callerKind === 'expert',
    isModerator: callerKind === 'moderator',
  });
  if (callerKind === 'carer') await sharePet(owner, pet, caller);
  return caller;
}

/** Creates an owner, a pet, a caller of `callerKind` and the route's target. Returns a valid request. */
export async function prepareRequest(backend, route, callerKind) {
  const owner = await createMember(backend);
  const pet = await owner.addPet({ breed: PRIVATE_TEXT });
  const caller = await createCaller(backend, callerKind, owner, pet);
  const [method, routePath] = route.name.split(' ');
  const request = await route.buildRequest?.({ backend, owner, pet, caller, callerKind });

  if (callerKind === 'blocked') await requireSuccess(owner.put(`/blocks/${caller.id}`));
  if (callerKind === 'suspended') {
    await backend.sql('update profiles set suspended = true where id = $1', [owner.id]);
  }
  return { owner, caller, method, path: routePath, ...request };
}

async function emitEvent(backend, { caller, path: eventName, body }) {
  let socket;
  try {
    socket = await connectSocket(backend.url, caller);
  } catch (handshakeError) {
    return { outcome: handshakeError.data.code, text: handshakeError.message };
  }
  const ack = await socket.emitWithAck(eventName, body).finally(() => socket.close());
  return { outcome: ack.ok ? OK : ack.error.code, text: JSON.stringify(ack) };
}

/** Sends an HTTP request, or a socket event if `method` is SOCKET. `text` is the response body. */
export async function sendRequest(backend, request) {
  const { caller, method, path, body } = request;
  if (method === 'SOCKET') return emitEvent(backend, request);
  const response = await caller.call(method, path, body);
  return {
    status: response.status,
    outcome: response.status < 400 ? OK : (response.body.error?.code ?? `http_${response.status}`),
    text: Buffer.isBuffer(response.body) ? String(response.body) : JSON.stringify(response.body),
  };
}

/** Returns the kind of caller that the route accepts, preferring the owner. */
export function findAllowedCaller({ expected }) {
  return ['owner', 'stranger', 'moderator'].find((callerKind) => expected[callerKind] === OK);
}
