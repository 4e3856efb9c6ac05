import { connectSocket } from './sockets';

/** Sam and Marta, each with a socket, and the conversation that Sam has opened. */
export async function startChat(backend, { martaUrl = backend.url, ...martasProfile } = {}) {
  const sam = await backend.member();
  const marta = await backend.member({ displayName: 'Marta', ...martasProfile });
  const { body: conversation } = await sam.post('/conversations', { memberId: marta.id });

  async function join(member, url) {
    const socket = await connectSocket(url, member);
    return {
      ...member,
      socket,
      say: (body, id) => socket.say(conversation, body, id),
      inbox: async () => (await member.get('/conversations')).body.items,
      unread: async () => (await member.get('/unread-count')).body.unreadCount,
      read: (query = '') => member.post(`/conversations/${conversation.id}/read${query}`),
      /** The newest page, oldest first. */
      history: async () =>
        (await member.get(`/conversations/${conversation.id}/messages`)).body.items.toReversed(),
    };
  }
  return { conversation, sam: await join(sam, backend.url), marta: await join(marta, martaUrl) };
}

export const bodiesOf = (messages) => messages.map(({ body }) => body);

/** Fills an empty conversation with read messages, "Note 1" onwards, a minute apart. */
export async function fillConversation(backend, conversation, count) {
  await backend.sql(
    `with c as (update conversations set last_seq = $2 where id = $1 returning *)
     insert into messages (conversation_id, seq, sender_id, recipient_id, body, read_at, created_at)
     select id, n, (array[member_a, member_b])[1 + n % 2], (array[member_b, member_a])[1 + n % 2],
       'Note ' || n, now(), now() - make_interval(mins => $2 - n)
     from c, generate_series(1, $2) n`,
    [conversation.id, count],
  );
}
