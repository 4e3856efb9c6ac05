import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { ThreadList } from '@/features/messages/components/ThreadList';

import { renderPart } from '../support/renderPart';

jest.mock('@/features/messages/components/ThreadLine', () => ({ ThreadLine: () => null }));

test('the thread scrolls to its end when the keyboard shrinks it', () => {
  const listRef = createRef();
  renderPart(<ThreadList ref={listRef} lines={[{ id: 'message-1' }]} history={{}} />);
  const { scrollToEnd } = listRef.current.getNativeScrollRef();
  scrollToEnd.mockClear();

  const [container] = screen.UNSAFE_getByType(ThreadList).children;
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });

  expect(scrollToEnd).toHaveBeenCalled();
});
