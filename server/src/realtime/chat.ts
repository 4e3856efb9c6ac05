import { parseInput } from '@sunpatch/rules/input/check';
import { outgoingMessageSchema } from '@sunpatch/rules/messages/message';
import type { Message, OutgoingMessage, ReadMark } from '@sunpatch/rules/messages/message';
import type { Acknowledgement } from '@sunpatch/rules/messages/socketEvents';
import { Refusal } from '@sunpatch/rules/refusals';
import pLimit from 'p-limit';

import { storeMessage } from '../features/messages/send';
import { toRefusal } from '../http/errors';
import type { ServerParts } from '../parts';
import { tell } from './sockets';
import type { Caller, MemberSocket, SocketServer } from './sockets';

type Audience = (string | null)[];

const MOST_QUEUED_SENDS = 100;

/** Takes messages from sockets and tells of them. Returns the function that stops it. */
export function serveChat(io: SocketServer, { db, events, log }: ServerParts): () => Promise<void> {
  const underway = new Set<Promise<void>>();
  let isStopping = false;

  async function deliver(caller: Caller, outgoing: OutgoingMessage): Promise<Message> {
    if (isStopping) throw new Refusal('unavailable', 'Sunpatch is restarting. Please try again.');
    const { message, recipientId, isRepeat } = await storeMessage(db, caller.tokenHash, outgoing);
    // The instance that took the first try may have died before telling anyone.
    if (isRepeat) await tell(io, [recipientId], 'conversations:changed');
    else await tell(io, [recipientId, caller.memberId], 'message:new', message);
    return message;
  }

  function listenTo(socket: MemberSocket): void {
    // One at a time keeps a device's messages in order, and a flood to one database connection.
    const inTurn = pLimit(1);

    async function act(event: unknown, payload: unknown): Promise<Message> {
      if (event !== 'message:send') {
        throw new Refusal('invalid_input', 'The only event that can be sent is “message:send”.');
      }
      if (inTurn.pendingCount >= MOST_QUEUED_SENDS) {
        throw new Refusal('rate_limited', 'That is too many messages at once.');
      }
      return inTurn(deliver, socket.data, parseInput(outgoingMessageSchema, payload));
    }

    socket.onAny((event: unknown, ...given: unknown[]) => {
      const acknowledge = typeof given.at(-1) === 'function' ? given.pop() : undefined;
      const answered = act(event, given[0])
        .then(
          (data): Acknowledgement<Message> => ({ ok: true, data }),
          (fault): Acknowledgement<Message> => ({
            ok: false,
            error: toRefusal(fault, log).toJSON(),
          }),
        )
        .then((answer) => {
          underway.delete(answered);
          if (typeof acknowledge === 'function') acknowledge(answer);
        });
      underway.add(answered);
    });
  }

  const onRead = (to: Audience, mark: ReadMark): void => void tell(io, to, 'message:read', mark);
  const onChanged = (to: Audience): void => void tell(io, to, 'conversations:changed');

  io.on('connection', listenTo);
  events.on('messagesRead', onRead).on('conversationsChanged', onChanged);
  return async () => {
    isStopping = true;
    events.off('messagesRead', onRead).off('conversationsChanged', onChanged);
    await Promise.all(underway);
  };
}
