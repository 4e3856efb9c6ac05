import { SCORE_ITEMS } from '@sunpatch/rules/assessments/scoring';
import { localDay, shiftDay } from '@sunpatch/rules/days';
import { randomUUID } from 'node:crypto';

let lastStamp = 0;

/** Now, and later than every stamp before it. */
export function stamp() {
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  return new Date(lastStamp).toISOString();
}

export const daysAgo = (days) => shiftDay(localDay(), -days);

export function scoresOf(all, some = {}) {
  return { ...Object.fromEntries(SCORE_ITEMS.map((item) => [item, all])), ...some };
}

/** Calls the API. Each method resolves to `{ status, headers, body }`, where a body that isn't JSON is a Buffer. */
export function callerFor(url, token) {
  async function call(method, path, body, headers = {}) {
    const isRaw = body instanceof FormData || typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isRaw && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  const methods = ['get', 'put', 'post', 'patch', 'delete'].map((name) => [
    name,
    (...rest) => call(name.toUpperCase(), ...rest),
  ]);
  return { call, ...Object.fromEntries(methods) };
}

/** Resolves to the response body. Throws unless the status is `expectedStatus`, or any 2xx by default. */
export async function requireSuccess(request, expectedStatus) {
  const { status, body } = await request;
  const isExpected = expectedStatus ? status === expectedStatus : status < 300;
  if (isExpected) return body;
  throw new Error(
    `Expected status ${expectedStatus ?? '2xx'}, got ${status} with body ${JSON.stringify(body)}`,
  );
}

/** Returns the undeleted records of `kind` in a full pull by `member`. */
export async function pullRecords(member, kind) {
  const { changes } = await requireSuccess(member.post('/sync', {}));
  return changes
    .filter((change) => change.kind === kind && !change.record.deletedAt)
    .map(({ record }) => record);
}

export function memberFor(url, { token, profile }) {
  const caller = callerFor(url, token);

  /** Writes a synced record that must be accepted, and returns it. */
  function write(path, content) {
    return requireSuccess(caller.put(path, { updatedAt: stamp(), ...content }), 200);
  }

  return {
    ...caller,
    id: profile.id,
    email: profile.email,
    token,
    profile,
    write,
    addPet: (pet) =>
      write(`/pets/${randomUUID()}`, { name: 'Biscuit', species: 'Dog', conditions: [], ...pet }),
    logDay: (pet, day, scores, note) =>
      write(`/pets/${pet.id}/assessments/${day}`, { scores, note }),
  };
}
