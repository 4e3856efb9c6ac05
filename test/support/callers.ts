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

export function memberFor(url, { token, profile }) {
  const caller = callerFor(url, token);

  /** Writes a synced record that must be accepted, and returns it. */
  async function write(path, content) {
    const { status, body } = await caller.put(path, { updatedAt: stamp(), ...content });
    if (status !== 200) throw new Error(`PUT ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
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
