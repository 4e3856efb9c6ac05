import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import type { Heard } from '@sunpatch/rules/messages/thread';

import { rootReducer } from '@/services/store';
import type { MemberState } from '@/services/store';

type ChatState = {
  /** By conversation. It is kept apart from the fetched history, which a slow reply replaces. */
  heard: Record<string, Heard[]>;
  /** The ids of the messages that await an acknowledgement. */
  sending: string[];
};

const NOTHING: Heard[] = [];

const chatSlice = createSlice({
  name: 'chat',
  initialState: { heard: {}, sending: [] } as ChatState,
  reducers: {
    heard(state, { payload }: PayloadAction<Heard>) {
      const { conversationId } = 'message' in payload ? payload.message : payload.mark;
      (state.heard[conversationId] ??= []).push(payload);
    },
    sendBegan(state, { payload }: PayloadAction<string>) {
      state.sending.push(payload);
    },
    sendEnded(state, { payload }: PayloadAction<string>) {
      state.sending = state.sending.filter((id) => id !== payload);
    },
  },
}).injectInto(rootReducer);

export const chatActions = chatSlice.actions;

const selectChat = (state: MemberState): ChatState =>
  (state as MemberState & { chat: ChatState }).chat;

export function selectHeard(state: MemberState, conversationId: string): Heard[] {
  return selectChat(state).heard[conversationId] ?? NOTHING;
}

export function selectSending(state: MemberState): string[] {
  return selectChat(state).sending;
}
