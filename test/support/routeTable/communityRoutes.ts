import { randomUUID } from 'node:crypto';

import { requireSuccess } from '../callers';
import { A_POST, createReport, writeComment, writePost } from '../community';
import { AUTHOR_WRITE, MEMBER_READ, MEMBER_WRITE, MODERATOR_READ, MODERATOR_WRITE } from './access';
import { createMember } from './scenario';

/** Returns a `buildRequest` that targets a new post by the owner. */
function targetPost(pathSuffix = '', body = undefined) {
  return async ({ owner }) => {
    const post = await writePost(owner);
    return { path: `/posts/${post.id}${pathSuffix}`, body };
  };
}

async function buildBlockRequest({ backend }) {
  const otherMember = await createMember(backend);
  return { path: `/blocks/${otherMember.id}` };
}

async function createPostReport({ backend, owner }) {
  return createReport(await createMember(backend), 'post', await writePost(owner));
}

export const COMMUNITY_ROUTES = [
  {
    name: 'GET /posts',
    expected: MEMBER_READ,
    async buildRequest({ owner, pet }) {
      await writePost(owner, { petId: pet.id });
    },
  },
  {
    name: 'POST /posts',
    expected: MEMBER_WRITE,
    buildRequest: () => ({ body: { ...A_POST, id: randomUUID(), photoKeys: [], petId: null } }),
  },
  {
    name: 'GET /post-titles',
    expected: MEMBER_READ,
    async buildRequest({ owner }) {
      const post = await writePost(owner);
      return { path: `/post-titles?ids=${post.id}` };
    },
  },
  { name: 'GET /posts/:id', expected: MEMBER_READ, buildRequest: targetPost() },
  { name: 'PATCH /posts/:id', expected: AUTHOR_WRITE, buildRequest: targetPost('', A_POST) },
  { name: 'DELETE /posts/:id', expected: AUTHOR_WRITE, buildRequest: targetPost() },
  {
    name: 'PUT /posts/:id/reactions/:kind',
    expected: MEMBER_WRITE,
    buildRequest: targetPost('/reactions/me_too'),
  },
  {
    name: 'DELETE /posts/:id/reactions/:kind',
    expected: MEMBER_WRITE,
    buildRequest: targetPost('/reactions/me_too'),
  },
  { name: 'GET /posts/:id/comments', expected: MEMBER_READ, buildRequest: targetPost('/comments') },
  {
    name: 'POST /posts/:id/comments',
    expected: MEMBER_WRITE,
    buildRequest: targetPost('/comments', { body: 'Thinking of you both.' }),
  },
  {
    name: 'DELETE /posts/:id/comments/:commentId',
    expected: AUTHOR_WRITE,
    async buildRequest({ owner }) {
      const post = await writePost(owner);
      const comment = await writeComment(owner, post);
      return { path: `/posts/${post.id}/comments/${comment.id}` };
    },
  },
  {
    name: 'GET /members/:id',
    expected: MEMBER_READ,
    buildRequest: ({ owner }) => ({ path: `/members/${owner.id}` }),
  },

  { name: 'GET /blocks', expected: MEMBER_READ },
  { name: 'PUT /blocks/:memberId', expected: MEMBER_READ, buildRequest: buildBlockRequest },
  { name: 'DELETE /blocks/:memberId', expected: MEMBER_WRITE, buildRequest: buildBlockRequest },
  {
    name: 'POST /reports',
    expected: MEMBER_WRITE,
    async buildRequest({ backend }) {
      const post = await writePost(await createMember(backend));
      return { body: { targetType: 'post', targetId: post.id, reason: 'Unkind' } };
    },
  },
  { name: 'GET /moderation/reports', expected: MODERATOR_READ },
  { name: 'GET /moderation/actions', expected: MODERATOR_READ },
  {
    name: 'POST /moderation/reports/:id/:action',
    expected: MODERATOR_WRITE,
    async buildRequest(scenario) {
      const { id } = await createPostReport(scenario);
      return { path: `/moderation/reports/${id}/hide` };
    },
  },
  {
    name: 'POST /moderation/actions/:id/undo',
    expected: MODERATOR_WRITE,
    async buildRequest(scenario) {
      const { id } = await createPostReport(scenario);
      const moderator = await createMember(scenario.backend, { isModerator: true });
      const action = await requireSuccess(moderator.post(`/moderation/reports/${id}/hide`));
      return { path: `/moderation/actions/${action.id}/undo` };
    },
  },
];
