import { randomUUID } from 'node:crypto';

import { requireSuccess } from '../callers';
import { fillConversation } from '../chat';
import { MEMBER_READ, MEMBER_WRITE, OK, OWNER_READ } from './access';
import { createMember } from './scenario';

// The blocked caller is the owner's partner in the conversation, and keeps read access to it.
const PARTICIPANT_READ = { ...OWNER_READ, blocked: OK };

async function createConversation({ backend, owner, caller, callerKind }) {
  const partner = callerKind === 'blocked' ? caller : await createMember(backend);
  const conversation = await requireSuccess(owner.post('/conversations', { memberId: partner.id }));
  await fillConversation(backend, conversation, 2);
  return conversation;
}

/** Returns a `buildRequest` that targets a new conversation of the owner. */
function targetConversation(pathSuffix = '') {
  return async (scenario) => {
    const conversation = await createConversation(scenario);
    return { path: `/conversations/${conversation.id}${pathSuffix}` };
  };
}

export const MESSAGE_ROUTES = [
  { name: 'GET /discover', expected: MEMBER_READ },
  { name: 'GET /conversations', expected: MEMBER_READ },
  { name: 'GET /unread-count', expected: MEMBER_READ },
  {
    name: 'POST /conversations',
    expected: { ...MEMBER_WRITE, blocked: 'blocked', owner: 'invalid_input' },
    buildRequest: ({ owner }) => ({ body: { memberId: owner.id, id: randomUUID() } }),
  },
  {
    name: 'GET /conversations/:id',
    expected: PARTICIPANT_READ,
    buildRequest: targetConversation(),
  },
  {
    name: 'GET /conversations/:id/messages',
    expected: PARTICIPANT_READ,
    buildRequest: targetConversation('/messages'),
  },
  {
    name: 'POST /conversations/:id/read',
    expected: PARTICIPANT_READ,
    buildRequest: targetConversation('/read'),
  },
  {
    name: 'SOCKET message:send',
    expected: { ...OWNER_READ, blocked: 'blocked', suspended: 'suspended' },
    async buildRequest(scenario) {
      const conversation = await createConversation(scenario);
      return { body: { conversationId: conversation.id, body: 'Hello', id: randomUUID() } };
    },
  },
];
