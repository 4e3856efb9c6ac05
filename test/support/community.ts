import { requireSuccess } from './callers';

export const A_POST = {
  type: 'experience',
  condition: 'cancer',
  title: 'A slow morning',
  body: 'We sat in the garden until the sun moved on.',
};

/** Sends `POST /posts` with `A_POST` as the defaults for `fields`, and returns the response. */
export const submitPost = (member, fields) => member.post('/posts', { ...A_POST, ...fields });

// These three require status 201, and resolve to the created resource.
export const writePost = (member, fields) => requireSuccess(submitPost(member, fields), 201);

export const writeComment = (member, post, body = 'Thinking of you both.') =>
  requireSuccess(member.post(`/posts/${post.id}/comments`, { body }), 201);

export function createReport(reporter, targetType, target, fields) {
  const report = { targetType, targetId: target.id, reason: 'Unkind', ...fields };
  return requireSuccess(reporter.post('/reports', report), 201);
}

/** Posts past the daily limit, "Note 1" onwards, with Note 1 the newest. */
export function fillPosts(
  backend,
  member,
  count,
  { condition = 'cancer', apart = '1 minute' } = {},
) {
  return backend.sql(
    `insert into posts (author_id, type, condition, title, body, created_at)
     select $1, 'experience', $2, 'Note ' || n, $3, now() - n * $4::interval
     from generate_series(1, $5) n returning id`,
    [member.id, condition, A_POST.body, apart, count],
  );
}

export function fillComments(backend, member, post, count) {
  return backend.sql(
    `insert into comments (post_id, author_id, body, created_at)
     select $1, $2, 'Reply ' || n, now() - ($3 + 1 - n) * interval '1 minute' from generate_series(1, $3) n`,
    [post.id, member.id, count],
  );
}

/** Every item of a paged list. `between` runs after each page. */
export async function readAll(member, path, between = () => {}) {
  const items = [];
  for (let cursor = ''; cursor !== null; await between(items)) {
    const { body } = await member.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  }
  return items;
}

export const idsOf = (items) => items.map(({ id }) => id);

export const statusCounts = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** Deletes all posts, reports and moderator actions, since every member shares those lists. */
export function clearCommunity(backend) {
  return backend.sql('delete from moderator_actions; delete from reports; delete from posts');
}
