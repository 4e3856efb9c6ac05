import { trimText } from '@sunpatch/rules/input/characters';

import { sendOver, socketOf } from '@/services/socket/LiveSocket';
import { DRAFT_PREFIX } from '@/services/storage/useDraft';
import { keepValue, selectKept } from '@/services/storage/useKept';
import type { MemberState, MemberThunk } from '@/services/store';
import { refusalOf } from '@/utils/refusalOf';

import { chatActions } from '../slice';

/** A message that the server has not acknowledged. It stays on the device until it has. */
export type Unsent = { id: string; body: string; createdAt: string; problem?: string };

const NONE: Unsent[] = [];

const unsentName = (conversationId: string): string => `${DRAFT_PREFIX}unsent/${conversationId}`;

export function draftName(conversationId: string): string {
  return `${DRAFT_PREFIX}message/${conversationId}`;
}

export function selectDraft(state: MemberState, conversationId: string): string {
  return trimText(selectKept<string>(state, draftName(conversationId)) ?? '');
}

export function selectUnsent(state: MemberState, conversationId: string): Unsent[] {
  return selectKept<Unsent[]>(state, unsentName(conversationId)) ?? NONE;
}

function changeUnsent(
  conversationId: string,
  change: (held: Unsent[]) => Unsent[],
): MemberThunk<void> {
  return (dispatch, getState) => {
    const left = change(selectUnsent(getState(), conversationId));
    void dispatch(keepValue(unsentName(conversationId), left.length > 0 ? left : undefined));
  };
}

export function dropUnsent(conversationId: string, id: string): MemberThunk<void> {
  return changeUnsent(conversationId, (held) => held.filter((each) => each.id !== id));
}

/** Every try carries the same id, so the server stores the message once. */
export function sendUnsent(
  conversationId: string,
  { id, body }: Unsent,
): MemberThunk<Promise<void>> {
  return async (dispatch, _getState, tools) => {
    dispatch(chatActions.sendBegan(id));
    try {
      const message = await sendOver(socketOf(tools), { conversationId, id, body });
      dispatch(chatActions.heard({ message }));
      dispatch(dropUnsent(conversationId, id));
    } catch (error) {
      const { code, message } = refusalOf(error);
      // The banner speaks for a lost connection, and goes when it is back.
      const problem = code === 'unreachable' ? undefined : message;
      dispatch(
        changeUnsent(conversationId, (held) =>
          held.map((each) => (each.id === id ? { ...each, problem } : each)),
        ),
      );
    }
    dispatch(chatActions.sendEnded(id));
  };
}

export function sendDraft(conversationId: string, id: string): MemberThunk<void> {
  return (dispatch, getState) => {
    const body = selectDraft(getState(), conversationId);
    if (!body) return;
    const unsent = { id, body, createdAt: new Date().toISOString() };
    dispatch(changeUnsent(conversationId, (held) => [...held, unsent]));
    void dispatch(keepValue(draftName(conversationId), undefined));
    void dispatch(sendUnsent(conversationId, unsent));
  };
}

/** Puts a failed message back in the composer, above whatever is being written there. */
export function editUnsent(conversationId: string, { id, body }: Unsent): MemberThunk<void> {
  return (dispatch, getState) => {
    const text = `${body}\n${selectDraft(getState(), conversationId)}`.trim();
    void dispatch(keepValue(draftName(conversationId), text));
    dispatch(dropUnsent(conversationId, id));
  };
}
