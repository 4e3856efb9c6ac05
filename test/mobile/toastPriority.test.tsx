import { act, screen } from '@testing-library/react-native';

import { ToastContext } from '@/hooks/useToast';

import { renderPart } from '../support/renderPart';

let showToast;

beforeEach(() => {
  const renderChild = jest.fn(() => null);
  renderPart(<ToastContext.Consumer>{renderChild}</ToastContext.Consumer>);
  [showToast] = renderChild.mock.lastCall;
});

test('a low priority toast does not replace a normal one', () => {
  act(() => showToast('Date deleted.'));

  act(() => showToast('New message from Marta', undefined, 'low'));

  expect(screen.queryByText('Date deleted.')).not.toBeNull();
});

test('a low priority toast replaces another low priority one', () => {
  act(() => showToast('New message from Marta', undefined, 'low'));

  act(() => showToast('New message from Tom', undefined, 'low'));

  expect(screen.queryByText('New message from Tom')).not.toBeNull();
});
