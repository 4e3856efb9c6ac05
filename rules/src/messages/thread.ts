import type { Message, ReadMark } from './message';

/** Something that the socket said about a conversation. */
export type Heard = { message: Message } | { mark: ReadMark };

export type Thread = {
  /** Oldest first, each once. */
  messages: Message[];
  /** A message was heard without the one before it, so the history should be fetched again. */
  hasGap: boolean;
};

/** Lays what was heard, in any order and however often, over the history that was fetched. */
export function mergeThread(fetched: readonly Message[], heard: readonly Heard[]): Thread {
  const arrived = heard.flatMap((each) => ('message' in each ? each.message : []));
  const marks = heard.flatMap((each) => ('mark' in each ? each.mark : []));
  const byId = new Map([...arrived, ...fetched].map((message) => [message.id, message]));
  const held = [...byId.values()].sort((a, b) => a.seq - b.seq);
  const seqs = new Set([0, ...held.map(({ seq }) => seq)]);

  function withMark(message: Message): Message {
    if (message.readAt) return message;
    const mark = marks.find(
      ({ readerId, upToSeq }) => readerId !== message.senderId && upToSeq >= message.seq,
    );
    return mark ? { ...message, readAt: mark.readAt } : message;
  }

  return { messages: held.map(withMark), hasGap: arrived.some(({ seq }) => !seqs.has(seq - 1)) };
}
