import { io } from 'socket.io-client';

/** Resolves to the first argument of the socket's next such event. */
export const next = (socket, event) => new Promise((resolve) => socket.once(event, resolve));

/** A connected socket. `heard(name)` lists what each such event has carried so far. */
export async function connectSocket(url, { token }, options = {}) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return Object.assign(socket, {
    heard: (sought) => events.filter(({ name }) => name === sought).map(({ payload }) => payload),
    say: (conversation, body, id) =>
      socket.emitWithAck('message:send', { conversationId: conversation.id, body, id }),
  });
}
