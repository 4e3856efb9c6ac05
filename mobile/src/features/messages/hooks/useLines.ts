import type { Message } from '@sunpatch/rules/messages/message';
import { placeInRuns } from '@sunpatch/rules/messages/runs';
import type { Delivery, Placed } from '@sunpatch/rules/messages/runs';
import { useEffect, useMemo } from 'react';

import { useMemberTools } from '@/services/session/hooks';
import { useMemberDispatch, useMemberSelector } from '@/services/store';

import { dropUnsent, selectUnsent } from '../services/outgoing';
import type { Unsent } from '../services/outgoing';
import { selectSending } from '../slice';

export type Line = Placed<Unsent & { delivery: Delivery; hidden?: boolean }>;

const NONE: Message[] = [];

/** What a conversation draws: its stored messages, then those that are still on this device. */
export function useLines(conversationId: string, messages = NONE): Line[] {
  const dispatch = useMemberDispatch();
  const { memberId } = useMemberTools();
  const unsent = useMemberSelector((state) => selectUnsent(state, conversationId));
  const sending = useMemberSelector(selectSending);
  const stored = useMemo(() => new Set(messages.map(({ id }) => id)), [messages]);

  // A message whose acknowledgement was lost turns up in the history.
  useEffect(() => {
    for (const { id } of unsent) if (stored.has(id)) dispatch(dropUnsent(conversationId, id));
  }, [dispatch, conversationId, unsent, stored]);

  return useMemo(() => {
    function deliveryOf(message: Message | Unsent): Delivery {
      if (!('seq' in message)) return sending.includes(message.id) ? 'sending' : 'failed';
      if (message.senderId !== memberId) return 'received';
      return message.readAt ? 'read' : 'sent';
    }
    const all = [...messages, ...unsent.filter(({ id }) => !stored.has(id))];
    return placeInRuns(all.map((message) => ({ ...message, delivery: deliveryOf(message) })));
  }, [messages, unsent, sending, stored, memberId]);
}
