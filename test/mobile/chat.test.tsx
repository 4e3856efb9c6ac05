import '@/i18n';

import { useIsFocused } from '@react-navigation/native';
import { act, renderHook, screen, userEvent } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AccessibilityInfo, AppState } from 'react-native';
import { io } from 'socket.io-client';

import { ReceivedBubble } from '@/features/messages/components/Bubble';
import { useMarkRead } from '@/features/messages/hooks/useMarkRead';
import { useMessageAnnouncements } from '@/features/messages/hooks/useMessageAnnouncements';
import { messagesApi } from '@/features/messages/services/messagesApi';
import { useMemberTools } from '@/services/session/hooks';
import { useStayConnected } from '@/services/socket/hooks';

import { renderPart } from '../support/renderPart';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('@/services/session/hooks', () => ({
  useIsOnline: () => true,
  useMemberTools: jest.fn(),
}));
jest.mock('@/services/store', () => ({
  useMemberSelector: (selector) => selector({ session: { expired: false } }),
}));
jest.mock('@/features/messages/services/messagesApi', () => ({
  messagesApi: { useMarkMessagesReadMutation: jest.fn() },
}));

const CONVERSATION = {
  id: 'conversation-id',
  unreadCount: 1,
  member: { id: 'marta-id', displayName: 'Marta' },
};

let socket;
beforeEach(() => {
  jest.clearAllMocks();
  socket = Object.assign(new EventEmitter(), {
    connect: jest.fn(() => socket),
    disconnect: jest.fn(() => socket),
  });
  io.mockReturnValue(socket);
  useIsFocused.mockReturnValue(true);
  useMemberTools.mockReturnValue({
    token: 'session-token',
    client: { defaults: { baseURL: 'https://sunpatch.example/api' } },
  });
  AppState.currentState = 'active';
});

function setAppState(state) {
  AppState.currentState = state;
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
}

describe('the socket', () => {
  test('connects under the path of the API URL with the session token', () => {
    renderHook(useStayConnected);

    expect(io).toHaveBeenCalledWith(
      'https://sunpatch.example',
      expect.objectContaining({ path: '/api/socket.io', auth: { token: 'session-token' } }),
    );
  });

  test('skips the reconnection backoff when the app returns to the foreground', () => {
    renderHook(useStayConnected);
    setAppState('background');
    socket.connect.mockClear();

    setAppState('active');

    expect(socket.connect).toHaveBeenCalledTimes(1);
  });
});

test('a message received in the background is marked as read only in the foreground', () => {
  const markRead = jest.fn();
  messagesApi.useMarkMessagesReadMutation.mockReturnValue([markRead]);
  setAppState('background');
  renderHook(() => useMarkRead(CONVERSATION, { isCurrent: true, messages: [{ seq: 3 }] }));
  expect(markRead).not.toHaveBeenCalled();

  setAppState('active');

  expect(markRead).toHaveBeenCalledWith({ id: CONVERSATION.id, upToSeq: 3 });
});

describe('screen reader announcements', () => {
  function receiveMessage(senderId) {
    renderHook(() => useMessageAnnouncements(CONVERSATION));
    socket.emit('message:new', { senderId, body: 'Hello' });
  }

  test('include a message from the other member', () => {
    receiveMessage('marta-id');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Marta: Hello');
  });

  test('exclude a message from any other sender', () => {
    receiveMessage('tom-id');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('stop while the conversation is not focused', () => {
    useIsFocused.mockReturnValue(false);

    receiveMessage('marta-id');

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

test.each([
  ['press', 1],
  ['longPress', 0],
])('%s on a received message calls onPress %i times', async (gesture, expectedCallCount) => {
  const onPress = jest.fn();
  renderPart(<ReceivedBubble senderName="Marta" text="Hello" onPress={onPress} />);

  await userEvent[gesture](screen.getByRole('button', { name: 'Marta: Hello' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
