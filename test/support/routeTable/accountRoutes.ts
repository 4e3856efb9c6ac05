import { unsubscribeUrl } from '@sunpatch/server/features/unreadMail/unsubscribe';
import { randomUUID } from 'node:crypto';

import { MEMBER_READ, MEMBER_WRITE, PUBLIC } from './access';

const encodeForm = (fields) => String(new URLSearchParams(fields));

function buildUnsubscribeRequest({ backend, owner }) {
  return { path: new URL(unsubscribeUrl(backend.parts.settings, owner.id)).pathname };
}

export const ACCOUNT_ROUTES = [
  { name: 'GET /health', expected: PUBLIC },
  { name: 'GET /operator', expected: PUBLIC },
  { name: 'GET /privacy', expected: PUBLIC },
  { name: 'GET /guidelines', expected: PUBLIC },
  { name: 'GET /unsubscribe/:ticket', expected: PUBLIC, buildRequest: buildUnsubscribeRequest },
  { name: 'POST /unsubscribe/:ticket', expected: PUBLIC, buildRequest: buildUnsubscribeRequest },
  { name: 'GET /delete-account', expected: PUBLIC },
  { name: 'GET /delete-account/confirm', expected: PUBLIC },
  {
    name: 'POST /delete-account',
    expected: PUBLIC,
    async buildRequest({ backend }) {
      await backend.forgetCodeLimits();
      return { body: encodeForm({ email: 'visitor@example.com' }) };
    },
  },
  {
    name: 'POST /delete-account/confirm',
    expected: PUBLIC,
    async buildRequest({ backend, owner: { email } }) {
      await backend.forgetCodeLimits();
      await backend.visitor.post('/delete-account', encodeForm({ email }));
      return { body: encodeForm({ email, code: backend.lastCode(email) }) };
    },
  },
  {
    name: 'POST /auth/code',
    expected: PUBLIC,
    async buildRequest({ backend, owner }) {
      await backend.forgetCodeLimits();
      return { body: { email: owner.email } };
    },
  },
  {
    name: 'POST /auth/verify',
    expected: PUBLIC,
    async buildRequest({ backend }) {
      const email = `${randomUUID()}@example.com`;
      await backend.forgetCodeLimits();
      await backend.visitor.post('/auth/code', { email });
      return { body: { email, code: backend.lastCode(email) } };
    },
  },
  {
    name: 'POST /auth/deleted',
    expected: PUBLIC,
    buildRequest: ({ owner }) => ({ body: { token: owner.token } }),
  },

  { name: 'POST /auth/sign-out', expected: MEMBER_READ },
  { name: 'POST /auth/sign-out-everywhere', expected: MEMBER_READ },
  { name: 'GET /me', expected: MEMBER_READ },
  {
    name: 'PATCH /me',
    expected: MEMBER_WRITE,
    buildRequest: () => ({
      body: {
        displayName: 'Noor',
        bio: 'Caring for an old cat',
        stage: 'end_of_life',
        conditions: ['cancer'],
        discoverable: true,
      },
    }),
  },
  { name: 'DELETE /me', expected: MEMBER_READ },
  { name: 'GET /me/export', expected: MEMBER_READ },
  { name: 'GET /me/export/size', expected: MEMBER_READ },
  {
    name: 'POST /devices',
    expected: MEMBER_WRITE,
    buildRequest: () => ({ body: { token: randomUUID(), platform: 'ios' } }),
  },
  { name: 'GET /checklist', expected: MEMBER_READ },
  { name: 'GET /resources', expected: MEMBER_READ },
];
