import { buildApp } from '@sunpatch/server/app';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startBackend } from '../support/backend';
import { ROUTE_TABLE } from '../support/routeTable';
import { CALLER_KINDS } from '../support/routeTable/access';
import { prepareRequest, PRIVATE_TEXT, sendRequest } from '../support/routeTable/scenario';

const OUTSIDER_KINDS = ['signedOut', 'stranger', 'blocked', 'expert', 'moderator'];

const backend = await startBackend();
afterAll(backend.stop);

test('the route table lists exactly the HTTP routes that the server registers', () => {
  const registeredNames = buildApp(backend.parts)
    .routes.filter(({ path }) => path !== '/*')
    .map(({ method, path }) => `${method} ${path}`);
  const tableNames = ROUTE_TABLE.map(({ name }) => name).filter(
    (name) => !name.startsWith('SOCKET'),
  );

  expect(tableNames.sort()).toEqual([...new Set(registeredNames)].sort());
});

test.each(['message:new', 'message:read', 'conversations:changed', 'sync:nudge', 'unknown'])(
  'the socket rejects the event "%s", which is not in the route table',
  async (eventName) => {
    const request = { caller: await backend.member(), method: 'SOCKET', path: eventName, body: {} };

    expect((await sendRequest(backend, request)).outcome).toBe('invalid_input');
  },
);

describe.each(ROUTE_TABLE.map((route) => [route.name, route]))('%s', (_name, route) => {
  const results = {};

  beforeAll(async () => {
    for (const callerKind of CALLER_KINDS) {
      const request = await prepareRequest(backend, route, callerKind);
      const response = await sendRequest(backend, request);
      results[callerKind] = { ...response, ownerEmail: request.owner.email };
    }
  });

  test('gives each kind of caller the expected outcome', () => {
    const outcomes = CALLER_KINDS.map((callerKind) => [callerKind, results[callerKind].outcome]);

    expect(Object.fromEntries(outcomes)).toEqual(route.expected);
  });

  test('reveals neither private text nor the owner’s email outside the care circle', () => {
    for (const callerKind of OUTSIDER_KINDS) {
      const { text, ownerEmail } = results[callerKind];
      expect(text, callerKind).not.toContain(PRIVATE_TEXT);
      expect(text, callerKind).not.toContain(ownerEmail);
    }
  });
});
