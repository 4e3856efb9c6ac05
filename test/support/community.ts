export const A_POST = {
  type: 'experience',
  condition: 'cancer',
  title: 'A slow morning',
  body: 'We sat in the garden until the sun moved on.',
};

async function made(reply) {
  const { status, body } = await reply;
  if (status !== 201) throw new Error(`Refused: ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Each of these must be accepted, and resolves to what it made. */
export const writePost = (member, post) => made(member.post('/posts', { ...A_POST, ...post }));

export const writeComment = (member, post, body = 'Thinking of you both.') =>
  made(member.post(`/posts/${post.id}/comments`, { body }));

export const report = (member, targetType, { id }, more) =>
  made(member.post('/reports', { targetType, targetId: id, reason: 'Unkind', ...more }));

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
